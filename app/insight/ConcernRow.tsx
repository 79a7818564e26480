import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { useSession } from '@/contexts/SessionContext';
import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import type { LearnerConcerns } from '@/domain/insight/listLearnerConcerns';
import { HoursBehindChip } from './HoursBehindChip';

export function ConcernRow({ concerns }: { concerns: LearnerConcerns }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatters();
  const learnerRoute = useSession().user.role === 'admin' ? 'EnrolmentDetail' : 'Attendance';
  const { summary, minutesBehind, outstandingDocumentCount } = concerns;
  const percent = formatPercent(calculateAttendance(summary.attendance).percent, 1);
  return (
    <ListRow
      leading={<Avatar name={summary.learnerName} />}
      title={summary.learnerName}
      onPress={() => navigation.navigate(learnerRoute, { enrolmentId: summary.id })}
    >
      <Row wrap gap={spacing.tiny}>
        {summary.isAtRisk && (
          <StatusChip
            tone="error"
            icon="alert"
            label={t('insight.reasons.attendance', { percent })}
          />
        )}
        <HoursBehindChip minutes={minutesBehind} />
        {outstandingDocumentCount > 0 && (
          <StatusChip
            tone="info"
            icon="file-document-outline"
            label={t('insight.reasons.documents', { count: outstandingDocumentCount })}
          />
        )}
      </Row>
    </ListRow>
  );
}
