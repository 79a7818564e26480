import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SelectField } from '@/components/form/SelectField';
import type { Loadable } from '@/components/Loadable';
import { QueryState } from '@/components/QueryState';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildCohortsQuery, buildProgrammesQuery } from '@/domain/programmes/queries';
import type { Cohort } from '@/domain/programmes/types';
import { EnrolmentDetailsFields } from './EnrolmentDetailsFields';
import type { EnrolmentFieldProps } from './useEnrolmentForm';

function useEnrollableCohorts(): Loadable<Cohort[]> {
  const query = combineLoadables({
    programmes: useDocuments(buildProgrammesQuery()),
    cohorts: useDocuments(buildCohortsQuery()),
  });
  return mapLoadable(query, ({ programmes, cohorts }) =>
    cohorts.filter((cohort) =>
      programmes.some(({ id, archived }) => id === cohort.programmeId && !archived),
    ),
  );
}

export function NewEnrolmentFields({ control }: EnrolmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const cohortsQuery = useEnrollableCohorts();
  return (
    <QueryState query={cohortsQuery} errorTitle={t('programmes.cohortsLoadError')}>
      {(cohorts) => (
        <>
          {cohorts.length === 0 && <Banner tone="info" message={t('enrolments.noProgramme')} />}
          <SelectField
            control={control}
            name="cohortId"
            label={t('programmes.cohort')}
            options={cohorts.map(({ id, name, programmeTitle }) => ({
              value: id,
              label: name,
              description: programmeTitle,
            }))}
          />
          <EnrolmentDetailsFields control={control} />
        </>
      )}
    </QueryState>
  );
}
