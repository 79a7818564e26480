import { createHttpMediaServices } from './createHttpMediaServices';

const { mediaStore, mediaDownloader } = createHttpMediaServices({
  functionsBaseUrl: 'https://functions.invalid',
  getIdToken: async () => 'token',
});
const fetchMock = jest.fn();

beforeEach(() => Object.defineProperty(globalThis, 'fetch', { value: fetchMock }));
afterEach(() => jest.useRealTimers());

it.each([200, 401, 502])(
  'treats a web page with status %s as a network failure',
  async (status) => {
    fetchMock.mockResolvedValue(new Response('<html>Sign in to Wi-Fi</html>', { status }));
    await expect(mediaStore.getUrl('key')).rejects.toMatchObject({ code: 'common.network' });
  },
);

it('never takes a web page for the bytes of a file', async () => {
  fetchMock.mockResolvedValue(new Response('<html>Sign in to Wi-Fi</html>'));
  await expect(mediaDownloader.downloadRange('url', 0, 10)).rejects.toMatchObject({
    code: 'common.network',
  });
});

it('aborts a request that gets no response', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const error = mediaStore.complete('key').catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(await error).toMatchObject({ code: 'common.timeout' });
});
