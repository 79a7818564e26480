import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AtRiskChip } from '@/app/attendance/AtRiskChip';
import { useProgress } from '@/app/home/useProgress';
import { useCompletion } from '@/app/learning/useCompletion';
import { HoursProgress } from '@/app/logbook/HoursProgress';
import { useWorkplaceHours } from '@/app/logbook/useWorkplaceHours';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import { combineLoadables } from '@/contexts/data/loadables';
import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import type { Enrolment } from '@/domain/enrolments/types';

export function EnrolmentProgress({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const params = { enrolmentId: enrolment.id };
  const figuresQuery = combineLoadables({
    progress: useProgress(enrolment),
    completion: useCompletion(enrolment),
    hours: useWorkplaceHours(enrolment),
  });
  return (
    <QueryState
      query={figuresQuery}
      errorTitle={t('enrolments.progressLoadError')}
      hasStaleBanner={false}
    >
      {({ progress: { summary, programme }, completion, hours }) => (
        <>
          <Card>
            <HoursProgress hours={hours} title={t('logbook.workplaceHours')} />
          </Card>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="book-open-outline" />}
              title={t('enrolments.lessons')}
            >
              <ProgressBar
                label={t('enrolments.lessons')}
                percent={completion.percent}
                caption={formatPercent(completion.percent)}
              />
            </ListRow>
            <ListRow
              leading={<IconTile icon="calendar-check-outline" />}
              title={t('attendance.title')}
              subtitle={formatPercent(calculateAttendance(summary.attendance).percent, 1)}
              trailing={summary.isAtRisk && <AtRiskChip />}
              hasChevron
              onPress={() => navigation.navigate('Attendance', params)}
            />
            <ListRow
              leading={<IconTile icon="certificate-outline" />}
              title={t('enrolments.results')}
              subtitle={t('enrolments.credits', {
                earned: enrolment.creditsEarned,
                required: programme.creditsRequired,
              })}
              onPress={() => navigation.navigate('LearnerResults', params)}
            />
            <ListRow
              leading={<IconTile icon="file-document-outline" />}
              title={t('enrolments.documents')}
              onPress={() => navigation.navigate('LearnerDocuments', params)}
            />
          </RowGroup>
        </>
      )}
    </QueryState>
  );
}
