import { createHash } from 'node:crypto';
import { createFileBytes } from '@/dev/fakes/createFileBytes';
import { CHUNK_BYTES } from '@/domain/media/limits';
import type { MediaBackendServices } from '@/services/media/MediaStore';
import { sendFile } from './builders/media';

const FILE_BYTES = createFileBytes('scan.pdf', CHUNK_BYTES + 1000);
const FIRST_CHUNK = FILE_BYTES.slice(0, CHUNK_BYTES);
const LAST_CHUNK = FILE_BYTES.slice(CHUNK_BYTES);

export function calculateSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** createLearnerServices resolves to the services of two learners of one provider. */
export function describeMediaStoreContract(
  createLearnerServices: () => Promise<MediaBackendServices[]>,
) {
  describe('MediaStore contract', () => {
    let store, downloader, otherLearnerStore;

    beforeAll(async () => {
      const [owner, otherLearner] = await createLearnerServices();
      ({ mediaStore: store, mediaDownloader: downloader } = owner);
      otherLearnerStore = otherLearner.mediaStore;
    });

    const createUpload = () => store.createUpload('scan.pdf', FILE_BYTES.length);
    const getConfirmedOffset = (id) => store.putChunk(id, 0, new Uint8Array());

    async function uploadFile() {
      const { key } = await store.complete(await sendFile(store, 'scan.pdf', FILE_BYTES));
      return key;
    }

    it('confirms the end of each chunk', async () => {
      const id = await createUpload();
      expect(await store.putChunk(id, 0, FIRST_CHUNK)).toBe(CHUNK_BYTES);
      expect(await store.putChunk(id, CHUNK_BYTES, LAST_CHUNK)).toBe(FILE_BYTES.length);
    });

    it('answers an empty chunk with the confirmed offset', async () => {
      const id = await createUpload();
      await store.putChunk(id, 0, FIRST_CHUNK);
      expect(await getConfirmedOffset(id)).toBe(CHUNK_BYTES);
    });

    it('stores a chunk once when it arrives twice at the same time', async () => {
      const id = await createUpload();
      await Promise.all([store.putChunk(id, 0, FIRST_CHUNK), store.putChunk(id, 0, FIRST_CHUNK)]);
      expect(await getConfirmedOffset(id)).toBe(CHUNK_BYTES);
    });

    it('never replaces a confirmed chunk', async () => {
      const key = await uploadFile();
      await store.putChunk(key, 0, new Uint8Array(CHUNK_BYTES));
      const { bytes } = await downloader.downloadRange(await store.getUrl(key), 0, 100);
      expect([...bytes]).toEqual([...FILE_BYTES.slice(0, 100)]);
    });

    it.each([
      ['leaves a gap', CHUNK_BYTES, LAST_CHUNK],
      ['is too short', 0, LAST_CHUNK],
      ['has a negative offset', -1, FIRST_CHUNK],
      ['has a fractional offset', 0.5, FIRST_CHUNK],
    ])('refuses a chunk that %s', async (_, offset, bytes) => {
      const id = await createUpload();
      await expect(store.putChunk(id, offset, bytes)).rejects.toMatchObject({
        code: 'common.invalid_input',
      });
      expect(await getConfirmedOffset(id)).toBe(0);
    });

    it('refuses more bytes than the declared size', async () => {
      const id = await store.createUpload('scan.pdf', LAST_CHUNK.length - 1);
      await expect(store.putChunk(id, 0, LAST_CHUNK)).rejects.toMatchObject({
        code: 'common.invalid_input',
      });
    });

    it('accepts a size of exactly 50 MB', async () => {
      expect(await getConfirmedOffset(await store.createUpload('clip.mp4', 52_428_800))).toBe(0);
    });

    it('refuses a size over 50 MB and names the limit', async () => {
      await expect(store.createUpload('clip.mp4', 52_428_801)).rejects.toMatchObject({
        code: 'media.file_too_large',
        params: { maxMegabytes: 50 },
      });
    });

    it('refuses an empty file', async () => {
      await expect(store.createUpload('scan.pdf', 0)).rejects.toMatchObject({
        code: 'media.file_empty',
      });
    });

    it('records the name, type, size and SHA-256 on completion', async () => {
      const id = await sendFile(store, 'Muḓau & Renée.pdf', FILE_BYTES);
      expect(await store.complete(id)).toEqual({
        key: id,
        name: 'Muḓau & Renée.pdf',
        contentType: 'application/pdf',
        sizeBytes: FILE_BYTES.length,
        sha256: calculateSha256(FILE_BYTES),
        thumbnailKey: null,
      });
    });

    it('returns the same file when complete is repeated', async () => {
      const id = await sendFile(store, 'photo.jpg');
      expect(await store.complete(id)).toEqual(await store.complete(id));
    });

    it('refuses to complete an upload with a missing chunk', async () => {
      const id = await createUpload();
      await store.putChunk(id, 0, FIRST_CHUNK);
      await expect(store.complete(id)).rejects.toMatchObject({ code: 'media.upload_incomplete' });
    });

    it('refuses to complete or serve a web page', async () => {
      const id = await sendFile(store, 'page.html');
      await expect(store.complete(id)).rejects.toMatchObject({ code: 'media.unsupported_type' });
      await expect(store.getUrl(id)).rejects.toMatchObject({ code: 'media.upload_incomplete' });
    });

    it('reports an unknown upload as expired', async () => {
      await expect(getConfirmedOffset('unknown')).rejects.toMatchObject({
        code: 'media.upload_expired',
      });
    });

    it('serves a range that spans two chunks', async () => {
      const url = await store.getUrl(await uploadFile());
      const { bytes, totalBytes } = await downloader.downloadRange(url, CHUNK_BYTES - 10, 30);
      expect([...bytes]).toEqual([...FILE_BYTES.slice(CHUNK_BYTES - 10, CHUNK_BYTES + 20)]);
      expect(totalBytes).toBe(FILE_BYTES.length);
    });

    it('serves no bytes for a range at the end of the file', async () => {
      const url = await store.getUrl(await uploadFile());
      const { bytes, totalBytes } = await downloader.downloadRange(url, FILE_BYTES.length, 30);
      expect([bytes.length, totalBytes]).toEqual([0, FILE_BYTES.length]);
    });

    it.each([
      ['putChunk', [0, FIRST_CHUNK]],
      ['complete', []],
      ['getUrl', []],
    ])('refuses %s on the upload of another learner', async (methodName, parameters) => {
      const request = otherLearnerStore[methodName](await uploadFile(), ...parameters);
      await expect(request).rejects.toMatchObject({ code: 'common.permission_denied' });
    });
  });
}
