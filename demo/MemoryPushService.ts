import type { Unsubscribe } from '@/domain/common/types';
import type {
  PushHandler,
  PushMessage,
  PushPermission,
  PushService,
  Reminder,
} from '@/services/push/PushService';

/** Keeps messages and reminders in memory, so nothing reaches the phone's notification tray. */
export class MemoryPushService implements PushService {
  permission: PushPermission = 'granted';
  messages: PushMessage[] = [];
  reminders: Reminder[] = [];
  protected readonly openHandlers = new Set<PushHandler>();
  private readonly receiveHandlers = new Set<PushHandler>();

  async register(): Promise<string | null> {
    return null;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  onReceive(handler: PushHandler): Unsubscribe {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: PushHandler): Unsubscribe {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  async showMessage(message: PushMessage): Promise<void> {
    if (this.permission !== 'granted') return;
    this.messages.push(message);
    this.receiveHandlers.forEach((handler) => handler(message));
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = this.permission === 'granted' ? reminders : [];
  }

  async clearMessages(): Promise<void> {
    this.messages = [];
    this.reminders = [];
  }
}
