import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { AuditEvent } from '@/domain/audit/types';
import { getClockTime } from '@/domain/common/time';
import { describeAction, describeRecord } from './describeEvent';
import { getRecordTypeIcon } from './recordTypes';

interface AuditEventRowProps {
  event: AuditEvent;
  onPress: () => void;
}

export function AuditEventRow({ event, onPress }: AuditEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { actorName, reason } = event.payload;
  return (
    <ListRow
      leading={<IconTile icon={getRecordTypeIcon(event.entity)} />}
      title={describeAction(t, event)}
      hasChevron={false}
      onPress={onPress}
    >
      <Text variant="secondary" numberOfLines={2}>
        {describeRecord(event)}
      </Text>
      {!!reason && (
        <Text variant="secondary" color="warning" numberOfLines={2}>
          {t('audit.log.reason', { reason })}
        </Text>
      )}
      <Text variant="caption">
        {t('audit.log.byline', { actorName, time: getClockTime(event.at) })}
      </Text>
    </ListRow>
  );
}
