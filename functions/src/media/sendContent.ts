import { buffer } from 'node:stream/consumers';
import type { Request, Response } from 'firebase-functions/https';
import parseRange from 'range-parser';
import { requireDocument } from '@/domain/database/reader';
import { iterateMediaBytes } from '@/domain/media/chunks';
import { MAX_RANGE_BYTES } from '@/domain/media/limits';
import { database } from '../common/database';
import { verifySignedQuery } from './signedUrls';

/** With these headers, a browser saves a file and never renders or runs it. */
const DOWNLOAD_HEADERS = {
  'Content-Type': 'application/octet-stream',
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
  'Accept-Ranges': 'bytes',
  'Access-Control-Expose-Headers': 'Content-Range',
};

/** Sends the first requested range, or the whole file, cut to MAX_RANGE_BYTES. */
export async function sendContent(request: Request, response: Response): Promise<void> {
  const key = verifySignedQuery(request.query, new Date());
  const { sizeBytes } = await requireDocument(database, 'mediaUploads', key);
  const rangeHeader = request.get('Range');
  const ranges = parseRange(sizeBytes, rangeHeader ?? 'bytes=0-');
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) {
    response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
    return;
  }

  const endOffset = Math.min(range.end + 1, range.start + MAX_RANGE_BYTES);
  const bytes = await buffer(iterateMediaBytes(database, key, range.start, endOffset));
  if (rangeHeader || bytes.length < sizeBytes) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${endOffset - 1}/${sizeBytes}`);
  }
  response.set(DOWNLOAD_HEADERS).end(bytes);
}
