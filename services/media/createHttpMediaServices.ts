import { AppError, type ErrorDetails } from '@/domain/common/errors';
import type { DownloadedRange, MediaBackendServices } from './MediaStore';

// Two uploads that share a 50 kbit/s connection take about 170 s for a chunk each.
const TRANSFER_TIMEOUT_MS = 180_000;
const RANGE_NOT_SATISFIABLE = 416;

interface MediaEndpoint {
  functionsBaseUrl: string;
  getIdToken(): Promise<string>;
}

/** Rejects when the body is not the function's JSON, as with the error page of a proxy. */
async function readResponseError(response: Response): Promise<AppError> {
  const { error }: { error: { message: string; details: ErrorDetails } } = await response.json();
  return new AppError(error.details.code, error.message, error.details.params);
}

async function readRange(response: Response): Promise<DownloadedRange> {
  const totalBytes = Number(response.headers.get('Content-Range')?.split('/')[1]);
  // The sign-in page of a Wi-Fi network answers any request with status 200.
  if (!totalBytes) {
    throw new AppError('common.network', `status ${response.status} has no Content-Range header`);
  }
  return { bytes: new Uint8Array(await response.arrayBuffer()), totalBytes };
}

/** Every failure that is not a refusal by the media function is transient. */
async function sendRequest<Result>(
  url: string,
  options: RequestInit,
  readResult: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    // A range at the end of a file is not an error: it has no bytes and reports the file's size.
    if (!response.ok && response.status !== RANGE_NOT_SATISFIABLE) {
      throw await readResponseError(response);
    }
    return await readResult(response);
  } catch (error) {
    const code = controller.signal.aborted ? 'common.timeout' : 'common.network';
    throw error instanceof AppError ? error : new AppError(code, `media request failed: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}

/** The client of the `media` function. On a phone, the global fetch is expo/fetch. */
export function createHttpMediaServices({
  functionsBaseUrl,
  getIdToken,
}: MediaEndpoint): MediaBackendServices {
  async function callRoute<Result>(
    method: string,
    path: string,
    body?: string | Uint8Array<ArrayBuffer>,
  ): Promise<Result> {
    const headers = {
      Authorization: `Bearer ${await getIdToken()}`,
      'Content-Type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
    };
    return sendRequest(
      `${functionsBaseUrl}/media${path}`,
      { method, headers, body },
      async (response) => (await response.json()).result,
    );
  }

  return {
    mediaStore: {
      createUpload: (name, sizeBytes) =>
        callRoute('POST', '/uploads', JSON.stringify({ name, sizeBytes })),
      putChunk: (id, offset, bytes) =>
        callRoute('PUT', `/chunk?key=${encodeURIComponent(id)}&offset=${offset}`, bytes),
      complete: (id) => callRoute('POST', `/complete?key=${encodeURIComponent(id)}`),
      getUrl: (key) => callRoute('GET', `/url?key=${encodeURIComponent(key)}`),
    },
    mediaDownloader: {
      downloadRange(url, offset, length) {
        const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
        return sendRequest(url, { headers }, readRange);
      },
    },
  };
}
