import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { requireDocument } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import { createEvidenceAuditEntry, createEvidenceWrites } from './evidenceOutcome';
import { createDecisionNotificationWrite } from './notifications';
import { assessmentInputSchema } from './schemas';
import type { Evidence } from './types';

function assertAssessable({ id, status, assessorName, learnerId }: Evidence, assessor: User): void {
  if (status !== 'submitted') {
    throw new AppError(
      'portfolio.already_assessed',
      `evidence ${id} has status ${status}, expected submitted`,
      { assessorName: assessorName ?? '' },
    );
  }
  // A former learner can be given the assessor role.
  if (learnerId === assessor.id) {
    throw new AppError('portfolio.own_evidence', `assessorId equals learnerId of evidence ${id}`);
  }
}

/** Records the decision on a submitted version. The first decision is final. */
export const assessEvidence = defineCommand({
  roles: ['assessor'],
  inputSchema: assessmentInputSchema,
  async execute({ evidenceId, outcome, comment }, context) {
    const { actor, now, reader } = context;
    const storedEvidence = await requireDocument(reader, 'evidence', evidenceId);
    assertAssessable(storedEvidence, actor);

    const evidence: Evidence = {
      ...storedEvidence,
      status: outcome,
      assessorId: actor.id,
      assessorName: actor.fullName,
      assessorRegistrationNumber: actor.registrationNumber,
      comment: comment || null,
      assessedAt: now.toISOString(),
    };
    return {
      writes: [
        ...(await createEvidenceWrites(reader, evidence)),
        createDecisionNotificationWrite(evidence, context),
      ],
      auditEntries: [createEvidenceAuditEntry('portfolio.assessed', evidence)],
    };
  },
});
