import { waitFor } from '@testing-library/react-native';
import { createDemoBackendServices } from '@/demo/createDemoServices';
import { sampleLearners } from '@/demo/sampleData/users';
import { FakeMediaStore } from '@/dev/fakes/FakeMediaStore';
import { AppError } from '@/domain/common/errors';
import { CHUNK_BYTES } from '@/domain/media/limits';
import {
  buildDocumentInput,
  createServerWithDocumentTypes,
} from '@/tests/support/builders/documents';
import { createTestDevice } from '@/tests/support/createTestDevice';
import { openUploadSession } from '@/tests/support/openUploadSession';
import { readThumbnailDataUri } from './readThumbnailDataUri';

const { thandi, riaan } = sampleLearners;
const SCAN = { name: 'scan.pdf', sizeBytes: 3 * CHUNK_BYTES };
let server, services, session, sentChunkIndexes, onChunkStored;

beforeEach(async () => {
  server = await createServerWithDocumentTypes();
  const backend = createDemoBackendServices(server, { getNow: () => server.now }, () => thandi.id);
  sentChunkIndexes = [];
  onChunkStored = jest.fn();
  async function putChunk(id, offset, bytes) {
    const confirmedOffset = await backend.mediaStore.putChunk(id, offset, bytes);
    if (bytes.length > 0) {
      sentChunkIndexes.push(offset / CHUNK_BYTES);
      await onChunkStored();
    }
    return confirmedOffset;
  }
  const mediaStore = new FakeMediaStore({ ...backend.mediaStore, putChunk });
  services = { ...createTestDevice(), ...backend, mediaStore };
  session = await openUploadSession(services, thandi.id);
});

afterEach(() => session.close());

async function enqueueDocument(pickedFile = SCAN) {
  const file = await session.importFile(pickedFile);
  await session.enqueueUpload('uploadDocument', buildDocumentInput(), [file]);
  return file;
}

async function restartSession(user = thandi) {
  session.close();
  session = await openUploadSession(services, user.id);
  await flushPromises();
}

/** The fakes store chunks without a timer, so this lets the queue send all that it can. */
function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function loseNextResponse() {
  onChunkStored.mockRejectedValueOnce(new AppError('common.network', 'the response was lost'));
}

const listDocuments = () => server.listDocuments('learnerDocuments');
const listLocalFiles = () => session.media.localFiles.directory.listFiles();

describe('a queued upload', () => {
  it('runs its command only when every file is confirmed', async () => {
    onChunkStored.mockResolvedValueOnce(undefined);
    loseNextResponse();
    await enqueueDocument({ name: 'photo.jpg' });
    await flushPromises();
    expect(sentChunkIndexes).toEqual([0, 0]);
    expect(await listDocuments()).toEqual([]);
  });

  it('does not repeat a chunk whose response was lost', async () => {
    loseNextResponse();
    await enqueueDocument();
    await session.waitUntilSettled();
    expect(sentChunkIndexes).toEqual([0, 1, 2]);
    expect(await listDocuments()).toHaveLength(1);
  });

  it('resumes after a restart', async () => {
    onChunkStored.mockReturnValueOnce(new Promise(() => {}));
    await enqueueDocument();
    await flushPromises();
    await restartSession();
    await session.waitUntilSettled();
    expect(sentChunkIndexes).toEqual([0, 1, 2]);
    expect(await listDocuments()).toHaveLength(1);
  });

  it('restarts from the local file when the upload has expired', async () => {
    onChunkStored.mockImplementationOnce(() => (server.now = new Date('2027-01-16')));
    await enqueueDocument();
    await session.waitUntilSettled();
    expect(sentChunkIndexes).toEqual([0, 0, 1, 2]);
    expect(await listDocuments()).toHaveLength(1);
  });

  it('is not delayed by a large upload that has stalled', async () => {
    onChunkStored.mockReturnValueOnce(new Promise(() => {}));
    await enqueueDocument({ name: 'large.pdf', sizeBytes: 20 * CHUNK_BYTES });
    await flushPromises();
    await enqueueDocument();
    await waitFor(async () =>
      expect(await listDocuments()).toMatchObject([{ file: { name: 'scan.pdf' } }]),
    );
  });

  it('stops when its item is discarded', async () => {
    onChunkStored.mockImplementationOnce(() =>
      session.queue.discardItem(session.queue.getValue()[0].id),
    );
    await enqueueDocument();
    await flushPromises();
    expect(sentChunkIndexes).toEqual([0]);
    expect(await listLocalFiles()).toEqual([]);
  });

  it('fails with a reason when its local file is missing', async () => {
    const file = await session.importFile(SCAN);
    await session.media.localFiles.directory.deleteFile(file.path);
    await session.enqueueUpload('uploadDocument', buildDocumentInput(), [file]);
    await session.waitUntilSettled();
    expect(session.queue.getValue()).toMatchObject([{ error: { code: 'media.file_missing' } }]);
  });

  it('leaves its thumbnail in the cache', async () => {
    await enqueueDocument({ name: 'photo.jpg' });
    await session.waitUntilSettled();
    services.mediaStore.mode = 'failing';
    const [{ file }] = await listDocuments();
    expect(await readThumbnailDataUri(session.media.cache, file)).toMatch(
      /^data:image\/jpeg;base64,\/9j\//,
    );
  });
});

describe('with uploadsOnWifiOnly, after Wi-Fi is lost', () => {
  beforeEach(async () => {
    await session.preferences.update({ uploadsOnWifiOnly: true });
    onChunkStored.mockImplementationOnce(() => services.connectivity.setState({ isWifi: false }));
    await enqueueDocument();
    await flushPromises();
  });

  it('sends no further chunk', () => {
    expect(sentChunkIndexes).toEqual([0]);
    expect(session.queue.getValue()).toMatchObject([{ status: 'waiting' }]);
  });

  it('continues at once when the preference is turned off', async () => {
    await session.preferences.update({ uploadsOnWifiOnly: false });
    await flushPromises();
    expect(sentChunkIndexes).toEqual([0, 1, 2]);
  });
});

describe('a local file', () => {
  it('is deleted with its thumbnail once the command is confirmed', async () => {
    await enqueueDocument({ name: 'photo.jpg' });
    await waitFor(async () => expect(await listLocalFiles()).toEqual([]));
  });

  it('stays across a restart when its upload was refused', async () => {
    services.mediaStore.mode = 'refusing';
    await enqueueDocument();
    await session.waitUntilSettled();
    await restartSession();
    expect(await listLocalFiles()).toHaveLength(1);
  });

  it('stays after its upload and a restart while a draft names it', async () => {
    const file = await session.importFile(SCAN);
    await session.drafts.saveDraft('evidence', { id: 'draft', content: { files: [file] } });
    await session.enqueueUpload('uploadDocument', buildDocumentInput(), [file]);
    await session.waitUntilSettled();
    await restartSession();
    expect(await listLocalFiles()).toHaveLength(1);
  });

  it('stays when a draft drops it, so that a cancelled edit can restore it', async () => {
    await session.drafts.saveDraft('evidence', {
      id: 'draft',
      files: [await session.importFile(SCAN)],
    });
    await session.drafts.saveDraft('evidence', { id: 'draft', files: [] });
    await flushPromises();
    expect(await listLocalFiles()).toHaveLength(1);
  });

  it('is deleted at the next start when nothing names it', async () => {
    await session.importFile(SCAN);
    await restartSession();
    expect(await listLocalFiles()).toEqual([]);
  });

  it('stays when another user signs in', async () => {
    const { directory } = session.media.localFiles;
    await session.importFile(SCAN);
    await restartSession(riaan);
    expect(await directory.listFiles()).toHaveLength(1);
  });
});

describe('importing a picked file', () => {
  it('converts a photo of any type to a JPEG of 1600 px', async () => {
    const encodePhoto = jest.spyOn(services.imageEncoder, 'encodePhoto');
    const file = await session.importFile({ name: 'IMG_1.HEIC', contentType: 'image/heic' });
    expect(file).toMatchObject({ name: 'IMG_1.jpg', contentType: 'image/jpeg' });
    expect(encodePhoto).toHaveBeenCalledWith(expect.stringContaining('IMG_1.HEIC'), 1600);
  });

  it('keeps a video from which no frame can be read', async () => {
    jest.spyOn(services.imageEncoder, 'encodeVideoFrame').mockRejectedValue(new Error('no frame'));
    expect(await session.importFile({ name: 'clip.mp4' })).toMatchObject({
      name: 'clip.mp4',
      thumbnailPath: null,
    });
  });

  it.each([
    [{ name: 'notes.txt' }, 'media.unsupported_type'],
    [{ name: 'scan.pdf', sizeBytes: 0 }, 'media.file_empty'],
  ])('refuses %j', async (pickedFile, code) => {
    await expect(session.importFile(pickedFile)).rejects.toMatchObject({ code });
  });
});

describe('a draft that cannot be read at a restart', () => {
  it('keeps its files', async () => {
    const file = await session.importFile(SCAN);
    await session.drafts.saveDraft('evidence', { id: 'draft1', files: [file] });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('SQLITE_IOERR'));
    await restartSession();
    expect(await listLocalFiles()).toHaveLength(1);
  });
});
