import * as fc from 'fast-check';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import {
  addVerifiedDocument,
  createServerWithDocumentTypes,
  uploadTestDocument,
} from '@/tests/support/builders/documents';
import { buildDocumentQueueQuery } from './queries';

const { admin, learner } = sampleUserByRole;
const ENROLMENT_ID = getSampleEnrolmentId(learner);
const EXPIRY_DATE = '2027-12-01';
let server;

beforeEach(async () => {
  server = await createServerWithDocumentTypes();
});

function verifyDocument(documentId, expiresOn = EXPIRY_DATE, actor = admin) {
  return server.runCommand(actor, 'verifyDocument', { documentId, expiresOn });
}

function rejectDocument(documentId, note = 'The photo is blurred.') {
  return server.runCommand(admin, 'rejectDocument', { documentId, note });
}

function listQueuedDocuments() {
  return server.database.listDocuments(buildDocumentQueueQuery());
}

async function listNotifications(user) {
  return (await server.listDocuments('notifications')).filter(({ userId }) => userId === user.id);
}

describe('uploadDocument', () => {
  it('adds the document to the queue', async () => {
    const id = await uploadTestDocument(server);
    expect(await listQueuedDocuments()).toMatchObject([
      { id, learnerName: learner.fullName, typeName: 'Medical certificate' },
    ]);
  });

  it('removes a replaced upload from the queue', async () => {
    await uploadTestDocument(server);
    const id = await uploadTestDocument(server);
    expect(await listQueuedDocuments()).toMatchObject([{ id }]);
  });

  it('gives an admin one notification for the uploads of one learner', async () => {
    await uploadTestDocument(server);
    const refId = await uploadTestDocument(server, { typeId: 'agreement' });
    expect(await listNotifications(admin)).toMatchObject([{ kind: 'document_alert', refId }]);
  });

  it('keeps the verified copy while its renewal awaits review', async () => {
    const verifiedId = await addVerifiedDocument(server, EXPIRY_DATE);
    await uploadTestDocument(server);
    expect((await server.getDocument('learnerDocuments', verifiedId)).superseded).toBe(false);
  });

  it.each([
    [
      'the enrolment of another learner',
      { learner: sampleLearners.riaan, enrolmentId: ENROLMENT_ID },
      'common.permission_denied',
    ],
    ['a deleted type', { typeId: 'deleted' }, 'documents.type_unavailable'],
    ['no file', { media: [] }, 'common.invalid_input'],
    ['a video', { fileName: 'clip.mp4' }, 'media.unsupported_type'],
  ])('refuses %s', async (_, overrides, code) => {
    await expect(uploadTestDocument(server, overrides)).rejects.toMatchObject({ code });
  });

  it('refuses an archived type', async () => {
    await server.runCommand(admin, 'setDocumentTypeArchived', {
      typeId: 'medical',
      archived: true,
    });
    await expect(uploadTestDocument(server)).rejects.toMatchObject({
      code: 'documents.type_unavailable',
    });
  });

  it('never overwrites a stored document', async () => {
    const id = await uploadTestDocument(server, { learner: sampleLearners.riaan });
    await expect(uploadTestDocument(server, { id })).rejects.toMatchObject({
      code: 'common.conflict',
    });
  });
});

describe('verifyDocument', () => {
  it('records the reviewer and an expiry date of today', async () => {
    const documentId = await addVerifiedDocument(server, '2027-01-08');
    expect(await server.getDocument('learnerDocuments', documentId)).toMatchObject({
      status: 'verified',
      expiresOn: '2027-01-08',
      reviewerId: admin.id,
    });
  });

  it('needs no expiry date for a type without validityMonths', async () => {
    await addVerifiedDocument(server, null, { typeId: 'agreement' });
    expect(await listQueuedDocuments()).toEqual([]);
  });

  it.each([
    [null, 'documents.expiry_required'],
    ['2027-01-07', 'documents.expiry_in_past'],
  ])('refuses expiresOn %s for a type with validityMonths', async (expiresOn, code) => {
    await expect(addVerifiedDocument(server, expiresOn)).rejects.toMatchObject({ code });
  });

  it.each(['learner', 'facilitator', 'assessor', 'mentor'])(
    'is refused to the %s',
    async (role) => {
      const request = verifyDocument(
        await uploadTestDocument(server),
        EXPIRY_DATE,
        sampleUserByRole[role],
      );
      await expect(request).rejects.toMatchObject({ code: 'common.permission_denied' });
    },
  );

  it('refuses a second decision and names the first reviewer', async () => {
    const documentId = await uploadTestDocument(server);
    await rejectDocument(documentId);
    await expect(verifyDocument(documentId)).rejects.toMatchObject({
      code: 'documents.already_reviewed',
      params: { reviewerName: admin.fullName },
    });
  });

  it('refuses an upload that the learner has replaced', async () => {
    const documentId = await uploadTestDocument(server);
    await uploadTestDocument(server);
    await expect(verifyDocument(documentId)).rejects.toMatchObject({ code: 'documents.replaced' });
  });
});

describe('rejectDocument', () => {
  it('notifies the learner', async () => {
    const refId = await uploadTestDocument(server);
    await rejectDocument(refId);
    expect(await listNotifications(learner)).toMatchObject([
      { kind: 'document_alert', refId, title: 'Medical certificate' },
    ]);
  });

  it('refuses a blank note', async () => {
    await expect(rejectDocument(await uploadTestDocument(server), ' ')).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });
});

it('keeps the summary and superseded equal to a recomputation from the documents', async () => {
  const decisions = fc.array(fc.constantFrom(verifyDocument, rejectDocument, null), {
    minLength: 1,
  });
  const property = fc.asyncProperty(decisions, async (reviews) => {
    server = await createServerWithDocumentTypes();
    for (const reviewDocument of reviews) {
      server.now = new Date(server.now.getTime() + 1);
      const documentId = await uploadTestDocument(server);
      await reviewDocument?.(documentId);
    }

    const documents = await server.database.listDocuments({
      collection: 'learnerDocuments',
      filters: [],
      orderBy: [['uploadedAt', 'desc']],
    });
    const [latest] = documents;
    const verified = documents.find(({ status }) => status === 'verified');
    const { documentsByTypeId } = await server.getDocument('progressSummaries', ENROLMENT_ID);
    expect(documentsByTypeId.medical).toEqual({
      latestDocumentId: latest.id,
      latestStatus: latest.status,
      verifiedCopy: verified ? { documentId: verified.id, expiresOn: verified.expiresOn } : null,
    });
    expect(documents.filter(({ superseded }) => !superseded)).toEqual([
      ...new Set([latest, verified ?? latest]),
    ]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
