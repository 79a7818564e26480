import { measureInterruptedUpload } from './support/measureInterruptedUpload';

const UPLOAD_TIMEOUT_MS = 420_000;

describe('a 50 MB upload with 3 connection drops and a restart', () => {
  let result;
  beforeAll(async () => {
    result = await measureInterruptedUpload();
  }, UPLOAD_TIMEOUT_MS);

  it('loses the connection at least 3 times', () => {
    expect(result.failedRequestCount).toBeGreaterThanOrEqual(3);
  });

  it('is recorded and downloaded with the SHA-256 of the source', () => {
    const { sourceSha256 } = result;
    expect(result).toMatchObject({ recordedSha256: sourceSha256, downloadedSha256: sourceSha256 });
  });

  it('sends at most 5% more bytes than the file has', () => {
    expect(result.uploadOverheadRatio).toBeGreaterThan(1);
    expect(result.uploadOverheadRatio).toBeLessThanOrEqual(1.05);
  });
});
