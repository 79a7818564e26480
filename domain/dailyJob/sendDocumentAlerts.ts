import { getAuditSubject } from '@/domain/audit/pendingEvents';
import { addCalendarDays, getCalendarDate } from '@/domain/common/time';
import { iteratePages } from '@/domain/database/reader';
import { EXPIRY_WARNING_DAYS } from '@/domain/documents/documentStatus';
import type { LearnerDocument } from '@/domain/documents/types';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { NotificationDraft } from '@/domain/notifications/types';
import { createMissingNotifications } from './createMissingNotifications';
import { buildExpiringDocumentsQuery } from './queries';
import type { ProviderTaskContext } from './types';

/** An expired document is still alerted for this long, in case no earlier run saw it. */
const CATCH_UP_DAYS = 7;

async function sendDocumentAlert(
  context: ProviderTaskContext,
  document: LearnerDocument,
): Promise<void> {
  if (document.status !== 'verified' || document.superseded || !document.expiresOn) return;
  const enrolment = await context.reader.getDocument('enrolments', document.enrolmentId);
  if (enrolment?.status === 'completed' || enrolment?.status === 'withdrawn') return;

  const hasExpired = document.expiresOn < getCalendarDate(context.now);
  const draft: NotificationDraft = {
    id: `expiry_${document.id}`,
    providerId: document.providerId,
    userId: document.learnerId,
    kind: 'document_alert',
    refCollection: 'learnerDocuments',
    refId: document.id,
    enrolmentId: document.enrolmentId,
    title: document.typeName,
    messageKey: hasExpired ? 'notifications.document_expired' : 'notifications.document_expiring',
    messageParams: { date: document.expiresOn },
  };
  await createMissingNotifications(context, [createNotificationWrite(draft, context.now)], {
    action: 'notifications.expiry_alert_sent',
    entity: 'learnerDocuments',
    entityId: document.id,
    label: document.typeName,
    subject: getAuditSubject(document),
  });
}

export async function sendDocumentAlerts(context: ProviderTaskContext): Promise<void> {
  const today = getCalendarDate(context.now);
  const query = buildExpiringDocumentsQuery(
    addCalendarDays(today, -CATCH_UP_DAYS),
    addCalendarDays(today, EXPIRY_WARNING_DAYS),
  );
  for await (const documents of iteratePages(context.reader, query)) {
    for (const document of documents) {
      await sendDocumentAlert(context, document).catch(context.reportError);
    }
  }
}
