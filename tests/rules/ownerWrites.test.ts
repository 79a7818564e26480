import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { NOTIFICATION_KINDS } from '@/domain/notifications/types';
import { ROLES } from '@/domain/people/types';
import {
  buildUser,
  connectAs,
  PROVIDER_ID,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';

setUpRulesEnvironment();

async function storeUser(role, overrides = {}) {
  const user = buildUser(randomUUID(), role, overrides);
  await storeDocuments([['users', user]]);
  return user;
}

function setDocumentAs(user, collection, document, documentId = document.id) {
  return connectAs(user).collection(collection).doc(documentId).set(document);
}

describe('lessonProgress', () => {
  let learner, enrolment, lesson;

  beforeEach(async () => {
    learner = await storeUser('learner', { programmeIds: ['diesel'] });
    const sharedFields = { providerId: PROVIDER_ID, programmeId: 'diesel' };
    enrolment = { ...sharedFields, id: randomUUID(), learnerId: learner.id };
    lesson = { ...sharedFields, id: randomUUID(), status: 'published', moduleStatus: 'published' };
    await storeDocuments([
      ['enrolments', enrolment],
      ['lessons', lesson],
    ]);
  });

  function buildProgress(overrides = {}) {
    return {
      id: `${enrolment.id}_${lesson.id}`,
      providerId: PROVIDER_ID,
      enrolmentId: enrolment.id,
      learnerId: learner.id,
      lessonId: lesson.id,
      completedAt: '2027-01-08T07:00:00.000Z',
      ...overrides,
    };
  }

  function completeLesson(overrides = {}) {
    return setDocumentAs(learner, 'lessonProgress', buildProgress(overrides));
  }

  it('accepts a published lesson of the learner’s own enrolment', async () => {
    await assertSucceeds(completeLesson());
  });

  it('accepts an identical write after the lesson was unpublished', async () => {
    await completeLesson();
    await storeDocuments([['lessons', { ...lesson, status: 'draft' }]]);
    await assertSucceeds(completeLesson());
  });

  it('accepts the same lesson with the completedAt of a second phone', async () => {
    await completeLesson();
    await assertSucceeds(completeLesson({ completedAt: '2027-01-09T07:00:00.000Z' }));
  });

  it.each([
    ['an extra field', { score: 100 }],
    ['another providerId', { providerId: 'other-provider' }],
    ['another learnerId', { learnerId: 'other-learner' }],
    ['an id that is not enrolmentId_lessonId', { id: 'arbitrary-id' }],
    ['a numeric completedAt', { completedAt: 1799391600000 }],
    ['text after completedAt', { completedAt: `2027-01-08T07:00:00.000Z${'x'.repeat(1000)}` }],
  ])('denies %s', async (_, overrides) => {
    await assertFails(completeLesson(overrides));
  });

  it('denies an update that adds a field', async () => {
    await completeLesson();
    await assertFails(completeLesson({ score: 100 }));
  });

  it('denies a missing field', async () => {
    const progress = buildProgress();
    delete progress.completedAt;
    await assertFails(setDocumentAs(learner, 'lessonProgress', progress));
  });

  it('denies a document id that differs from the id field', async () => {
    await assertFails(setDocumentAs(learner, 'lessonProgress', buildProgress(), 'arbitrary-id'));
  });

  it.each([
    ['a draft lesson', { status: 'draft' }],
    ['a lesson of a draft module', { moduleStatus: 'draft' }],
    ['a lesson of another programme', { programmeId: 'welding' }],
  ])('denies %s', async (_, lessonFields) => {
    await storeDocuments([['lessons', { ...lesson, ...lessonFields }]]);
    await assertFails(completeLesson());
  });

  it('denies a lesson that does not exist', async () => {
    await assertFails(completeLesson({ id: `${enrolment.id}_missing`, lessonId: 'missing' }));
  });

  it('denies the enrolment of another learner', async () => {
    await storeDocuments([['enrolments', { ...enrolment, learnerId: 'other-learner' }]]);
    await assertFails(completeLesson());
  });

  it('denies a deactivated learner', async () => {
    await storeDocuments([['users', { ...learner, active: false }]]);
    await assertFails(completeLesson());
  });

  it.each(ROLES)('denies another user with role %s', async (role) => {
    await assertFails(setDocumentAs(await storeUser(role), 'lessonProgress', buildProgress()));
  });
});

describe('userSettings', () => {
  function buildSettings(user, overrides = {}) {
    return { id: user.id, providerId: PROVIDER_ID, mutedNotificationKinds: [], ...overrides };
  }

  it.each(ROLES)('accepts the own settings of a user with role %s', async (role) => {
    const user = await storeUser(role);
    await assertSucceeds(setDocumentAs(user, 'userSettings', buildSettings(user)));
  });

  it('accepts an update that mutes every notification kind', async () => {
    const user = await storeUser('learner');
    await storeDocuments([['userSettings', buildSettings(user)]]);
    const settings = buildSettings(user, { mutedNotificationKinds: NOTIFICATION_KINDS });
    await assertSucceeds(setDocumentAs(user, 'userSettings', settings));
  });

  it.each([
    ['an extra field', { role: 'admin' }],
    ['another id', { id: 'other-user' }],
    ['another providerId', { providerId: 'other-provider' }],
    ['an unknown kind', { mutedNotificationKinds: ['unknown'] }],
    ['kinds that are not a list', { mutedNotificationKinds: 'class_reminder' }],
    ['an oversized list', { mutedNotificationKinds: Array(100).fill('class_reminder') }],
  ])('denies %s', async (_, overrides) => {
    const user = await storeUser('learner');
    await assertFails(setDocumentAs(user, 'userSettings', buildSettings(user, overrides), user.id));
  });

  it.each(ROLES)('denies another user with role %s', async (role) => {
    const settings = buildSettings(await storeUser('learner'));
    await assertFails(setDocumentAs(await storeUser(role), 'userSettings', settings));
  });

  it('denies staff without the code', async () => {
    const user = await storeUser('mentor');
    const client = connectAs(user, { mfaVerified: undefined });
    await assertFails(client.doc(`userSettings/${user.id}`).set(buildSettings(user)));
  });
});

describe('notifications', () => {
  async function storeNotification(user, overrides = {}) {
    const fields = { providerId: PROVIDER_ID, userId: user.id, title: 'Brakes', read: false };
    const notification = { id: randomUUID(), ...fields, ...overrides };
    await storeDocuments([['notifications', notification]]);
    return notification;
  }

  function updateNotificationAs(user, notification, fields) {
    return connectAs(user).doc(`notifications/${notification.id}`).update(fields);
  }

  it.each(ROLES)('lets a recipient with role %s set read', async (role) => {
    const user = await storeUser(role);
    await assertSucceeds(updateNotificationAs(user, await storeNotification(user), { read: true }));
  });

  it('accepts a repeated identical write', async () => {
    const user = await storeUser('learner');
    const notification = await storeNotification(user, { read: true });
    await assertSucceeds(updateNotificationAs(user, notification, { read: true }));
  });

  it.each([
    ['a read that is not a boolean', { read: 'yes' }],
    ['a change to another field', { read: true, title: 'Changed' }],
    ['a new field', { read: true, note: 'Added' }],
  ])('denies %s', async (_, fields) => {
    const user = await storeUser('learner');
    await assertFails(updateNotificationAs(user, await storeNotification(user), fields));
  });

  it.each(ROLES)('denies another user with role %s', async (role) => {
    const notification = await storeNotification(await storeUser('learner'));
    await assertFails(updateNotificationAs(await storeUser(role), notification, { read: true }));
  });

  it('denies a deactivated recipient', async () => {
    const user = await storeUser('learner', { active: false });
    await assertFails(updateNotificationAs(user, await storeNotification(user), { read: true }));
  });
});
