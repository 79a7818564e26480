import type { Role } from '@/domain/people/types';
import { NOTIFICATION_KINDS, type NotificationKind } from './types';

/** The kinds of notification that each role can receive. */
export const NOTIFICATION_KINDS_BY_ROLE: Record<Role, readonly NotificationKind[]> = {
  learner: NOTIFICATION_KINDS,
  facilitator: ['class_reminder'],
  assessor: ['assessment_result'],
  mentor: ['signoff_request'],
  admin: ['document_alert'],
};
