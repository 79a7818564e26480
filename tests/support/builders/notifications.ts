import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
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
