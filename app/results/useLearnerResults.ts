import { useLearnerStatements } from '@/app/credentials/useStatements';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import type { Statement } from '@/domain/credentials/types';
import { buildPublishedModulesQuery } from '@/domain/learning/queries';
import type { Module } from '@/domain/learning/types';
import type { Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';
import {
  getModuleStanding,
  listModuleStandings,
  type ModuleStanding,
} from '@/domain/results/moduleStandings';

export interface LearnerResults {
  summary: ProgressSummary;
  programme: Programme;
  modules: Module[];
  standings: ModuleStanding[];
  /** Of this enrolment, newest first. */
  statements: Statement[];
}

function useSummary(enrolmentId: string): Loadable<ProgressSummary> {
  return useRequiredDocument('progressSummaries', enrolmentId, { isLive: true });
}

export function useLearnerResults(enrolmentId: string): Loadable<LearnerResults> {
  const { role } = useSession().user;
  const buildModulesQuery =
    role === 'learner' ? buildPublishedModulesQuery : buildProgrammeModulesQuery;
  const summary = useSummary(enrolmentId);
  const { programmeId, learnerId } = summary.data ?? {};
  const programme = useRequiredDocument('programmes', programmeId);
  const modules = useDocuments(programmeId ? buildModulesQuery(programmeId) : null);
  const statements = useLearnerStatements(learnerId);
  return mapLoadable(combineLoadables({ summary, programme, modules, statements }), (data) => ({
    ...data,
    standings: listModuleStandings(data.modules, data.summary),
    statements: data.statements.filter((statement) => statement.enrolmentId === enrolmentId),
  }));
}

export function useModuleStanding(
  enrolmentId: string,
  moduleId: string,
): Loadable<{ summary: ProgressSummary; standing: ModuleStanding }> {
  const summary = useSummary(enrolmentId);
  const module = useRequiredDocument('modules', moduleId);
  return mapLoadable(combineLoadables({ summary, module }), (data) => ({
    summary: data.summary,
    standing: getModuleStanding(data.module, data.summary),
  }));
}
