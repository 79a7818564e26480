import type { CommandContext } from '@/domain/commands/types';
import type { Write } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { Notification } from '@/domain/notifications/types';
import type { Evidence } from './types';

function createEvidenceNotificationWrite(
  evidence: Evidence,
  fields: Pick<Notification, 'id' | 'userId' | 'messageKey' | 'messageParams'>,
  now: Date,
): Write {
  const { id: refId, providerId, enrolmentId, title } = evidence;
  return createNotificationWrite(
    {
      ...fields,
      providerId,
      enrolmentId,
      title,
      refId,
      refCollection: 'evidence',
      kind: 'assessment_result',
    },
    now,
  );
}

export function createDecisionNotificationWrite(
  evidence: Evidence,
  { actor, now }: CommandContext,
): Write {
  return createEvidenceNotificationWrite(
    evidence,
    {
      id: `evidence_${evidence.id}`,
      userId: evidence.learnerId,
      messageKey: `portfolio.${evidence.status}`,
      messageParams: { assessorName: actor.fullName },
    },
    now,
  );
}

/** Notifies the user who returned the previous version, if they are still an assessor. */
export async function createResubmissionNotificationWrites(
  evidence: Evidence,
  assessorId: string | null,
  { now, reader }: CommandContext,
): Promise<Write[]> {
  const assessor = assessorId ? await reader.getDocument('users', assessorId) : null;
  if (assessor?.role !== 'assessor') {
    return [];
  }
  const write = createEvidenceNotificationWrite(
    evidence,
    {
      id: `resubmission_${evidence.id}`,
      userId: assessor.id,
      messageKey: 'portfolio.resubmitted',
      messageParams: { learnerName: evidence.learnerName },
    },
    now,
  );
  return [write];
}
