import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { CommandRequest } from '@/domain/commands/registry';
import { splitIntoBatches } from '@/domain/common/arrays';
import { isTransientError } from '@/domain/common/errors';
import { createId } from '@/domain/common/random';
import type { NumberedRecord } from '@/domain/import/types';
import { ColumnGuide } from './ColumnGuide';
import { ImportStepper } from './ImportStepper';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import type { ImportDefinition } from './types';
import { useImportPreview } from './useImportPreview';

interface ImportFlowProps<Fields> {
  definition: ImportDefinition<Fields>;
  /** The first step's destination and settings. */
  children: ReactNode;
  /** Validates the settings, and calls chooseFile if they are valid. */
  submitSettings?(chooseFile: () => void): void;
  followUp?: ReactNode;
}

/** Choose a file, check its preview, import it. */
export function ImportFlow<Fields>({
  definition,
  children,
  submitSettings,
  followUp,
}: ImportFlowProps<Fields>): ReactElement {
  const { t } = useTranslation();
  const { random } = useServices();
  const { isDemo } = useSession();
  const { listKind } = definition;
  const { preview, fileName, isLoading, error, chooseFile, reload, reset } = useImportPreview(
    definition.loadPreview,
  );
  const [run, setRun] = useState<{ requests: CommandRequest[]; rowCount: number } | null>(null);
  // Going back from the preview returns to the first step.
  usePreventRemove(preview !== undefined && run === null, reset);

  function startRun(rows: NumberedRecord<Fields>[]): void {
    const requests = splitIntoBatches(rows, definition.batchSize).map((batch) => ({
      ...definition.createRequest(batch),
      commandId: createId(random),
    }));
    setRun({ requests, rowCount: rows.length });
  }

  if (preview && run) {
    return (
      <ProgressStep
        {...run}
        listKind={listKind}
        previewErrors={preview.errors}
        followUp={followUp}
      />
    );
  }
  if (preview) {
    return (
      <PreviewStep
        definition={definition}
        preview={preview}
        fileName={fileName}
        onRefresh={async () => reload()}
        onChooseAgain={reset}
        onImport={startRun}
      />
    );
  }
  return (
    <Screen
      title={t(`import.${listKind}.title`)}
      footer={
        <>
          <ErrorBanner
            title={t('import.readError')}
            error={error}
            onRetry={isTransientError(error) ? reload : undefined}
          />
          <Button
            icon="file-table-outline"
            label={t(isDemo ? 'import.useSample' : 'import.chooseFile')}
            isLoading={isLoading}
            onPress={submitSettings ? () => submitSettings(chooseFile) : chooseFile}
          />
        </>
      }
    >
      <ImportStepper step="choose" />
      {children}
      <ColumnGuide listKind={listKind} />
    </Screen>
  );
}
