import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/DetailRow';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import type { AuditEvent } from '@/domain/audit/types';
import { describeAction } from './describeEvent';
import { getRecordTypeIcon } from './recordTypes';

export function EventSummary({ event }: { event: AuditEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { actorName, label, reason, subject } = event.payload;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={getRecordTypeIcon(event.entity)} />}
        overline={t('audit.event.overline', { sequenceNumber: event.sequenceNumber })}
        title={describeAction(t, event)}
        subtitle={label}
      />
      <DetailRow label={t('audit.event.actor')} value={actorName} />
      {subject && <DetailRow label={t('audit.event.subject')} value={subject.fullName} />}
      <DetailRow label={t('audit.event.time')} value={formatTimestamp(event.at)} />
      {!!reason && <DetailRow label={t('audit.event.reason')} value={reason} />}
    </RowGroup>
  );
}
