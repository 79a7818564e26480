import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useDialog } from '@/contexts/DialogContext';
import type { CommandRequest } from '@/domain/commands/registry';
import type { RowError } from '@/domain/import/types';
import { ImportStepper } from './ImportStepper';
import { ProblemRow } from './ProblemRow';
import type { ListKind } from './types';
import { useImportRun, type ImportRun } from './useImportRun';

const MAX_LISTED_ERROR_COUNT = 30;

interface ProgressStepProps {
  listKind: ListKind;
  requests: CommandRequest[];
  rowCount: number;
  previewErrors: RowError[];
  /** Shown once the import is complete. */
  followUp?: ReactNode;
}

function useStopConfirmation(isRunning: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();

  async function confirmStop(action: NavigationAction): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.stop.title'),
      message: t('import.stop.message'),
      confirmLabel: t('import.stop.confirm'),
      cancelLabel: t('common.continue'),
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(isRunning, ({ data }) => void confirmStop(data.action));
}

interface RunningImportProps {
  title: string;
  run: ImportRun;
  rowCount: number;
}

function RunningImport({ title, run, rowCount }: RunningImportProps): ReactElement {
  const { t } = useTranslation();
  // A screen lock would suspend the app between batches.
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  const doneCount = run.importedCount + run.skippedCount + run.errors.length;
  return (
    <Screen title={title}>
      <ImportStepper step="run" />
      <Card>
        <Text variant="figure" color="figure" aria-live="polite">
          {t('import.progress', { doneCount, rowCount })}
        </Text>
        <ProgressBar label={title} percent={(doneCount / rowCount) * 100} />
        <Text variant="secondary">{t('import.keepOpen')}</Text>
      </Card>
      <ErrorBanner title={t('import.runError')} error={run.error} onRetry={run.retry} />
    </Screen>
  );
}

export function ProgressStep({
  listKind,
  requests,
  rowCount,
  previewErrors,
  followUp,
}: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useImportRun(requests);
  useStopConfirmation(!run.isComplete);
  const title = t(`import.${listKind}.title`);

  if (!run.isComplete) {
    return <RunningImport title={title} run={run} rowCount={rowCount} />;
  }

  const errors = [...run.errors, ...previewErrors];
  return (
    <Screen
      title={title}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ImportStepper step="run" />
      <EmptyState
        icon="check"
        tone="success"
        title={t(`import.${listKind}.done`, { count: run.importedCount })}
        message={t(`import.${listKind}.doneMessage`)}
      />
      {followUp}
      {errors.length > 0 && (
        <>
          <SectionHeader title={t('import.notImported', { count: errors.length })} />
          <Text variant="secondary">{t('import.correctAndRepeat')}</Text>
          <RowGroup>
            {errors.slice(0, MAX_LISTED_ERROR_COUNT).map((error) => (
              <ProblemRow key={error.rowNumber} error={error} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
