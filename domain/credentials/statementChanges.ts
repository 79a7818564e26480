import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { AppError } from '@/domain/common/errors';
import type { Write } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { Statement } from './types';

type StatementChange = 'statement_issued' | 'statement_replaced' | 'statement_revoked';

export function assertNotRevoked({ id, revokedAt }: Statement): void {
  if (revokedAt !== null) {
    throw new AppError(
      'credentials.already_revoked',
      `statementId ${id} has revokedAt ${revokedAt}`,
    );
  }
}

/** Omits verifyCode: the audit log is exported, and the code opens the learner's results. */
export function createStatementAuditEntry(
  change: StatementChange,
  statement: Statement,
): AuditEntry {
  const { qualificationCode, creditsEarned, issuedAt, replacementId } = statement;
  const results = statement.results.map(({ moduleCode, credits, outcome }) => ({
    moduleCode,
    credits,
    outcome,
  }));
  return {
    action: `credentials.${change}`,
    entity: 'statements',
    entityId: statement.id,
    label: statement.programmeTitle,
    subject: getAuditSubject(statement),
    reason: statement.revocationReason ?? undefined,
    details: { qualificationCode, creditsEarned, issuedAt, replacementId, results },
  };
}

export function createStatementNotificationWrite(
  change: StatementChange,
  statement: Statement,
  now: Date,
): Write {
  return createNotificationWrite(
    {
      id: `statement_${statement.id}`,
      providerId: statement.providerId,
      userId: statement.learnerId,
      kind: 'assessment_result',
      refCollection: 'statements',
      refId: statement.id,
      enrolmentId: statement.enrolmentId,
      title: statement.programmeTitle,
      messageKey: `credentials.${change}`,
      messageParams: {},
    },
    now,
  );
}
