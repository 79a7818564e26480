import { sampleLearners } from '@/demo/sampleData/users';
import { createFakeFileServices } from '@/dev/fakes/createFakeFileServices';
import { AppError } from '@/domain/common/errors';
import { CHUNK_BYTES } from '@/domain/media/limits';
import { createTestMediaServices, uploadTestFile } from '@/tests/support/builders/media';
import { calculateSha256 } from '@/tests/support/mediaStoreContract';
import { createTestServer } from '@/tests/support/testServer';
import { MediaCache } from './MediaCache';

const MAX_BYTES = 3 * CHUNK_BYTES;
let server, backend, directory, cache, onRangeRequest;

beforeEach(async () => {
  server = await createTestServer();
  backend = createTestMediaServices(server, sampleLearners.thandi);
  directory = createFakeFileServices().cacheDirectory;
  onRangeRequest = jest.fn();
  async function downloadRange(url, offset, length) {
    await onRangeRequest(offset / CHUNK_BYTES);
    return backend.mediaDownloader.downloadRange(url, offset, length);
  }
  cache = new MediaCache({ ...backend, mediaDownloader: { downloadRange } }, directory, MAX_BYTES);
});

async function uploadFile(chunkCount) {
  const { key } = await uploadTestFile(server, sampleLearners.thandi, {
    sizeBytes: chunkCount * CHUNK_BYTES,
  });
  return backend.mediaStore.complete(key);
}

function failSecondRange(code) {
  onRangeRequest.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new AppError(code, code));
}

const listRequestedChunkIndexes = () => onRangeRequest.mock.calls.flat();

it('downloads a file once, however often it is requested', async () => {
  const file = await uploadFile(2);
  await Promise.all([cache.getUri(file), cache.getUri(file)]);
  await cache.getUri(file);
  expect(listRequestedChunkIndexes()).toEqual([0, 1]);
});

it('continues an interrupted download to the same SHA-256', async () => {
  const file = await uploadFile(2.5);
  failSecondRange('common.network');
  await expect(cache.getUri(file)).rejects.toMatchObject({ code: 'common.network' });
  expect(calculateSha256(await cache.readFile(file))).toBe(file.sha256);
  expect(listRequestedChunkIndexes()).toEqual([0, 1, 1, 2]);
});

it('renews a URL that expires during the download', async () => {
  const file = await uploadFile(2);
  failSecondRange('media.url_expired');
  expect(calculateSha256(await cache.readFile(file))).toBe(file.sha256);
});

it('does not keep a download whose start the system deleted', async () => {
  const file = await uploadFile(2);
  onRangeRequest.mockImplementation(() => directory.deleteAllFiles());
  await expect(cache.getUri(file)).rejects.toThrow('totalBytes');
  expect(await directory.listFiles()).toEqual([]);
});

it('reports the bytes received until the download ends', async () => {
  const file = await uploadFile(2);
  const reportedBytes = [];
  cache.subscribe(() => reportedBytes.push(cache.getValue()[file.key]));
  await cache.getUri(file);
  expect(reportedBytes).toStrictEqual([CHUNK_BYTES, 2 * CHUNK_BYTES, undefined]);
});

it('deletes the oldest files when it exceeds maxBytes', async () => {
  const files = await Promise.all([1, 1, 1, 1].map(uploadFile));
  for (const file of files) {
    await cache.getUri(file);
  }
  expect(await Promise.all(files.map((file) => cache.hasFile(file)))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

it('writes nothing after it is closed', async () => {
  onRangeRequest.mockImplementation(() => cache.close());
  await expect(cache.getUri(await uploadFile(1))).rejects.toThrow('closed');
  expect(await directory.listFiles()).toEqual([]);
});
