import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { handleOwnerWrite } from './handleOwnerWrite';

const { learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
const DOCUMENT_BY_COLLECTION = {
  lessonProgress: {
    id: 'progress1',
    enrolmentId,
    learnerId: learner.id,
    lessonId: 'lesson1',
    completedAt: NOW.toISOString(),
  },
  notifications: { id: 'notification1', userId: learner.id, title: 'Brake systems', read: true },
  userSettings: { id: learner.id, mutedNotificationKinds: [] },
};
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function deliverEvent(eventId, collection) {
  return handleOwnerWrite(
    server.database,
    eventId,
    { collection, document: DOCUMENT_BY_COLLECTION[collection] },
    NOW,
  );
}

describe('handleOwnerWrite', () => {
  it.each(Object.keys(DOCUMENT_BY_COLLECTION))('audits a write to %s', async (collection) => {
    await deliverEvent('event1', collection);
    expect(await server.listDocuments('pendingAuditEvents')).toMatchObject([
      { actorId: learner.id, entity: collection },
    ]);
  });

  it('writes nothing when an event is delivered again', async () => {
    await deliverEvent('event1', 'lessonProgress');
    const onCommit = jest.fn();
    server.database.onCommit(onCommit);
    await deliverEvent('event1', 'lessonProgress');
    expect(onCommit).toHaveBeenCalledWith([]);
  });

  it('lists a lesson once when two phones complete it', async () => {
    await deliverEvent('event1', 'lessonProgress');
    await deliverEvent('event2', 'lessonProgress');
    expect((await server.getDocument('progressSummaries', enrolmentId)).completedLessonIds).toEqual(
      ['lesson1'],
    );
  });
});
