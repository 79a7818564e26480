import { MemoryPushService } from '@/demo/MemoryPushService';
import type { Unsubscribe } from '@/domain/common/types';
import type { PushHandler, PushMessage, PushPermission } from '@/services/push/PushService';

/** Emits notifications on request, and simulates the permission prompt and a cold start. */
export class FakePushService extends MemoryPushService {
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = 'granted';
  private launchMessage: PushMessage | null = null;

  override async register(): Promise<string | null> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission === 'granted' ? 'fake-push-token' : null;
  }

  override onOpen(handler: PushHandler): Unsubscribe {
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return super.onOpen(handler);
  }

  /** Simulates a tap. Without a handler, message is kept for the first one, as on a cold start. */
  openMessage(message: PushMessage): void {
    if (this.openHandlers.size === 0) this.launchMessage = message;
    this.openHandlers.forEach((handler) => handler(message));
  }
}
