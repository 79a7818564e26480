import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SelectField } from '@/components/form/SelectField';
import type { PagedLoadable } from '@/components/Loadable';
import { QueryState } from '@/components/QueryState';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useDocumentsById } from '@/contexts/data/useDocumentsById';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildCohortsQuery, buildProgrammesQuery } from '@/domain/programmes/queries';
import type { Cohort } from '@/domain/programmes/types';
import { EnrolmentDetailsFields } from './EnrolmentDetailsFields';
import type { EnrolmentFieldProps } from './useEnrolmentForm';

/** Includes initialCohortId even when it is on a page that has not loaded. */
function useEnrollableCohorts(initialCohortId: string | undefined): PagedLoadable<Cohort> {
  const pagesQuery = usePagedDocuments(buildCohortsQuery());
  const query = combineLoadables({
    archivedProgrammes: useDocuments(buildProgrammesQuery({ archived: true })),
    initialCohorts: useDocumentsById('cohorts', initialCohortId ? [initialCohortId] : []),
    cohorts: pagesQuery,
  });
  const cohortsQuery = mapLoadable(query, ({ archivedProgrammes, initialCohorts, cohorts }) =>
    [...initialCohorts, ...cohorts.filter(({ id }) => id !== initialCohortId)].filter(
      (cohort) => !archivedProgrammes.some(({ id }) => id === cohort.programmeId),
    ),
  );
  return { ...pagesQuery, ...cohortsQuery };
}

export function NewEnrolmentFields({ control }: EnrolmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { defaultValues } = useFormState({ control });
  const cohortsQuery = useEnrollableCohorts(defaultValues?.cohortId);
  return (
    <QueryState query={cohortsQuery} errorTitle={t('programmes.cohortsLoadError')}>
      {(cohorts) => (
        <>
          {cohorts.length === 0 && !cohortsQuery.hasNextPage && (
            <Banner tone="info" message={t('enrolments.noProgramme')} />
          )}
          <SelectField
            control={control}
            name="cohortId"
            label={t('programmes.cohort')}
            options={cohorts.map(({ id, name, programmeTitle }) => ({
              value: id,
              label: name,
              description: programmeTitle,
            }))}
            paging={cohortsQuery}
          />
          <EnrolmentDetailsFields control={control} />
        </>
      )}
    </QueryState>
  );
}
