import * as Notifications from 'expo-notifications';

import { ExpoPushService } from './ExpoPushService';

const mockDevice = { scheduledRequests: new Map(), permission: null, lastResponse: null };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockDevice.permission,
  requestPermissionsAsync: jest.fn(async () => mockDevice.permission),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'device-token' })),
  scheduleNotificationAsync: async (request) =>
    mockDevice.scheduledRequests.set(request.identifier, request),
  cancelAllScheduledNotificationsAsync: async () => mockDevice.scheduledRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse: () => {
    mockDevice.lastResponse = null;
  },
}));

function buildReminder(id) {
  return {
    deliverAt: '2027-01-11T05:00:00.000Z',
    message: {
      id,
      userId: 'thandi',
      title: 'Brake systems',
      body: 'Starts at 08:00',
      target: { refCollection: 'sessions', refId: id, enrolmentId: null },
      notificationId: null,
    },
  };
}

async function deliverMessage(service, message) {
  await service.showMessage(message);
  return { request: mockDevice.scheduledRequests.get(message.id) };
}

let service;

beforeEach(() => {
  jest.clearAllMocks();
  mockDevice.scheduledRequests.clear();
  mockDevice.permission = { granted: true, canAskAgain: true };
  mockDevice.lastResponse = null;
  service = new ExpoPushService();
});

describe('register', () => {
  it('returns the device token', async () => {
    expect(await service.register()).toBe('device-token');
  });

  it('returns null when permission is denied', async () => {
    mockDevice.permission = { granted: false, canAskAgain: false };
    expect(await service.register()).toBeNull();
  });

  it('returns null when the build has no push credentials', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('no FirebaseApp'));
    expect(await service.register()).toBeNull();
  });

  it('creates the Android channel before it requests permission', async () => {
    await service.register();
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('reminders', () => {
  it('schedules a reminder for deliverAt', async () => {
    await service.replaceReminders([buildReminder('first')]);
    expect(mockDevice.scheduledRequests.get('first').trigger).toMatchObject({
      type: 'date',
      date: new Date('2027-01-11T05:00:00.000Z'),
    });
  });

  it('keeps only the reminders of the last of two overlapping replacements', async () => {
    await Promise.all([
      service.replaceReminders([buildReminder('first')]),
      service.replaceReminders([buildReminder('second')]),
    ]);
    expect([...mockDevice.scheduledRequests.keys()]).toEqual(['second']);
  });

  it('schedules nothing without permission', async () => {
    mockDevice.permission = { granted: false, canAskAgain: true };
    await service.replaceReminders([buildReminder('first')]);
    expect(mockDevice.scheduledRequests.size).toBe(0);
  });

  it('cancels reminders in clearMessages', async () => {
    await service.replaceReminders([buildReminder('first')]);
    await service.clearMessages();
    expect(mockDevice.scheduledRequests.size).toBe(0);
  });
});

describe('handlers', () => {
  const { message } = buildReminder('first');

  it('passes a delivered message to onReceive', async () => {
    const handler = jest.fn();
    service.onReceive(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
    listener(await deliverMessage(service, message));
    expect(handler).toHaveBeenCalledWith(message);
  });

  it('passes the message that launched the app to onOpen once', async () => {
    mockDevice.lastResponse = { notification: await deliverMessage(service, message) };
    const handler = jest.fn();
    service.onOpen(handler);
    service.onOpen(handler);
    expect(handler.mock.calls).toEqual([[message]]);
  });
});
