import { useTranslation } from 'react-i18next';
import type { Loadable, Paging } from '@/components/Loadable';
import type { Option } from '@/components/Option';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import { buildPeopleQuery } from '@/domain/people/queries';
import type { Session } from '@/domain/schedule/types';

export interface SessionFormOptions {
  facilitatorOptions: Option<string>[];
  facilitatorPaging: Paging;
  moduleOptions: Option<string | null>[];
}

/** The facilitator and module of editedSession stay selectable when deactivated or archived. */
export function useSessionFormOptions(
  programmeId: string | undefined,
  editedSession?: Session,
): Loadable<SessionFormOptions> {
  const { t } = useTranslation();
  const facilitatorsQuery = usePagedDocuments(
    buildPeopleQuery({ role: 'facilitator', active: true }),
  );
  const modulesQuery = useDocuments(programmeId ? buildProgrammeModulesQuery(programmeId) : null);
  return combineLoadables<SessionFormOptions>({
    facilitatorOptions: mapLoadable(facilitatorsQuery, (facilitators) => [
      ...(editedSession
        ? [{ value: editedSession.facilitatorId, label: editedSession.facilitatorName }]
        : []),
      ...facilitators
        .filter(({ id }) => id !== editedSession?.facilitatorId)
        .map(({ id, fullName }) => ({ value: id, label: fullName })),
    ]),
    facilitatorPaging: mapLoadable(facilitatorsQuery, () => facilitatorsQuery),
    moduleOptions: mapLoadable(modulesQuery, (modules) => [
      { value: null, label: t('common.none') },
      ...modules
        .filter(({ id, archived }) => !archived || id === editedSession?.moduleId)
        .map((module) => ({ value: module.id, label: getModuleLabel(module) })),
    ]),
  });
}
