import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { SAMPLE_PROVIDER_ID, sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import type { Notification } from '@/domain/notifications/types';

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    providerId: SAMPLE_PROVIDER_ID,
    userId: 'thandi',
    kind: 'document_alert',
    refCollection: 'learnerDocuments',
    refId: 'document-1',
    enrolmentId: null,
    title: 'Medical certificate',
    messageKey: 'notifications.document_expiring',
    messageParams: { date: '2027-01-22' },
    read: false,
    createdAt: '2027-01-08T05:00:00.000Z',
    ...fields,
  };
}

/** A session of the sample cohort on the day after NOW, from 08:00 to 10:00. */
export function buildUpcomingSession(fields = {}) {
  return {
    id: 'session-1',
    providerId: SAMPLE_PROVIDER_ID,
    cohortId: sampleCohort.id,
    cohortName: sampleCohort.name,
    facilitatorId: 'nomsa',
    facilitatorName: 'Nomsa Zulu',
    title: 'Brake systems',
    type: 'practical',
    venue: 'Workshop 2',
    start: '2027-01-09T06:00:00.000Z',
    end: '2027-01-09T08:00:00.000Z',
    cancelled: false,
    registerStatus: 'not_taken',
    ...fields,
  };
}

export function buildExpiringDocument(expiresOn, fields = {}) {
  return {
    id: 'document-1',
    providerId: SAMPLE_PROVIDER_ID,
    enrolmentId: getSampleEnrolmentId(sampleUserByRole.learner),
    learnerId: sampleUserByRole.learner.id,
    learnerName: sampleUserByRole.learner.fullName,
    typeName: 'Medical certificate',
    status: 'verified',
    superseded: false,
    expiresOn,
    ...fields,
  };
}
