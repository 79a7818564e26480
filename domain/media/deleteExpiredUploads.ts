import { splitIntoBatches } from '@/domain/common/arrays';
import { iteratePages } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { deleteDocument } from '@/domain/database/writes';
import { getChunkId, listChunkOffsets } from './chunks';
import { buildExpiredUploadsQuery } from './queries';
import type { MediaUpload } from './types';

// Firestore counts the size of deleted documents towards a commit's limit of 10 MiB.
const DELETE_BATCH_SIZE = 16;

async function deleteUpload(database: ServerDatabase, upload: MediaUpload): Promise<void> {
  const chunkWrites = listChunkOffsets(0, upload.confirmedOffset).map((chunkOffset) =>
    deleteDocument('mediaChunks', getChunkId(upload.id, chunkOffset)),
  );
  // The upload is deleted last, so that the next run finds the chunks of an interrupted one.
  const writes = [...chunkWrites, deleteDocument('mediaUploads', upload.id)];
  for (const batch of splitIntoBatches(writes, DELETE_BATCH_SIZE)) {
    await database.commitWrites(batch);
  }
}

/** Deletes, for all providers, the unattached uploads whose lifetime has ended. */
export async function deleteExpiredUploads(database: ServerDatabase, now: Date): Promise<void> {
  for await (const uploads of iteratePages(database, buildExpiredUploadsQuery(now.toISOString()))) {
    for (const upload of uploads) {
      await deleteUpload(database, upload);
    }
  }
}
