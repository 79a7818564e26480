import { getAuditSubject } from '@/domain/audit/pendingEvents';
import { addCalendarDays, getCalendarDate } from '@/domain/common/time';
import { iteratePages } from '@/domain/database/reader';
import type { LearnerDocument } from '@/domain/documents/types';
import type { NotificationDraft } from '@/domain/notifications/types';
import { createMissingNotifications } from './createMissingNotifications';
import { buildExpiringDocumentsQuery } from './queries';
import type { ProviderTaskContext } from './types';

const ALERT_LEAD_DAYS = 14;
/** An expired document is still alerted for this long, in case no earlier run saw it. */
const CATCH_UP_DAYS = 7;

async function sendDocumentAlert(
  context: ProviderTaskContext,
  document: LearnerDocument,
): Promise<void> {
  const summary = await context.reader.getDocument('progressSummaries', document.enrolmentId);
  const verifiedCopy = summary?.documentsByTypeId[document.typeId]?.verifiedCopy;
  const hasEnrolmentEnded =
    summary?.enrolmentStatus === 'completed' || summary?.enrolmentStatus === 'withdrawn';
  if (hasEnrolmentEnded || verifiedCopy?.documentId !== document.id || !document.expiresOn) return;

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
  await createMissingNotifications(context, [draft], {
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
    addCalendarDays(today, ALERT_LEAD_DAYS),
  );
  for await (const documents of iteratePages(context.reader, query)) {
    for (const document of documents) {
      await sendDocumentAlert(context, document).catch(context.reportError);
    }
  }
}
