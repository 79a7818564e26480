import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { Cohort } from '@/domain/programmes/types';
import { SETUP_STEPS, type Setup, type SetupStep } from './useOverview';

const STEP_ICONS: Record<SetupStep, IconName> = {
  programme: 'school-outline',
  modules: 'book-open-outline',
  facilitator: 'account-plus-outline',
  documentTypes: 'file-document-outline',
  learners: 'account-group-outline',
  sessions: 'calendar-month-outline',
};

/** A provider may require no documents, so that step does not keep the guide open. */
export function isSetupComplete({ isDoneByStep }: Setup): boolean {
  return SETUP_STEPS.every((step) => isDoneByStep[step] || step === 'documentTypes');
}

/** The steps that belong to a programme have no handler until one exists. */
function useStepHandlers(cohort: Cohort | null): Partial<Record<SetupStep, () => void>> {
  const navigation = useAppNavigation();
  const providerHandlers = {
    facilitator: () => navigation.navigate('InvitePerson', { role: 'facilitator' }),
    documentTypes: () => navigation.navigate('DocumentTypes'),
  };
  if (!cohort) {
    return { ...providerHandlers, programme: () => navigation.navigate('NewProgramme') };
  }
  const { id: cohortId, programmeId } = cohort;
  return {
    ...providerHandlers,
    programme: () => navigation.navigate('ProgrammeDetail', { programmeId }),
    modules: () => navigation.navigate('ProgrammeModules', { programmeId }),
    learners: () => navigation.navigate('CohortDetail', { cohortId }),
    sessions: () => navigation.navigate('CohortSessions', { cohortId }),
  };
}

export function SetupGuide({ isDoneByStep, firstCohort }: Setup): ReactElement {
  const { t } = useTranslation();
  const handlerByStep = useStepHandlers(firstCohort);
  const doneCount = SETUP_STEPS.filter((step) => isDoneByStep[step]).length;
  const stepCount = SETUP_STEPS.length;

  function renderStep(step: SetupStep): ReactElement {
    const title = t(`overview.steps.${step}.title`);
    const onPress = handlerByStep[step];
    if (isDoneByStep[step]) {
      return (
        <ListRow
          key={step}
          leading={<IconTile icon="check" tone="success" />}
          title={title}
          subtitle={t('common.done')}
          onPress={onPress}
        />
      );
    }
    return (
      <ListRow
        key={step}
        leading={<IconTile icon={STEP_ICONS[step]} tone={onPress ? 'primary' : 'neutral'} />}
        title={title}
        titleColor={onPress ? 'text' : 'textSecondary'}
        subtitle={t(onPress ? `overview.steps.${step}.subtitle` : 'overview.needsProgramme')}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('overview.setupTitle')}
        detail={t('overview.setupProgress', { doneCount, stepCount })}
      />
      <ProgressBar label={t('overview.setupTitle')} percent={(doneCount * 100) / stepCount} />
      <RowGroup>{SETUP_STEPS.map(renderStep)}</RowGroup>
    </>
  );
}
