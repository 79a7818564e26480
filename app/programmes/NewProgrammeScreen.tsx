import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useNewId } from '@/contexts/useNewId';
import type { ProgrammeInput } from '@/domain/programmes/schemas';
import { ProgrammeForm } from './ProgrammeForm';

const EMPTY_VALUES: Partial<ProgrammeInput> = {
  title: '',
  qualificationCode: '',
  nqfLevel: undefined,
  creditsRequired: undefined,
  wilHoursRequired: undefined,
};

export function NewProgrammeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const programmeId = useNewId();
  return (
    <ProgrammeForm
      title={t('programmes.newTitle')}
      initialValues={{ ...EMPTY_VALUES, id: programmeId }}
      leaveForm={() => navigation.replace('ProgrammeDetail', { programmeId })}
    />
  );
}
