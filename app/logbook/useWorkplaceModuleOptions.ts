import type { Option } from '@/components/Option';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildPublishedModulesQuery } from '@/domain/learning/queries';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';

/** Empty until the modules load. An entry's module is optional, so the form never waits for them. */
export function useWorkplaceModuleOptions(programmeId: string): Option[] {
  const modules = useDocuments(buildPublishedModulesQuery(programmeId)).data ?? [];
  return modules
    .filter((module) => module.kind === 'workplace')
    .map((module) => ({ value: module.id, label: getModuleLabel(module) }));
}
