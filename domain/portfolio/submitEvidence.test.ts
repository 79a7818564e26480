import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { uploadTestFile } from '@/tests/support/builders/media';
import {
  acceptEvidence,
  returnEvidence,
  submitEvidence,
  uploadPhotos,
} from '@/tests/support/builders/portfolio';
import { createTestServer } from '@/tests/support/testServer';
import { buildEvidenceQueueQuery, buildEvidenceVersionsQuery } from './queries';

const { thandi, riaan } = sampleLearners;
const enrolmentId = getSampleEnrolmentId(thandi);
const moduleId = sampleModules.brakeSystems.id;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function listQueue() {
  return server.database.listDocuments(buildEvidenceQueueQuery());
}

function expectRefusal(overrides, code, learner = thandi) {
  return expect(submitEvidence(server, overrides, learner)).rejects.toMatchObject({ code });
}

describe('submitEvidence', () => {
  it('puts evidence with 10 confirmed photos in the queue', async () => {
    const { media } = await submitEvidence(server, { media: await uploadPhotos(server, 10) });
    expect(await listQueue()).toMatchObject([
      {
        status: 'submitted',
        version: 1,
        ownWorkDeclared: true,
        mediaKeys: media.map(({ key }) => key),
      },
    ]);
  });

  it('keeps evidence with 9 of 10 files confirmed out of the queue', async () => {
    const incompletePhoto = await uploadTestFile(server, thandi, {
      name: 'photo.jpg',
      isComplete: false,
    });
    const media = [...(await uploadPhotos(server, 9)), incompletePhoto];
    await expectRefusal({ media }, 'media.upload_incomplete');
    expect(await listQueue()).toEqual([]);
  });

  it('refuses an 11th photo', async () => {
    await expectRefusal({ media: await uploadPhotos(server, 11) }, 'media.too_many_files');
  });

  it('refuses photos together with a video', async () => {
    const video = await uploadTestFile(server, thandi, { name: 'clip.mp4' });
    await expectRefusal(
      { media: [...(await uploadPhotos(server, 1)), video] },
      'media.video_not_alone',
    );
  });

  it('refuses the upload of another learner', async () => {
    await expectRefusal(
      { media: await uploadPhotos(server, 1, riaan) },
      'common.permission_denied',
    );
  });

  it.each([
    ['no files', { media: [] }],
    ['no declaration', { ownWorkDeclared: false }],
    ['a blank title', { title: ' ' }],
  ])('refuses evidence with %s', async (_, overrides) => {
    await expectRefusal(overrides, 'common.invalid_input');
  });

  it.each([
    ['a draft module', { status: 'draft' }],
    ['a module of another programme', { programmeId: 'welder' }],
  ])('refuses %s', async (_, moduleFields) => {
    await server.updateDocument('modules', moduleId, moduleFields);
    await expectRefusal({}, 'portfolio.module_unavailable');
  });

  it('refuses the enrolment of another learner', async () => {
    await expectRefusal({ enrolmentId }, 'common.permission_denied', riaan);
  });

  it('refuses the id of existing evidence', async () => {
    const { id } = await submitEvidence(server);
    await expectRefusal({ id }, 'portfolio.already_submitted', riaan);
  });
});

describe('resubmission', () => {
  let firstVersion;
  let itemId;

  beforeEach(async () => {
    firstVersion = await submitEvidence(server);
    itemId = firstVersion.itemId;
  });

  function listVersions() {
    return server.database.listDocuments(
      buildEvidenceVersionsQuery({ itemId, learnerId: thandi.id }),
    );
  }

  it('adds a version and keeps the returned one with its files and comment', async () => {
    await returnEvidence(server, firstVersion, 'Too dark.');
    await submitEvidence(server, { itemId });
    expect(await listVersions()).toMatchObject([
      { version: 2, isLatestVersion: true, status: 'submitted', comment: null },
      {
        version: 1,
        isLatestVersion: false,
        comment: 'Too dark.',
        mediaKeys: [firstVersion.media[0].key],
      },
    ]);
  });

  it('keeps a photo of the returned version without a new upload', async () => {
    await returnEvidence(server, firstVersion);
    const media = [...firstVersion.media, ...(await uploadPhotos(server, 1))];
    await submitEvidence(server, { itemId, media });
    expect((await listVersions())[0].mediaKeys).toEqual(media.map(({ key }) => key));
  });

  it('keeps one entry for the item in the progress summary', async () => {
    await returnEvidence(server, firstVersion);
    await submitEvidence(server, { itemId });
    const { evidenceByItemId } = await server.getDocument('progressSummaries', enrolmentId);
    expect(evidenceByItemId).toEqual({
      [itemId]: { moduleId, task: 'Replace brake pads', status: 'submitted' },
    });
  });

  it('notifies the assessor who returned the item', async () => {
    await returnEvidence(server, firstVersion);
    await submitEvidence(server, { itemId });
    expect(await server.listDocuments('notifications')).toContainEqual(
      expect.objectContaining({
        userId: sampleUserByRole.assessor.id,
        messageKey: 'portfolio.resubmitted',
      }),
    );
  });

  it('refuses an item that awaits assessment', async () => {
    await expectRefusal({ itemId }, 'portfolio.not_returned');
  });

  it('refuses a competent item', async () => {
    await acceptEvidence(server, firstVersion);
    await expectRefusal({ itemId }, 'portfolio.not_returned');
  });

  it('refuses the returned item of another learner', async () => {
    await returnEvidence(server, firstVersion);
    await expectRefusal({ itemId }, 'portfolio.not_returned', riaan);
  });
});
