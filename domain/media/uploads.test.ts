import { sampleUserByRole } from '@/demo/sampleData/users';
import { createTestMediaServices, uploadTestFile } from '@/tests/support/builders/media';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { deleteExpiredUploads } from './deleteExpiredUploads';
import { CHUNK_BYTES, MAX_UNATTACHED_UPLOAD_COUNT } from './limits';

const { learner } = sampleUserByRole;
const DAY_MS = 24 * 60 * 60 * 1000;
let server, store;

beforeEach(async () => {
  server = await createTestServer();
  store = createTestMediaServices(server, learner).mediaStore;
});

function getTimeAfterDays(dayCount) {
  return new Date(NOW.getTime() + dayCount * DAY_MS);
}

it.each(['mentor', 'assessor'])('refuses an upload by the %s', async (role) => {
  await expect(uploadTestFile(server, sampleUserByRole[role])).rejects.toMatchObject({
    code: 'common.permission_denied',
  });
});

it('limits the unattached uploads of one user', async () => {
  for (let index = 0; index < MAX_UNATTACHED_UPLOAD_COUNT; index++) {
    await store.createUpload('photo.jpg', 1);
  }
  await expect(store.createUpload('photo.jpg', 1)).rejects.toMatchObject({
    code: 'media.too_many_uploads',
  });
});

it('refuses an expired upload that is not deleted yet', async () => {
  const { key } = await uploadTestFile(server, learner);
  server.now = getTimeAfterDays(7);
  await expect(store.complete(key)).rejects.toMatchObject({ code: 'media.upload_expired' });
});

describe('deleteExpiredUploads', () => {
  it('deletes an upload with all of its chunks after 7 days', async () => {
    await uploadTestFile(server, learner, { sizeBytes: 17 * CHUNK_BYTES + 1, isComplete: false });
    await deleteExpiredUploads(server.database, getTimeAfterDays(7));
    expect(await server.listDocuments('mediaUploads')).toHaveLength(0);
    expect(await server.listDocuments('mediaChunks')).toHaveLength(0);
  });

  it('counts the 7 days from the last chunk', async () => {
    const id = await store.createUpload('clip.mp4', 2 * CHUNK_BYTES);
    server.now = getTimeAfterDays(6);
    await store.putChunk(id, 0, new Uint8Array(CHUNK_BYTES));
    await deleteExpiredUploads(server.database, getTimeAfterDays(12));
    expect(await server.listDocuments('mediaUploads')).toHaveLength(1);
  });
});
