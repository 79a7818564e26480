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
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useToday } from '@/contexts/useNow';
import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import { listDocumentRequirements } from '@/domain/documents/documentStatus';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Provider } from '@/domain/people/types';
import type { ProgressSummary } from '@/domain/progress/types';

export function EnrolmentProgress({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const params = { enrolmentId: enrolment.id };
  const figuresQuery = combineLoadables({
    progress: useProgress(enrolment),
    completion: useCompletion(enrolment),
    hours: useWorkplaceHours(enrolment),
    provider: useRequiredDocument('providers', enrolment.providerId),
  });

  function describeDocuments(summary: ProgressSummary, provider: Provider): string | undefined {
    const requirements = listDocumentRequirements(summary, provider.requiredDocumentTypes, today);
    const verified = requirements.filter(({ status }) => status === 'verified').length;
    const required = requirements.length;
    return required > 0 ? t('enrolments.verifiedDocuments', { verified, required }) : undefined;
  }

  return (
    <QueryState
      query={figuresQuery}
      errorTitle={t('enrolments.progressLoadError')}
      hasStaleBanner={false}
    >
      {({ progress: { summary, programme }, completion, hours, provider }) => (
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
              onPress={() => navigation.navigate('Attendance', params)}
            >
              {summary.isAtRisk && <AtRiskChip />}
            </ListRow>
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
              subtitle={describeDocuments(summary, provider)}
              onPress={() => navigation.navigate('LearnerDocuments', params)}
            />
          </RowGroup>
        </>
      )}
    </QueryState>
  );
}
