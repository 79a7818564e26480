import { createHash, randomUUID } from 'node:crypto';
import { MemoryStorage } from '@/demo/MemoryStorage';
import { createFakeFileServices } from '@/dev/fakes/createFakeFileServices';
import { createFileBytes } from '@/dev/fakes/createFileBytes';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { getFunctionsBaseUrl, getPort } from '@/dev/ports';
import { AppError } from '@/domain/common/errors';
import { setDocument } from '@/domain/database/writes';
import { CHUNK_BYTES, MAX_FILE_BYTES } from '@/domain/media/limits';
import { database } from '@/functions/src/common/database';
import { random } from '@/functions/src/common/random';
import { systemClock } from '@/services/device/Clock';
import { createHttpMediaServices } from '@/services/media/createHttpMediaServices';
import { TcpProxy } from '@/tests/support/acceptance/TcpProxy';
import { openUploadSession } from '@/tests/support/openUploadSession';
import { callFunction } from './callables';
import { getIdToken } from './idTokens';
import { createTestProvider } from './testProvider';

const DROPPED_CHUNK_INDEXES = [15, 40, 85];
const RESTART_CHUNK_INDEX = 60;

async function createPhoneServices(learner, proxy: TcpProxy) {
  const idToken = await getIdToken(learner);
  const proxyUrl = new URL(getFunctionsBaseUrl());
  proxyUrl.port = String(proxy.port);
  return {
    ...createFakeFileServices(),
    ...createHttpMediaServices({
      functionsBaseUrl: proxyUrl.href,
      getIdToken: async () => idToken,
    }),
    clock: systemClock,
    connectivity: new FakeNetwork(),
    random,
    storage: new MemoryStorage(),
    commands: {
      async execute(request) {
        const { result, error } = await callFunction('executeCommand', request, idToken);
        if (error) throw new AppError(error.code, 'executeCommand failed');
        return result;
      },
    },
  };
}

/** Each interruption costs the most that it can: it comes at the very end of a chunk. */
function addInterruptions(mediaStore, proxy: TcpProxy) {
  const { putChunk } = mediaStore;
  const pendingDropIndexes = new Set(DROPPED_CHUNK_INDEXES);
  const interruptions = { failedRequestCount: 0, processEnded: null };
  interruptions.processEnded = new Promise((endProcess) => {
    mediaStore.putChunk = async (id, offset, bytes) => {
      const chunkIndex = offset / CHUNK_BYTES;
      if (pendingDropIndexes.delete(chunkIndex)) proxy.dropAfterBytes(CHUNK_BYTES);
      const confirmedOffset = await putChunk(id, offset, bytes).catch((error) => {
        interruptions.failedRequestCount++;
        throw error;
      });
      // The process ends before it reads this response, so the promise never settles.
      return chunkIndex === RESTART_CHUNK_INDEX
        ? new Promise(() => endProcess(null))
        : confirmedOffset;
    };
  });
  return interruptions;
}

/** Sends a 50 MB document through the sync queue and the emulators, with 3 drops and a restart. */
export async function measureInterruptedUpload() {
  const provider = await createTestProvider();
  const { learner, enrolment } = await provider.enrolLearner();
  const documentType = {
    id: randomUUID(),
    providerId: provider.id,
    name: 'Scan',
    required: true,
    validityMonths: null,
    archived: false,
  };
  await database.commitWrites([setDocument('documentTypes', documentType)]);
  const bytes = createFileBytes('scan.pdf', MAX_FILE_BYTES);
  const proxy = new TcpProxy(getPort('functions'));
  await proxy.start();

  const services = await createPhoneServices(learner, proxy);
  const interruptions = addInterruptions(services.mediaStore, proxy);
  const firstSession = await openUploadSession(services, learner.id);
  await firstSession.enqueueUpload(
    'uploadDocument',
    { id: randomUUID(), enrolmentId: enrolment.id, typeId: documentType.id },
    [await firstSession.importFile({ name: 'scan.pdf', bytes })],
  );
  await Promise.race([interruptions.processEnded, firstSession.waitUntilSettled()]);
  firstSession.close();

  const secondSession = await openUploadSession(services, learner.id);
  await secondSession.waitUntilSettled();
  const uploadOverheadRatio = proxy.sentByteCount / bytes.length;
  const [{ file }] = await provider.listDocuments('learnerDocuments');
  await secondSession.media.clearCaches();
  const downloadedBytes = await secondSession.media.cache.readFile(file);
  secondSession.close();
  proxy.stop();

  return {
    uploadOverheadRatio,
    failedRequestCount: interruptions.failedRequestCount,
    sourceSha256: createHash('sha256').update(bytes).digest('hex'),
    recordedSha256: file.sha256,
    downloadedSha256: createHash('sha256').update(downloadedBytes).digest('hex'),
  };
}
