import type { Loadable } from '@/components/Loadable';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildPublishedModulesQuery } from '@/domain/learning/queries';
import type { Module } from '@/domain/learning/types';

/** Live, so that screens which are open together share one read of the programme's modules. */
export function usePublishedModules(programmeId: string): Loadable<Module[]> {
  return useDocuments(buildPublishedModulesQuery(programmeId), { isLive: true });
}
