import * as z from 'zod/mini';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { createRandomString } from '@/domain/common/random';
import { idSchema } from '@/domain/common/schemas';
import { createSearchPrefixes } from '@/domain/common/search';
import { requireDocument } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import { assertNotOwnRecord } from '@/domain/results/assertNotOwnRecord';
import { buildLearnerStatementsQuery } from './queries';
import {
  assertNotRevoked,
  createStatementAuditEntry,
  createStatementNotificationWrite,
} from './statementChanges';
import {
  countAttempts,
  createStatementContent,
  hasContent,
  listValidStatements,
} from './statementContent';
import type { Statement } from './types';
import { VERIFY_CODE_LENGTH } from './verifyCode';

interface StatementRequest {
  id: string;
  enrolmentId: string;
  /** countAttempts of the summary that the assessor previewed. */
  previewedAttemptCount: number;
  replacedStatementId?: string;
}

const requestFields = { id: idSchema, previewedAttemptCount: z.int().check(z.minimum(0)) };

function assertResultsPreviewed(request: StatementRequest, attemptCount: number): void {
  if (attemptCount === 0) {
    throw new AppError(
      'credentials.no_results',
      `enrolmentId ${request.enrolmentId} has no results`,
    );
  }
  if (attemptCount !== request.previewedAttemptCount) {
    throw new AppError(
      'credentials.results_changed',
      `previewedAttemptCount ${request.previewedAttemptCount} does not match attemptCount ${attemptCount}`,
    );
  }
}

async function createStatement(
  request: StatementRequest,
  { actor, now, random, reader }: CommandContext,
): Promise<Statement> {
  const enrolment = await requireDocument(reader, 'enrolments', request.enrolmentId);
  assertNotOwnRecord(actor, enrolment);
  const [provider, programme, modules, summary, statements, statementWithId] = await Promise.all([
    requireDocument(reader, 'providers', enrolment.providerId),
    requireDocument(reader, 'programmes', enrolment.programmeId),
    reader.listDocuments(buildProgrammeModulesQuery(enrolment.programmeId)),
    requireDocument(reader, 'progressSummaries', enrolment.id),
    reader.listDocuments(buildLearnerStatementsQuery(enrolment.learnerId)),
    reader.getDocument('statements', request.id),
  ]);
  assertResultsPreviewed(request, countAttempts(summary));

  const content = createStatementContent({ provider, programme, modules, summary });
  const duplicate =
    statementWithId ??
    listValidStatements(statements, enrolment.id).find(
      (statement) => statement.id !== request.replacedStatementId && hasContent(statement, content),
    );
  if (duplicate) {
    throw new AppError(
      'credentials.already_issued',
      `statementId ${duplicate.id} already has the requested id or content`,
    );
  }
  return {
    ...getTrainingRecordFields(enrolment),
    ...content,
    id: request.id,
    programmeId: programme.id,
    issuedAt: now.toISOString(),
    issuerId: actor.id,
    issuerName: actor.fullName,
    issuerRegistrationNumber: actor.registrationNumber,
    verifyCode: createRandomString(random, VERIFY_CODE_LENGTH),
    revokedAt: null,
    revocationReason: null,
    replacementId: null,
    searchPrefixes: createSearchPrefixes(content.learnerName),
  };
}

/** Earlier statements stay valid, because a learner may have given one to an employer. */
export const issueStatement = defineCommand({
  roles: ['assessor'],
  inputSchema: z.object({ ...requestFields, enrolmentId: idSchema }),
  async execute(input, context) {
    const statement = await createStatement(input, context);
    return {
      writes: [
        setDocument('statements', statement),
        createStatementNotificationWrite('statement_issued', statement, context.now),
      ],
      auditEntries: [createStatementAuditEntry('statement_issued', statement)],
    };
  },
});

/** Revokes a statement and issues its replacement in one transaction. */
export const reissueStatement = defineCommand({
  roles: ['assessor'],
  inputSchema: z.object({ ...requestFields, replacedStatementId: idSchema }),
  async execute(input, context) {
    const original = await requireDocument(context.reader, 'statements', input.replacedStatementId);
    assertNotRevoked(original);
    const statement = await createStatement(
      { ...input, enrolmentId: original.enrolmentId },
      context,
    );
    const replaced = { ...original, revokedAt: statement.issuedAt, replacementId: statement.id };
    return {
      writes: [
        setDocument('statements', replaced),
        setDocument('statements', statement),
        createStatementNotificationWrite('statement_replaced', statement, context.now),
      ],
      auditEntries: [
        createStatementAuditEntry('statement_replaced', replaced),
        createStatementAuditEntry('statement_issued', statement),
      ],
    };
  },
});
