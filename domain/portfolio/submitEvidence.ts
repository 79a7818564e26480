import { requireOwnActiveEnrolment } from '@/domain/commands/authorization';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import type { DocumentReader } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Module } from '@/domain/learning/types';
import { attachUploads } from '@/domain/media/attachUploads';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import { createEvidenceAuditEntry, createEvidenceWrites } from './evidenceOutcome';
import { createResubmissionNotificationWrites } from './notifications';
import { buildEvidenceVersionsQuery } from './queries';
import { canResubmit } from './resubmission';
import { evidenceInputSchema, type EvidenceInput } from './schemas';
import type { Evidence } from './types';

async function requirePublishedModule(
  reader: DocumentReader,
  enrolment: Enrolment,
  moduleId: string,
): Promise<Module> {
  const module = await reader.getDocument('modules', moduleId);
  if (module?.programmeId !== enrolment.programmeId || module.status !== 'published') {
    throw new AppError(
      'portfolio.module_unavailable',
      `moduleId ${moduleId} is not a published module of programmeId ${enrolment.programmeId}`,
    );
  }
  return module;
}

/** Returns the version that input replaces, or null when input starts a new item. */
async function readPreviousVersion(
  { id, itemId, enrolmentId }: Pick<EvidenceInput, 'id' | 'itemId' | 'enrolmentId'>,
  { actor, reader }: CommandContext,
): Promise<Evidence | null> {
  if (await reader.getDocument('evidence', id)) {
    throw new AppError('portfolio.already_submitted', `evidence ${id} already exists`);
  }
  if (itemId === id) {
    return null;
  }
  const versionsQuery = buildEvidenceVersionsQuery({ itemId, learnerId: actor.id });
  const [latestVersion] = await reader.listDocuments({ ...versionsQuery, limit: 1 });
  if (latestVersion?.enrolmentId !== enrolmentId || !canResubmit(latestVersion)) {
    throw new AppError(
      'portfolio.not_returned',
      `itemId ${itemId} has no latest version with status not_yet_competent in enrolmentId ${enrolmentId}`,
    );
  }
  return latestVersion;
}

/** Submits a new item, or a new version of a returned one. Every file must be a completed upload. */
export const submitEvidence = defineCommand({
  roles: ['learner'],
  inputSchema: evidenceInputSchema,
  async execute({ media, ...input }, context) {
    const { now, reader } = context;
    const enrolment = await requireOwnActiveEnrolment(input.enrolmentId, context);
    const [module, previousVersion] = await Promise.all([
      requirePublishedModule(reader, enrolment, input.moduleId),
      readPreviousVersion(input, context),
    ]);
    const { files, writes } = await attachUploads(
      {
        purpose: 'evidence',
        recordId: input.itemId,
        references: media,
        currentFiles: previousVersion?.media,
      },
      context,
    );

    const evidence: Evidence = {
      ...input,
      ...getTrainingRecordFields(enrolment),
      version: (previousVersion?.version ?? 0) + 1,
      isLatestVersion: true,
      moduleCode: module.moduleCode,
      moduleTitle: module.title,
      mediaKeys: files.map((file) => file.key),
      media: files,
      status: 'submitted',
      submittedAt: now.toISOString(),
      assessorId: null,
      assessorName: null,
      assessorRegistrationNumber: null,
      comment: null,
      assessedAt: null,
    };
    writes.push(...(await createEvidenceWrites(reader, evidence)));
    if (previousVersion) {
      writes.push(
        updateDocument('evidence', previousVersion.id, { isLatestVersion: false }),
        ...(await createResubmissionNotificationWrites(
          evidence,
          previousVersion.assessorId,
          context,
        )),
      );
    }
    return { writes, auditEntries: [createEvidenceAuditEntry('portfolio.submitted', evidence)] };
  },
});
