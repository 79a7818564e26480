import { readFileSync } from 'node:fs';
import { createFileBytes } from '@/dev/fakes/createFileBytes';
import { getFunctionsBaseUrl } from '@/dev/ports';
import { updateDocument } from '@/domain/database/writes';
import { deleteExpiredUploads } from '@/domain/media/deleteExpiredUploads';
import { CHUNK_BYTES, MAX_RANGE_BYTES } from '@/domain/media/limits';
import { database } from '@/functions/src/common/database';
import { createSignedUrl } from '@/functions/src/media/signedUrls';
import { describeMediaStoreContract } from '@/tests/support/mediaStoreContract';
import { getIdToken, getPasswordIdToken } from './support/idTokens';
import { createMediaServices, uploadFile } from './support/mediaServices';
import { createTestProvider } from './support/testProvider';

async function signInAs(role, existingProvider = undefined) {
  const provider = existingProvider ?? (await createTestProvider());
  const user = await provider.addUser(role);
  const idToken = await getIdToken(user);
  return { provider, user, idToken, ...createMediaServices(idToken) };
}

describeMediaStoreContract(async () => {
  const owner = await signInAs('learner');
  return [owner, await signInAs('learner', owner.provider)];
});

describe('file type detection', () => {
  let author;
  beforeAll(async () => {
    author = await signInAs('facilitator');
  });

  it.each([
    ['HTML', createFileBytes('page.html')],
    ['SVG', Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"></svg>')],
    ['a truncated archive', Buffer.from('PK\x03\x04\x14\x00')],
    ['one byte', Buffer.from('x')],
  ])('refuses %s under the name of a photo', async (_, bytes) => {
    await expect(uploadFile(author, 'photo.jpg', bytes)).rejects.toMatchObject({
      code: 'media.unsupported_type',
    });
  });

  it('gives a misnamed file the extension of its content', async () => {
    const file = await uploadFile(author, 'page.html', createFileBytes('scan.pdf'));
    expect(file).toMatchObject({ name: 'page.html.pdf', contentType: 'application/pdf' });
  });

  it('recognises a video', async () => {
    expect(await uploadFile(author, 'clip.mp4')).toMatchObject({ contentType: 'video/mp4' });
  });

  it('recognises an office document', async () => {
    const bytes = readFileSync('functions/src/import/fixtures/learners.xlsx');
    const { contentType } = await uploadFile(author, 'Torque table.xlsx', bytes);
    expect(contentType).toMatch(/spreadsheetml\.sheet$/);
  });
});

describe('access to evidence', () => {
  let owner, key;
  beforeAll(async () => {
    owner = await signInAs('learner');
    ({ key } = await uploadFile(owner));
    await database.commitWrites([
      updateDocument('mediaUploads', key, {
        purpose: 'evidence',
        recordId: 'item',
        expiresAt: null,
      }),
    ]);
  });

  it.each(['assessor', 'admin'])('is granted to the %s', async (role) => {
    const { mediaStore } = await signInAs(role, owner.provider);
    expect((await fetch(await mediaStore.getUrl(key))).status).toBe(200);
  });

  it.each(['facilitator', 'mentor'])('is denied to the %s', async (role) => {
    const { mediaStore } = await signInAs(role, owner.provider);
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });

  it('is denied to the admin of another provider', async () => {
    const { mediaStore } = await signInAs('admin');
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'common.not_found' });
  });

  it('is denied to an assessor before the sign-in code', async () => {
    const idToken = await getPasswordIdToken(await owner.provider.addUser('assessor'));
    await expect(createMediaServices(idToken).mediaStore.getUrl(key)).rejects.toMatchObject({
      code: 'common.unauthenticated',
    });
  });

  it('is denied to a deactivated assessor', async () => {
    const { user, mediaStore } = await signInAs('assessor', owner.provider);
    await database.commitWrites([updateDocument('users', user.id, { active: false })]);
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'common.account_disabled' });
  });

  it('is denied without an ID token', async () => {
    expect((await fetch(`${getFunctionsBaseUrl()}/media/url?key=${key}`)).status).toBe(401);
  });
});

describe('a signed URL', () => {
  let owner, key, url;
  beforeAll(async () => {
    owner = await signInAs('learner');
    ({ key } = await uploadFile(
      owner,
      'clip.mp4',
      createFileBytes('clip.mp4', MAX_RANGE_BYTES + 1),
    ));
    url = await owner.mediaStore.getUrl(key);
  });

  it('serves a download that a browser neither renders nor caches', async () => {
    const { headers } = await fetch(url, { headers: { Range: 'bytes=0-9' } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'content-type': 'application/octet-stream',
      'x-content-type-options': 'nosniff',
    });
  });

  it('cuts a response to MAX_RANGE_BYTES', async () => {
    const response = await fetch(url, { headers: { Range: 'bytes=0-' } });
    expect(response.headers.get('Content-Range')).toBe('bytes 0-4194303/4194305');
    expect((await response.arrayBuffer()).byteLength).toBe(MAX_RANGE_BYTES);
  });

  it.each(['bytes=9999999-', 'bytes=9-1', 'all'])('refuses the range %s', async (range) => {
    expect((await fetch(url, { headers: { Range: range } })).status).toBe(416);
  });

  it.each(['key', 'expiresAt', 'signature'])('is refused with a changed %s', async (name) => {
    const changedUrl = new URL(url);
    changedUrl.searchParams.set(name, `${changedUrl.searchParams.get(name)}0`);
    expect((await fetch(changedUrl)).status).toBe(403);
  });

  it('expires after 10 minutes', async () => {
    const expiredUrl = createSignedUrl(key, new Date(Date.now() - 10 * 60 * 1000));
    await expect(owner.mediaDownloader.downloadRange(expiredUrl, 0, 1)).rejects.toMatchObject({
      code: 'media.url_expired',
    });
  });
});

describe('an invalid request', () => {
  let owner, key;
  beforeAll(async () => {
    owner = await signInAs('learner');
    key = await owner.mediaStore.createUpload('clip.mp4', 10 * CHUNK_BYTES);
  });

  const createJson = (fields) => JSON.stringify({ name: 'a.pdf', sizeBytes: 1, ...fields });

  it.each([
    [
      'a chunk one byte too long',
      'PUT /chunk?key=KEY&offset=0',
      new Uint8Array(CHUNK_BYTES + 1),
      400,
    ],
    ['a chunk of 8 MB', 'PUT /chunk?key=KEY&offset=0', new Uint8Array(16 * CHUNK_BYTES), 400],
    ['a chunk without an offset', 'PUT /chunk?key=KEY', new Uint8Array(CHUNK_BYTES), 400],
    ['a key with a slash', 'PUT /chunk?key=a/b&offset=0', new Uint8Array(1), 400],
    ['a repeated key', 'POST /complete?key=KEY&key=KEY', undefined, 400],
    ['a missing body', 'POST /uploads', undefined, 400],
    ['malformed JSON', 'POST /uploads', '{"name":', 400],
    ['a size as text', 'POST /uploads', createJson({ sizeBytes: '1' }), 400],
    ['a negative size', 'POST /uploads', createJson({ sizeBytes: -1 }), 400],
    ['a blank name', 'POST /uploads', createJson({ name: ' ' }), 400],
    ['a name of 256 characters', 'POST /uploads', createJson({ name: 'a'.repeat(256) }), 400],
    ['an unsigned download', 'GET /content?key=KEY', undefined, 400],
    ['an unknown route', 'DELETE /uploads?key=KEY', undefined, 404],
  ])('with %s is refused and changes nothing', async (_, route, body, expectedStatus) => {
    const uploadsBefore = await owner.provider.listDocuments('mediaUploads');
    const [method, path] = route.replaceAll('KEY', key).split(' ');
    const headers = {
      Authorization: `Bearer ${owner.idToken}`,
      'Content-Type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
    };
    const response = await fetch(`${getFunctionsBaseUrl()}/media${path}`, {
      method,
      headers,
      body,
    });
    expect(response.status).toBe(expectedStatus);
    expect(await owner.provider.listDocuments('mediaUploads')).toEqual(uploadsBefore);
    expect(await owner.provider.listDocuments('mediaChunks')).toEqual([]);
  });
});

it('deletes an expired upload from Firestore and keeps an attached one', async () => {
  const owner = await signInAs('learner');
  const [expired, attached] = [await uploadFile(owner), await uploadFile(owner)];
  await database.commitWrites([
    updateDocument('mediaUploads', expired.key, { expiresAt: new Date(0).toISOString() }),
    updateDocument('mediaUploads', attached.key, { expiresAt: null }),
  ]);
  await deleteExpiredUploads(database, new Date());
  expect(await owner.provider.listDocuments('mediaUploads')).toMatchObject([{ id: attached.key }]);
  expect(await owner.provider.listDocuments('mediaChunks')).toHaveLength(1);
});
