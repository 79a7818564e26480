import { useLearnerResults } from '@/app/results/useLearnerResults';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import {
  countAttempts,
  createStatementContent,
  hasContent,
  listValidStatements,
} from '@/domain/credentials/statementContent';
import type { PublicStatement, Statement } from '@/domain/credentials/types';

export interface StatementPreview {
  statement: Omit<PublicStatement, 'issuedAt'>;
  attemptCount: number;
  /** A valid statement that already has the previewed content. */
  duplicate: Statement | undefined;
}

export function useStatementPreview(enrolmentId: string): Loadable<StatementPreview> {
  const { user } = useSession();
  const resultsQuery = useLearnerResults(enrolmentId);
  const providerQuery = useRequiredDocument('providers', user.providerId);
  return mapLoadable(
    combineLoadables({ results: resultsQuery, provider: providerQuery }),
    ({ results, provider }) => {
      const content = createStatementContent({ ...results, provider });
      return {
        statement: {
          ...content,
          issuerName: user.fullName,
          issuerRegistrationNumber: user.registrationNumber,
        },
        attemptCount: countAttempts(results.summary),
        duplicate: listValidStatements(results.statements, enrolmentId).find((statement) =>
          hasContent(statement, content),
        ),
      };
    },
  );
}
