import * as Notifications from 'expo-notifications';

import type { Unsubscribe } from '@/domain/common/types';

import type {
  PushHandler,
  PushMessage,
  PushPermission,
  PushService,
  Reminder,
} from './PushService';

const CHANNEL_ID = 'default';

function readMessage(notification: Notifications.Notification): PushMessage | undefined {
  // Android's summary of a group of notifications carries no data.
  return notification.request.content.data?.message as PushMessage | undefined;
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Khono',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleMessage(
  message: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: { title: message.title, body: message.body, sound: true, data: { message } },
    trigger,
  });
}

/** Local notifications through expo-notifications. */
export class ExpoPushService implements PushService {
  private lastReplacement: Promise<unknown> = Promise.resolve();

  constructor() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async register(): Promise<string | null> {
    // Android 13 and later show the permission prompt only once a channel exists.
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    try {
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // Expo Go and builds without FCM or APNs credentials have no token. Local notifications need none.
      return null;
    }
  }

  async getPermission(): Promise<PushPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  }

  onReceive(handler: PushHandler): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const message = readMessage(notification);
      if (message) handler(message);
    });
    return () => subscription.remove();
  }

  onOpen(handler: PushHandler): Unsubscribe {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const message = readMessage(response.notification);
      if (message) handler(message);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  async showMessage(message: PushMessage): Promise<void> {
    if ((await this.getPermission()) !== 'granted') return;
    await createChannel();
    await scheduleMessage(message, { channelId: CHANNEL_ID });
  }

  replaceReminders(reminders: Reminder[]): Promise<void> {
    // Overlapping replacements would leave reminders of the earlier one scheduled.
    const replacement = Promise.allSettled([this.lastReplacement]).then(() =>
      this.scheduleReminders(reminders),
    );
    this.lastReplacement = replacement;
    return replacement;
  }

  async clearMessages(): Promise<void> {
    await this.replaceReminders([]);
    await Notifications.dismissAllNotificationsAsync();
  }

  private async scheduleReminders(reminders: Reminder[]): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if ((await this.getPermission()) !== 'granted') return;
    await createChannel();
    for (const { message, deliverAt } of reminders) {
      await scheduleMessage(message, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(deliverAt),
        channelId: CHANNEL_ID,
      });
    }
  }
}
