import { act, screen, waitFor } from '@testing-library/react-native';
import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { FakePushService } from '@/dev/fakes/FakePushService';
import { createTimestamp } from '@/domain/common/time';
import { setDocument } from '@/domain/database/writes';
import { buildNotification, buildUpcomingSession } from '@/tests/support/builders/notifications';
import { toggleSwitch } from '@/tests/support/formActions';
import { openSettings, signOut } from '@/tests/support/pages/account';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer, NOW } from '@/tests/support/testServer';

const { learner, facilitator } = sampleUserByRole;
const session = buildUpcomingSession();

let server, push;

beforeEach(async () => {
  server = await createTestServer();
  await server.setDocument('sessions', session);
  push = new FakePushService();
});

async function startApp(user = learner) {
  await renderApp({ user, server, services: { push } });
}

describe('new notifications', () => {
  async function commitNotifications(...notificationFields) {
    const writes = notificationFields.map((fields) =>
      setDocument('notifications', buildNotification({ createdAt: NOW.toISOString(), ...fields })),
    );
    await act(() => server.database.commitWrites(writes));
  }

  async function receiveNotifications(...notificationFields) {
    await startApp();
    await screen.findByRole('button', { name: /^Notifications/ });
    await commitNotifications(...notificationFields);
  }

  it('displays only the one that arrives while the app runs', async () => {
    await server.setDocument('notifications', buildNotification({ id: 'old' }));
    await receiveNotifications({ id: 'new' });
    await waitFor(() =>
      expect(push.messages).toMatchObject([
        { id: 'new', body: 'Expires on Fri 22 Jan. Upload a new copy.' },
      ]),
    );
  });

  it('displays each of two commits with the same createdAt once', async () => {
    const showMessage = jest.spyOn(push, 'showMessage');
    await receiveNotifications({ id: 'first' });
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });
    await commitNotifications({ id: 'second' });
    await screen.findByRole('button', { name: 'Notifications, 2 unread' });
    await waitFor(() =>
      expect(showMessage.mock.calls).toMatchObject([[{ id: 'first' }], [{ id: 'second' }]]),
    );
  });

  it('does not display a muted kind', async () => {
    const { id, providerId } = learner;
    await server.setDocument('userSettings', {
      id,
      providerId,
      mutedNotificationKinds: ['document_alert'],
    });
    await receiveNotifications({ id: 'muted' }, { id: 'result', kind: 'assessment_result' });
    await waitFor(() => expect(push.messages).toMatchObject([{ id: 'result' }]));
  });

  it('counts it on the bell when permission is denied', async () => {
    push.permission = 'denied';
    await receiveNotifications({});
    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });
});

describe('a tapped message', () => {
  const message = {
    id: 'message',
    userId: learner.id,
    title: session.title,
    body: '',
    target: { refCollection: 'sessions', refId: session.id, enrolmentId: null },
    notificationId: null,
  };

  it('opens its item on a cold start', async () => {
    push.openMessage(message);
    await startApp();
    expect(await screen.findByText(session.facilitatorName)).toBeOnTheScreen();
  });

  it('marks its notification as read', async () => {
    await server.setDocument('notifications', buildNotification({ id: 'tapped' }));
    await startApp();
    await act(async () => push.openMessage({ ...message, notificationId: 'tapped' }));
    await waitFor(async () =>
      expect((await server.getDocument('notifications', 'tapped')).read).toBe(true),
    );
  });

  it('opens nothing for another user', async () => {
    push.openMessage({ ...message, userId: 'sipho' });
    await startApp();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('class reminders', () => {
  function waitForReminderTimes(...times) {
    const expected = times.map((time) => createTimestamp('2027-01-09', time));
    return waitFor(() =>
      expect(push.reminders.map(({ deliverAt }) => deliverAt)).toEqual(expected),
    );
  }

  it.each([learner, facilitator])(
    'schedules one for a $role, an hour before the session',
    async (user) => {
      await startApp(user);
      await waitForReminderTimes('07:00');
      expect(push.reminders[0].message).toMatchObject({
        title: 'Practical: Brake systems',
        body: 'Starts at 08:00 · Workshop 2',
      });
    },
  );

  it('schedules them once the user grants permission', async () => {
    push.permission = 'undetermined';
    await startApp();
    await waitForReminderTimes('07:00');
  });

  it('covers every active enrolment', async () => {
    await server.setDocument('enrolments', {
      ...createSampleEnrolment(learner, NOW),
      id: 'welding',
      cohortId: 'welders',
      startDate: '2025-01-01',
    });
    await server.setDocument(
      'sessions',
      buildUpcomingSession({
        id: 'arc',
        cohortId: 'welders',
        start: createTimestamp('2027-01-09', '09:00'),
      }),
    );
    await startApp();
    await waitForReminderTimes('07:00', '08:00');
  });

  describe('that are scheduled', () => {
    beforeEach(async () => {
      await startApp();
      await waitForReminderTimes('07:00');
    });

    it('follow a moved session', async () => {
      await act(() =>
        server.updateDocument('sessions', session.id, {
          start: createTimestamp('2027-01-09', '09:30'),
        }),
      );
      await waitForReminderTimes('08:30');
    });

    it('are removed for a cancelled session', async () => {
      await act(() => server.updateDocument('sessions', session.id, { cancelled: true }));
      await waitFor(() => expect(push.reminders).toEqual([]));
    });

    it('are removed when the user turns them off', async () => {
      await openSettings();
      await toggleSwitch('Class reminders');
      await waitFor(() => expect(push.reminders).toEqual([]));
    });

    it('are removed on sign-out', async () => {
      await signOut();
      await waitFor(() => expect(push.reminders).toEqual([]));
    });
  });
});
