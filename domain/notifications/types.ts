import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

export const NOTIFICATION_KINDS = [
  'class_reminder',
  'assessment_result',
  'document_alert',
  'signoff_request',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface Notification extends ProviderDocument {
  userId: string;
  kind: NotificationKind;
  /** With refId, the record that the notification opens. */
  refCollection:
    'sessions' | 'evidence' | 'moduleResults' | 'statements' | 'learnerDocuments' | 'logEntries';
  refId: string;
  /** The enrolment that the record belongs to, where it has one. */
  enrolmentId: string | null;
  /** The record's own name, such as the title of the evidence. It is not translated. */
  title: string;
  /** `area.name`. The app shows the text at `notifications.name` in that area's locale file. */
  messageKey: `${string}.${string}`;
  messageParams: Record<string, string | number>;
  read: boolean;
  createdAt: Timestamp;
}

/** The record that a notification opens. */
export type NotificationTarget = Pick<Notification, 'refCollection' | 'refId' | 'enrolmentId'>;

export type NotificationDraft = Omit<Notification, 'read' | 'createdAt'>;
