import { randomUUID } from 'node:crypto';
import { setDocument, updateDocument } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import { database } from '@/functions/src/common/database';
import { handleNotificationUpdate } from '@/functions/src/ownerWrites/triggers';
import { muteErrorLog } from '@/tests/support/muteErrorLog';
import { createTestProvider } from './support/testProvider';
import { waitForAuditEvents } from './support/waitUntil';

let provider, learner, enrolment;

beforeAll(muteErrorLog);

beforeEach(async () => {
  provider = await createTestProvider();
  ({ learner, enrolment } = await provider.enrolLearner());
});

function buildNotification(createdAt = new Date()) {
  const fields = { id: learner.id, providerId: provider.id, userId: learner.id, title: 'Brakes' };
  return createNotificationWrite(fields, createdAt).data;
}

/** An event for a direct call of the handler, which shows when the handler has finished. */
function buildUpdateEvent(before, after) {
  const data = { before: { data: () => before }, after: { data: () => after } };
  return { id: randomUUID(), time: new Date().toISOString(), data };
}

describe('owner write triggers', () => {
  it('audits a completed lesson and adds it to the summary', async () => {
    await database.commitWrites([
      setDocument('lessonProgress', {
        id: `${enrolment.id}_brakes`,
        providerId: provider.id,
        enrolmentId: enrolment.id,
        learnerId: learner.id,
        lessonId: 'brakes',
        completedAt: new Date().toISOString(),
      }),
    ]);
    expect(await waitForAuditEvents(provider, 1)).toMatchObject([
      { action: 'learning.lesson_completed', actorId: learner.id },
    ]);
    expect(await provider.listDocuments('progressSummaries')).toMatchObject([
      { completedLessonIds: ['brakes'] },
    ]);
  });

  it('audits a change of settings', async () => {
    const settings = { id: learner.id, providerId: provider.id, mutedNotificationKinds: [] };
    await database.commitWrites([setDocument('userSettings', settings)]);
    expect(await waitForAuditEvents(provider, 1)).toMatchObject([{ action: 'settings.changed' }]);
  });

  it('audits a notification that is marked read', async () => {
    const notification = buildNotification();
    await database.commitWrites([setDocument('notifications', notification)]);
    await database.commitWrites([updateDocument('notifications', notification.id, { read: true })]);
    expect(await waitForAuditEvents(provider, 1)).toMatchObject([
      { action: 'notifications.marked_read', payload: { label: 'Brakes' } },
    ]);
  });

  it('ignores the server’s replacement of a notification that was read', async () => {
    const readNotification = { ...buildNotification(new Date(0)), read: true };
    await handleNotificationUpdate.run(buildUpdateEvent(readNotification, buildNotification()));
    expect(await provider.listDocuments('commandReceipts')).toEqual([]);
  });

  it('audits an event that is delivered twice once', async () => {
    const notification = buildNotification();
    const event = buildUpdateEvent(notification, { ...notification, read: true });
    await handleNotificationUpdate.run(event);
    await waitForAuditEvents(provider, 1);
    await handleNotificationUpdate.run(event);
    expect(await provider.listDocuments('pendingAuditEvents')).toEqual([]);
    expect(await provider.listDocuments('auditHeads')).toMatchObject([{ sequenceNumber: 1 }]);
  });

  it('does not request a retry when the owner has no user document', async () => {
    const notification = { ...buildNotification(), userId: 'missing-user' };
    const event = buildUpdateEvent(notification, { ...notification, read: true });
    await expect(handleNotificationUpdate.run(event)).resolves.toBeUndefined();
  });
});
