import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionBanner } from '@/app/schedule/SessionBanner';
import { SessionStatusChip } from '@/app/schedule/SessionStatusChip';
import { SessionTypeTile } from '@/app/schedule/SessionTypeTile';
import { useSessionFormatters } from '@/app/schedule/useSessionFormatters';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow, useToday } from '@/contexts/useNow';
import { useObservable } from '@/contexts/useObservable';
import { countCurrentStatuses } from '@/domain/attendance/deviceRegister';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import { getCalendarDate } from '@/domain/common/time';
import { formatCounts } from './formatCounts';
import type { RegisterEditor } from './useRegisterEditor';

function GuidanceBanner({ editor }: { editor: RegisterEditor }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { session, learners, mode } = editor;
  const unsavedCount = learners.filter((learner) => learner.savedStatus === null).length;
  if (mode === 'editing') {
    return <Banner tone="info" icon="pencil-outline" message={t('attendance.register.editing')} />;
  }
  if (mode === 'marking' && unsavedCount > 0 && unsavedCount < learners.length) {
    return (
      <Banner
        tone="warning"
        message={t('attendance.register.unmarkedLearners', { count: unsavedCount })}
      />
    );
  }
  if (!session.cancelled && getCalendarDate(session.start) > today) {
    return <Banner tone="info" message={t('attendance.register.future')} />;
  }
  return null;
}

export function RegisterHeader({ editor }: { editor: RegisterEditor }): ReactElement {
  const { t } = useTranslation();
  const { formatSessionTitle, formatSessionDay, formatSessionTimes } = useSessionFormatters();
  const now = useNow();
  const { session, learners, queued } = editor;
  const statuses = useObservable(editor.draft);
  const emptyCountsText = t(
    editor.mode === 'marking'
      ? 'attendance.register.tapHint'
      : 'attendance.registerStatuses.not_taken',
  );
  return (
    <>
      <ErrorBanner title={t('attendance.register.syncError')} error={queued.failedItem?.error} />
      <SessionBanner session={session} />
      <RowGroup>
        <ListRow
          leading={<SessionTypeTile session={session} />}
          title={formatSessionTitle(session)}
          subtitle={`${formatSessionDay(session, now)} ${formatSessionTimes(session)} · ${session.venue}`}
        >
          {(queued.syncStatus !== null || isRegisterTaken(session)) && (
            <SessionStatusChip session={session} />
          )}
        </ListRow>
      </RowGroup>
      <GuidanceBanner editor={editor} />
      {learners.length > 0 && (
        <Stack gap={0}>
          <SectionHeader
            title={t('attendance.register.learnerCount', { count: learners.length })}
            detail={session.cohortName}
          />
          {/* Always one line, so that the rows do not move between two taps. */}
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {formatCounts(countCurrentStatuses(learners, statuses), t) || emptyCountsText}
          </Text>
        </Stack>
      )}
    </>
  );
}
