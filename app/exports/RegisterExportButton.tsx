import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconButton } from '@/components/IconButton';
import type { Cohort } from '@/domain/programmes/types';

/** For the header of a facilitator's or an admin's screen. */
export function RegisterExportButton({
  cohort,
}: {
  cohort: Pick<Cohort, 'id' | 'name'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="export-variant"
      label={t('exports.register.label')}
      onPress={() =>
        navigation.navigate('RegisterExport', { cohortId: cohort.id, cohortName: cohort.name })
      }
    />
  );
}
