import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { getCalendarDate } from '@/domain/common/time';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { createDocumentAuditEntry, createDocumentWrites } from './documentWrites';
import { createRejectionAlertWrite } from './notifications';
import { rejectionSchema, verificationSchema } from './schemas';
import type { LearnerDocument } from './types';
import { validateExpiry } from './validateExpiry';

async function requireUnreviewedDocument(
  reader: DocumentReader,
  documentId: string,
): Promise<LearnerDocument> {
  const document = await requireDocument(reader, 'learnerDocuments', documentId);
  if (document.status !== 'uploaded') {
    throw new AppError(
      'documents.already_reviewed',
      `documentId ${documentId} has status ${document.status}, expected uploaded`,
      { reviewerName: document.reviewerName ?? '' },
    );
  }
  if (document.superseded) {
    throw new AppError('documents.replaced', `documentId ${documentId} is superseded`);
  }
  return document;
}

async function recordDecision(
  document: LearnerDocument,
  decision: Pick<LearnerDocument, 'status' | 'expiresOn' | 'note'>,
  { actor, now, reader }: CommandContext,
): Promise<CommandOutcome> {
  const summary = await requireDocument(reader, 'progressSummaries', document.enrolmentId);
  const reviewedDocument: LearnerDocument = {
    ...document,
    ...decision,
    reviewerId: actor.id,
    reviewerName: actor.fullName,
    reviewedAt: now.toISOString(),
  };
  return {
    writes: createDocumentWrites(reviewedDocument, summary),
    auditEntries: [createDocumentAuditEntry(reviewedDocument)],
  };
}

export const verifyDocument = defineCommand({
  roles: ['admin'],
  inputSchema: verificationSchema,
  async execute({ documentId, expiresOn }, context) {
    const { now, reader } = context;
    const document = await requireUnreviewedDocument(reader, documentId);
    const { validityMonths } = await requireDocument(reader, 'documentTypes', document.typeId);
    const errorCode = validateExpiry(expiresOn, validityMonths, getCalendarDate(now));
    if (errorCode) {
      throw new AppError(
        errorCode,
        `expiresOn ${expiresOn} is not valid for validityMonths ${validityMonths}`,
      );
    }
    return recordDecision(document, { status: 'verified', expiresOn, note: null }, context);
  },
});

export const rejectDocument = defineCommand({
  roles: ['admin'],
  inputSchema: rejectionSchema,
  async execute({ documentId, note }, context) {
    const document = await requireUnreviewedDocument(context.reader, documentId);
    const { writes, auditEntries } = await recordDecision(
      document,
      { status: 'rejected', expiresOn: null, note },
      context,
    );
    return { writes: [...writes, createRejectionAlertWrite(document, context.now)], auditEntries };
  },
});
