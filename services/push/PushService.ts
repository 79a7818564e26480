import type { Timestamp } from '@/domain/common/time';
import type { Unsubscribe } from '@/domain/common/types';
import type { NotificationTarget } from '@/domain/notifications/types';

/** A notification as the phone displays it, already translated. */
export interface PushMessage {
  /** A message replaces a displayed one that has the same id. */
  id: string;
  /** The recipient. The message opens nothing for another user of the phone. */
  userId: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The in-app notification that opening the message marks as read. */
  notificationId: string | null;
}

export interface Reminder {
  message: PushMessage;
  deliverAt: Timestamp;
}

export type PushHandler = (message: PushMessage) => void;
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Requests permission. Returns the device's token, or null without permission or a token. */
  register(): Promise<string | null>;
  getPermission(): Promise<PushPermission>;
  /** Calls handler for a message that is delivered while the app is in the foreground. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** Calls handler for a tapped message, including one that was tapped before this call. */
  onOpen(handler: PushHandler): Unsubscribe;
  showMessage(message: PushMessage): Promise<void>;
  /** Cancels every scheduled reminder and schedules these. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels every scheduled reminder and removes every displayed message. */
  clearMessages(): Promise<void>;
}
