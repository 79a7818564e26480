import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { assertMediaReadable } from '@/domain/media/assertMediaReadable';
import { iterateMediaBytes } from '@/domain/media/chunks';
import { findFileTypeByName } from '@/domain/media/fileTypes';
import { CHUNK_BYTES } from '@/domain/media/limits';
import {
  completeUpload,
  createUpload,
  putChunk,
  type ContentInspector,
  type UploadEnvironment,
} from '@/domain/media/uploads';
import type { Clock } from '@/services/device/Clock';
import type { MediaBackendServices } from '@/services/media/MediaStore';
import type { MemoryServer } from './MemoryServer';

const URL_PREFIX = 'memory://media/';

/** Trusts a file's name, because a demo's files never leave the phone. */
function createContentInspector(reader: DocumentReader): ContentInspector {
  return {
    detectContentType: async ({ name }) => findFileTypeByName(name)?.contentType,
    async calculateSha256({ id, sizeBytes }) {
      const hash = sha256.create();
      for await (const bytes of iterateMediaBytes(reader, id, 0, sizeBytes)) {
        hash.update(bytes);
        if (bytes.length === CHUNK_BYTES) {
          // Lets the app render between the chunks of a video.
          await new Promise((resolve) => setTimeout(resolve));
        }
      }
      return bytesToHex(hash.digest());
    },
  };
}

/** Runs the server's upload and access rules on the database in memory. */
export function createDemoMediaServices(
  { database, random }: MemoryServer,
  clock: Clock,
  getActorId: () => string,
): MediaBackendServices {
  const inspector = createContentInspector(database);

  async function getEnvironment(): Promise<UploadEnvironment> {
    const actor = await requireDocument(database, 'users', getActorId());
    return { database, actor, now: clock.getNow(), random, inspector };
  }

  return {
    mediaStore: {
      createUpload: async (name, sizeBytes) =>
        createUpload({ name, sizeBytes }, await getEnvironment()),
      putChunk: async (key, offset, bytes) =>
        putChunk({ key, offset }, bytes, await getEnvironment()),
      complete: async (key) => completeUpload(key, await getEnvironment()),
      async getUrl(key) {
        const { actor } = await getEnvironment();
        await assertMediaReadable(key, actor, database);
        return URL_PREFIX + key;
      },
    },
    mediaDownloader: {
      async downloadRange(url, offset, length) {
        const key = url.slice(URL_PREFIX.length);
        const { sizeBytes } = await requireDocument(database, 'mediaUploads', key);
        const endOffset = Math.min(offset + length, sizeBytes);
        const parts: Uint8Array[] = [];
        for await (const bytes of iterateMediaBytes(database, key, offset, endOffset)) {
          parts.push(bytes);
        }
        return { bytes: concatBytes(...parts), totalBytes: sizeBytes };
      },
    },
  };
}
