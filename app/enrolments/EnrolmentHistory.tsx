import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import type { Tone } from '@/config/theme';
import type { Enrolment, EnrolmentChange, EnrolmentStatus } from '@/domain/enrolments/types';
import { ENROLMENT_STATUS_STYLES } from './EnrolmentStatusChip';

type ChangeKind = EnrolmentStatus | 'started' | 'moved';

const CHANGE_STYLES: Record<ChangeKind, { tone: Tone; icon: IconName }> = {
  ...ENROLMENT_STATUS_STYLES,
  started: { tone: 'figure', icon: 'flag-outline' },
  moved: { tone: 'figure', icon: 'swap-horizontal' },
};

function getChangeKind(change: EnrolmentChange, previousChange?: EnrolmentChange): ChangeKind {
  if (!previousChange) {
    return 'started';
  }
  return change.status === previousChange.status ? 'moved' : change.status;
}

export function EnrolmentHistory({ changes }: Pick<Enrolment, 'changes'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <RowGroup>
      {changes.map((change, index) => {
        const kind = getChangeKind(change, changes[index - 1]);
        return (
          <ListRow
            key={index}
            leading={<IconTile {...CHANGE_STYLES[kind]} isRound />}
            title={t(`enrolments.changes.${kind}`)}
            subtitle={formatDate(change.date)}
          />
        );
      })}
    </RowGroup>
  );
}
