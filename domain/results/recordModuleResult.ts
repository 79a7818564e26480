import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { requireDocument } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { Module } from '@/domain/learning/types';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import type { ProgressSummary } from '@/domain/progress/types';
import { assertNotOwnRecord } from './assertNotOwnRecord';
import { calculateCreditsEarned } from './credits';
import { getNextAttemptNumber, getResultId, summarizeResult } from './moduleResults';
import { isModuleAssessable } from './moduleStandings';
import { moduleResultSchema } from './schemas';
import type { ModuleResult } from './types';

function assertResultAllowed(
  attemptNumber: number,
  module: Module,
  summary: ProgressSummary,
): void {
  if (summary.enrolmentStatus === 'withdrawn') {
    throw new AppError('results.enrolment_withdrawn', `enrolmentId ${summary.id} is withdrawn`);
  }
  if (!isModuleAssessable(module, summary)) {
    throw new AppError(
      'results.module_unavailable',
      `moduleId ${module.id} is not a published module of programmeId ${summary.programmeId}`,
    );
  }
  const expectedAttemptNumber = getNextAttemptNumber(summary.resultsByModuleId[module.id]);
  if (attemptNumber !== expectedAttemptNumber) {
    throw new AppError(
      'results.already_recorded',
      `attemptNumber ${attemptNumber} does not match expectedAttemptNumber ${expectedAttemptNumber}`,
    );
  }
}

function createResultNotificationWrite(result: ModuleResult, now: Date): Write {
  return createNotificationWrite(
    {
      id: `result_${result.id}`,
      providerId: result.providerId,
      userId: result.learnerId,
      kind: 'assessment_result',
      refCollection: 'moduleResults',
      refId: result.id,
      enrolmentId: result.enrolmentId,
      title: result.moduleTitle,
      messageKey: `results.${result.outcome}`,
      messageParams: { assessorName: result.assessorName },
    },
    now,
  );
}

function createResultAuditEntry(result: ModuleResult): AuditEntry {
  const { moduleCode, credits, attemptNumber, outcome, comment } = result;
  return {
    action: 'results.result_recorded',
    entity: 'moduleResults',
    entityId: result.id,
    label: result.moduleTitle,
    subject: getAuditSubject(result),
    details: { moduleCode, credits, attemptNumber, outcome, comment },
  };
}

export const recordModuleResult = defineCommand({
  roles: ['assessor'],
  inputSchema: moduleResultSchema,
  async execute(input, { actor, now, reader }) {
    const [enrolment, summary, module] = await Promise.all([
      requireDocument(reader, 'enrolments', input.enrolmentId),
      requireDocument(reader, 'progressSummaries', input.enrolmentId),
      requireDocument(reader, 'modules', input.moduleId),
    ]);
    assertNotOwnRecord(actor, enrolment);
    assertResultAllowed(input.attemptNumber, module, summary);

    const result: ModuleResult = {
      ...input,
      ...getTrainingRecordFields(enrolment),
      id: getResultId(input),
      moduleCode: module.moduleCode,
      moduleTitle: module.title,
      moduleKind: module.kind,
      credits: module.credits,
      assessorId: actor.id,
      assessorName: actor.fullName,
      recordedAt: now.toISOString(),
    };
    const resultsByModuleId = {
      ...summary.resultsByModuleId,
      [module.id]: summarizeResult(result),
    };
    const creditsEarned = calculateCreditsEarned(Object.values(resultsByModuleId));
    return {
      writes: [
        setDocument('moduleResults', result),
        updateDocument('progressSummaries', enrolment.id, { resultsByModuleId }),
        updateDocument('enrolments', enrolment.id, { creditsEarned }),
        createResultNotificationWrite(result, now),
      ],
      auditEntries: [createResultAuditEntry(result)],
    };
  },
});
