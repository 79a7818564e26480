import { sampleLearners } from '@/demo/sampleData/users';
import { uploadTestFile } from '@/tests/support/builders/media';
import { createTestServer, testRandom } from '@/tests/support/testServer';
import { attachUploads, createDetachWrites } from './attachUploads';

const { thandi, riaan } = sampleLearners;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function uploadFiles(...names) {
  return Promise.all(names.map((name) => uploadTestFile(server, thandi, { name })));
}

async function attachFiles(references, { actor = thandi, ...request } = {}) {
  const { files, writes } = await attachUploads(
    { purpose: 'evidence', recordId: 'record', references, ...request },
    { actor, now: server.now, random: testRandom, reader: server.database },
  );
  await server.database.commitWrites(writes);
  return files;
}

it('returns the files in the order of the references', async () => {
  const [first, second] = await uploadFiles('first.jpg', 'second.jpg');
  expect(await attachFiles([second, first])).toMatchObject([
    { name: 'second.jpg' },
    { name: 'first.jpg' },
  ]);
});

it('keeps a file and its thumbnail from expiring', async () => {
  const [photo, thumbnail] = await uploadFiles('photo.jpg', 'thumbnail.jpg');
  await attachFiles([{ key: photo.key, thumbnailKey: thumbnail.key }]);
  const attachedFields = { purpose: 'evidence', recordId: 'record', expiresAt: null };
  expect(await server.listDocuments('mediaUploads')).toMatchObject([
    attachedFields,
    attachedFields,
  ]);
});

it('accepts 10 photos as evidence', async () => {
  expect(await attachFiles(await uploadFiles(...Array(10).fill('photo.jpg')))).toHaveLength(10);
});

it.each([
  ['an 11th photo', 'evidence', Array(11).fill('photo.jpg'), 'media.too_many_files'],
  ['a photo with a video', 'evidence', ['photo.jpg', 'clip.mp4'], 'media.video_not_alone'],
  ['two videos', 'evidence', ['clip.mp4', 'clip.mp4'], 'media.video_not_alone'],
  ['a PDF', 'evidence', ['scan.pdf'], 'media.unsupported_type'],
  ['a video', 'document', ['clip.mp4'], 'media.unsupported_type'],
  ['an office file', 'document', ['letter.docx'], 'media.unsupported_type'],
  ['two files', 'document', ['photo.jpg', 'scan.pdf'], 'media.too_many_files'],
])('refuses %s for purpose %s', async (_, purpose, names, code) => {
  await expect(attachFiles(await uploadFiles(...names), { purpose })).rejects.toMatchObject({
    code,
  });
});

it('refuses 10 files of which 9 are complete', async () => {
  const references = await uploadFiles(...Array(9).fill('photo.jpg'));
  references.push(await uploadTestFile(server, thandi, { isComplete: false }));
  await expect(attachFiles(references)).rejects.toMatchObject({ code: 'media.upload_incomplete' });
});

it('refuses the upload of another user', async () => {
  await expect(attachFiles([await uploadTestFile(server, riaan)])).rejects.toMatchObject({
    code: 'common.permission_denied',
  });
});

it('refuses the upload of another user as a thumbnail', async () => {
  const [{ key }] = await uploadFiles('photo.jpg');
  const { key: thumbnailKey } = await uploadTestFile(server, riaan);
  await expect(attachFiles([{ key, thumbnailKey }])).rejects.toMatchObject({
    code: 'common.permission_denied',
  });
});

it('refuses a video as a thumbnail', async () => {
  const [photo, video] = await uploadFiles('photo.jpg', 'clip.mp4');
  await expect(attachFiles([{ ...photo, thumbnailKey: video.key }])).rejects.toMatchObject({
    code: 'common.invalid_input',
  });
});

it('refuses a key that occurs twice', async () => {
  const [photo] = await uploadFiles('photo.jpg');
  await expect(attachFiles([photo, photo])).rejects.toMatchObject({ code: 'common.invalid_input' });
});

it('refuses an upload that another record holds', async () => {
  const references = await uploadFiles('photo.jpg');
  await attachFiles(references, { purpose: 'document', recordId: 'other' });
  await expect(attachFiles(references)).rejects.toMatchObject({ code: 'common.invalid_input' });
});

it('keeps a current file that another user uploaded', async () => {
  const references = await uploadFiles('photo.jpg');
  const currentFiles = await attachFiles(references);
  expect(await attachFiles(references, { actor: riaan, currentFiles })).toEqual(currentFiles);
});

it('lets a detached file expire after 7 days', async () => {
  const files = await attachFiles(await uploadFiles('photo.jpg'));
  await server.database.commitWrites(createDetachWrites(files, server.now));
  expect(await server.listDocuments('mediaUploads')).toMatchObject([
    { purpose: null, expiresAt: '2027-01-15T07:00:00.000Z' },
  ]);
});
