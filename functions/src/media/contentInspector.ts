import { createHash } from 'node:crypto';
import { ReadableStream } from 'node:stream/web';
import { fileTypeFromStream } from 'file-type';
import { iterateMediaBytes } from '@/domain/media/chunks';
import type { MediaUpload } from '@/domain/media/types';
import type { ContentInspector } from '@/domain/media/uploads';
import { database } from '../common/database';

function iterateUploadBytes({ id, sizeBytes }: MediaUpload): AsyncGenerator<Uint8Array> {
  return iterateMediaBytes(database, id, 0, sizeBytes);
}

/** Detects the type from the bytes, whatever the file's name. */
export const contentInspector: ContentInspector = {
  async detectContentType(upload) {
    const fileType = await fileTypeFromStream(ReadableStream.from(iterateUploadBytes(upload)));
    return fileType?.mime;
  },

  async calculateSha256(upload) {
    const hash = createHash('sha256');
    for await (const bytes of iterateUploadBytes(upload)) {
      hash.update(bytes);
    }
    return hash.digest('hex');
  },
};
