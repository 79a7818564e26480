import type { OwnerWrite } from '@/domain/database/ownerWrites';
import type { Enrolment } from '@/domain/enrolments/types';

export function createLessonProgressWrite(
  enrolment: Pick<Enrolment, 'id' | 'providerId' | 'learnerId'>,
  lessonId: string,
  now: Date,
): OwnerWrite {
  const id = `${enrolment.id}_${lessonId}`;
  return {
    type: 'set',
    collection: 'lessonProgress',
    id,
    data: {
      id,
      providerId: enrolment.providerId,
      enrolmentId: enrolment.id,
      learnerId: enrolment.learnerId,
      lessonId,
      completedAt: now.toISOString(),
    },
  };
}
