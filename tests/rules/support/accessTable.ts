import { ROLES } from '@/domain/people/types';

const CONTENT_READERS = ['facilitator', 'assessor', 'admin'];
const ASSESSMENT_READERS = ['assessor', 'admin'];
const CLOSED = { any: [], own: [] };

/**
 * The roles that read a collection within their provider. `any`: every document. `own`: only the
 * documents that refer to the user, or to one of the user's programmes or cohorts.
 */
export const READERS_BY_COLLECTION = {
  attendanceRecords: { any: ['admin'], own: ['learner', 'facilitator'] },
  attendanceWeeks: { any: ['admin'], own: ['facilitator'] },
  auditEvents: { any: ['admin'], own: [] },
  auditHeads: { any: ['admin'], own: [] },
  cohorts: { any: CONTENT_READERS, own: [] },
  commandReceipts: CLOSED,
  dailyJobs: CLOSED,
  documentTypes: { any: ['learner', 'admin'], own: [] },
  enrolments: { any: ASSESSMENT_READERS, own: ['learner', 'facilitator'] },
  evidence: { any: ASSESSMENT_READERS, own: ['learner'] },
  learnerDocuments: { any: ['admin'], own: ['learner'] },
  lessonProgress: { any: ['admin'], own: ['learner'] },
  lessons: { any: CONTENT_READERS, own: ['learner'] },
  logEntries: { any: ['admin'], own: ['learner', 'mentor'] },
  mediaChunks: CLOSED,
  mediaUploads: CLOSED,
  mentorships: { any: ['admin'], own: ['mentor'] },
  moduleResults: { any: ASSESSMENT_READERS, own: ['learner'] },
  modules: { any: CONTENT_READERS, own: ['learner'] },
  notifications: { any: ['admin'], own: ROLES },
  pendingAuditEvents: { any: ['admin'], own: [] },
  programmes: { any: CONTENT_READERS, own: ['learner'] },
  progressSummaries: { any: ASSESSMENT_READERS, own: ['learner', 'facilitator'] },
  providers: { any: ROLES, own: [] },
  sessions: { any: ['admin'], own: ['learner', 'facilitator'] },
  signInCodes: CLOSED,
  statements: { any: ASSESSMENT_READERS, own: ['learner'] },
  userIdentities: { any: ['admin'], own: ROLES },
  users: { any: ['admin'], own: ROLES },
  userSettings: { any: ['admin'], own: ROLES },
};
