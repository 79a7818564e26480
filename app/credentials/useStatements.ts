import type { Loadable } from '@/components/Loadable';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { buildLearnerStatementsQuery } from '@/domain/credentials/queries';
import type { Statement } from '@/domain/credentials/types';

/** Stays in its loading state while learnerId is undefined. */
export function useLearnerStatements(learnerId: string | undefined): Loadable<Statement[]> {
  return useDocuments(learnerId ? buildLearnerStatementsQuery(learnerId) : null, { isLive: true });
}

/** Prefers a learner's cached list, so that a listed statement opens offline on its first visit. */
export function useStatement(statementId: string): Loadable<Statement> {
  const { user } = useSession();
  const listQuery = useLearnerStatements(user.role === 'learner' ? user.id : undefined);
  const listedStatement = listQuery.data?.find(({ id }) => id === statementId);
  const documentQuery = useRequiredDocument(
    'statements',
    listedStatement ? undefined : statementId,
    { isLive: true },
  );
  return listedStatement ? { ...listQuery, data: listedStatement } : documentQuery;
}
