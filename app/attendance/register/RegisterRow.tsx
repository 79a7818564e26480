import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { useDeviceWrite } from '@/contexts/data/useDeviceWrite';
import { useServices } from '@/contexts/ServicesContext';
import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import {
  getCurrentStatus,
  getNextStatus,
  type RegisterLearner,
} from '@/domain/attendance/deviceRegister';
import type { AttendanceCounts, AttendanceStatus } from '@/domain/attendance/types';
import { STATUS_STYLES } from '../statusStyles';
import { MarkBadge } from './MarkBadge';
import type { RegisterDraft } from './RegisterDraft';

/** Below this window width, the name needs the avatar's space. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

interface RegisterRowProps {
  learner: RegisterLearner;
  draft: RegisterDraft;
  isEditable: boolean;
  /** Given only for a learner who is at risk. */
  atRiskCounts?: AttendanceCounts;
}

export function RegisterRow({
  learner,
  draft,
  isEditable,
  atRiskCounts,
}: RegisterRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const awaitWrite = useDeviceWrite();
  const getStatus = (): AttendanceStatus | null => getCurrentStatus(learner, draft.getValue());
  const status = useSyncExternalStore(draft.subscribe, getStatus) ?? 'unmarked';
  const statusLabel = t(`attendance.statuses.${status}`);
  const riskText =
    atRiskCounts &&
    t('attendance.atRiskWithPercent', {
      percent: formatPercent(calculateAttendance(atRiskCounts).percent, 1),
    });

  function cycleStatus(): void {
    haptics.signalSelection();
    void awaitWrite(draft.markLearners([learner], getNextStatus(getStatus())));
  }

  return (
    <ListRow
      leading={width >= MIN_AVATAR_WINDOW_WIDTH && <Avatar name={learner.learnerName} />}
      title={learner.learnerName}
      subtitle={
        learner.editReason ? t('attendance.editReason', { reason: learner.editReason }) : undefined
      }
      trailing={
        isEditable ? (
          <MarkBadge status={status} />
        ) : (
          <StatusChip {...STATUS_STYLES[status]} label={statusLabel} />
        )
      }
      accessibilityLabel={[learner.learnerName, statusLabel, riskText].filter(Boolean).join(', ')}
      onPress={isEditable ? cycleStatus : undefined}
    >
      {!!riskText && (
        <Text variant="caption" color="error">
          {riskText}
        </Text>
      )}
    </ListRow>
  );
}
