import { act, screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { buildNotification, buildUpcomingSession } from '@/tests/support/builders/notifications';
import { pressButton } from '@/tests/support/formActions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { learner, mentor, admin } = sampleUserByRole;
const SESSION_NOTIFICATION = {
  title: 'Brake systems',
  refCollection: 'sessions',
  refId: 'session-1',
};

async function openNotifications(notificationFields, user = learner) {
  const server = await createTestServer();
  for (const fields of notificationFields)
    await server.setDocument('notifications', buildNotification(fields));
  const app = await renderApp({ user, server });
  await pressButton(/^Notifications/);
  return app;
}

it('counts only the unread notifications of the user on the bell', async () => {
  await openNotifications([
    { id: 'unread' },
    { id: 'read', read: true },
    { id: 'other', userId: 'sipho' },
  ]);
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('shows guidance when there are no notifications', async () => {
  await openNotifications([]);
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('formats a date in a message', async () => {
  await openNotifications([{}]);
  expect(await screen.findByText('Expires on Fri 22 Jan. Upload a new copy.')).toBeOnTheScreen();
});

it('shows the name of the kind for an unknown messageKey', async () => {
  await openNotifications([{ messageKey: 'documents.added_later' }]);
  expect(await screen.findByText('Document alerts')).toBeOnTheScreen();
});

it('marks notifications beyond the first page as read', async () => {
  const { server } = await openNotifications(
    Array.from({ length: 35 }, (_, index) => ({ id: `notification-${index}` })),
  );
  await pressButton('Mark all as read');
  await waitFor(async () =>
    expect((await server.listDocuments('notifications')).filter(({ read }) => !read)).toEqual([]),
  );
});

it('saves the read flag of a notification that was opened offline', async () => {
  const { server, goOffline, goOnline } = await openNotifications([SESSION_NOTIFICATION]);
  await screen.findByText('Brake systems');
  await goOffline();
  await pressButton(/^Unread. Brake systems/);
  await goOnline();
  await waitFor(async () =>
    expect(await server.listDocuments('notifications')).toMatchObject([{ read: true }]),
  );
});

it('opens the session of a class reminder', async () => {
  const { server } = await openNotifications([SESSION_NOTIFICATION]);
  await act(() => server.setDocument('sessions', buildUpcomingSession()));
  await pressButton(/^Unread. Brake systems/);
  expect(await screen.findByText('Nomsa Zulu')).toBeOnTheScreen();
});

it.each([
  ['sessions', learner],
  ['evidence', learner],
  ['moduleResults', learner],
  ['statements', learner],
  ['logEntries', learner],
  ['learnerDocuments', admin],
])('says that a deleted item of %s is gone', async (refCollection, user) => {
  await openNotifications([{ refCollection, userId: user.id }], user);
  await pressButton(/^Unread/);
  expect(await screen.findByText(/is no longer available|is gone/)).toBeOnTheScreen();
});

it("says that an item of the user's earlier role is unavailable", async () => {
  await openNotifications([{ refCollection: 'moduleResults', userId: mentor.id }], mentor);
  await pressButton(/^Unread/);
  expect(await screen.findByText('This item is no longer available.')).toBeOnTheScreen();
});

it('opens the Sign-off tab from the sign-off request of a mentor', async () => {
  const server = await createTestServer();
  await submitTestEntry(server);
  await renderApp({ user: mentor, server });
  await pressButton(/^Notifications/);
  await pressButton(/^Unread. Thandi Mokoena/);
  expect(await screen.findByRole('tab', { name: 'Sign-off' })).toBeSelected();
});
