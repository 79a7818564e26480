import { useTranslation } from 'react-i18next';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { createId } from '@/domain/common/random';
import { MAX_NAME_LENGTH } from '@/domain/common/schemas';
import type { Cohort } from '@/domain/programmes/types';

/** Returns a function that asks for a name and renames cohort, or creates one when none is given. */
export function useCohortNamePrompt(programmeId: string): (cohort?: Cohort) => Promise<void> {
  const { t } = useTranslation();
  const { prompt } = useDialog();
  const { random } = useServices();
  const { execute } = useCommand('saveCohort', { errorTitle: t('programmes.cohortSaveError') });
  return async (cohort) => {
    const name = await prompt({
      title: t(cohort ? 'programmes.renameCohort' : 'programmes.addCohort'),
      label: t('programmes.cohortName'),
      initialValue: cohort?.name,
      confirmLabel: t('common.save'),
      maxLength: MAX_NAME_LENGTH,
      isMultiline: false,
    });
    if (name) {
      execute({ id: cohort?.id ?? createId(random), programmeId, name });
    }
  };
}
