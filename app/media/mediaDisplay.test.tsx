import { act, screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { uploadTestFile } from '@/tests/support/builders/media';
import { pressButton } from '@/tests/support/formActions';
import { createLearnerServices, renderInSession } from '@/tests/support/renderInSession';
import { createTestServer } from '@/tests/support/testServer';
import { AttachmentRow } from './AttachmentRow';
import { MediaGallery } from './MediaGallery';
import { UploadStatus } from './UploadStatus';

let server, services;

beforeEach(async () => {
  server = await createTestServer();
  services = createLearnerServices(server);
});

async function uploadFile(name) {
  const { key } = await uploadTestFile(server, sampleUserByRole.learner, { name });
  return services.mediaStore.complete(key);
}

const setNetwork = (state) => act(async () => services.connectivity.setState(state));

describe('MediaGallery', () => {
  it('opens the viewer at the selected photo', async () => {
    const files = await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map(uploadFile));
    await renderInSession(<MediaGallery files={files} />, services);
    await pressButton('Photo 2');
    await pressButton('View full screen');
    await pressButton('Next photo');
    expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  });

  it('loads a photo on Retry after a failure', async () => {
    const files = [await uploadFile('a.jpg')];
    const getUrl = jest.fn(services.mediaStore.getUrl).mockRejectedValueOnce(new Error('failed'));
    await renderInSession(<MediaGallery files={files} />, { ...services, mediaStore: { getUrl } });
    await screen.findByText('We couldn’t load this file');
    await pressButton('Retry');
    expect(await screen.findByTestId('mediaImage')).toBeOnTheScreen();
  });

  it('downloads a video only when it is played', async () => {
    await renderInSession(<MediaGallery files={[await uploadFile('clip.mp4')]} />, services);
    await screen.findByText('Play video · 1 KB');
    expect(services.fileSystem.files.size).toBe(0);
    await pressButton(/Play video/);
    expect(await screen.findByTestId('videoPlayer')).toBeOnTheScreen();
  });
});

describe('an opened attachment', () => {
  let session;
  beforeEach(async () => {
    session = await renderInSession(
      <AttachmentRow file={await uploadFile('Manual.pdf')} />,
      services,
    );
    await pressButton(/Manual/);
    await screen.findByText('PDF · 1 KB · Saved offline');
  });

  it('opens again offline', async () => {
    await setNetwork({ isConnected: false });
    await pressButton(/Manual/);
    await waitFor(() => expect(services.openedFileNames).toEqual(['Manual.pdf', 'Manual.pdf']));
  });

  it('is deleted at sign-out', async () => {
    await session.closeAndClearCache();
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('UploadStatus', () => {
  const item = {
    status: 'waiting',
    operation: {
      type: 'upload',
      files: [{ path: 'clip.mp4', sizeBytes: 3 * 1024 * 1024 }],
      uploadsByPath: { 'clip.mp4': { confirmedOffset: 1024 * 1024 } },
    },
  };

  it.each([
    ['Uploading 1 MB of 3 MB', { isWifi: true }],
    ['Waiting for Wi-Fi', { isWifi: false }],
    ['Waiting to sync', { isConnected: false }],
  ])('shows "%s" with uploadsOnWifiOnly and network %j', async (expectedText, networkState) => {
    const session = await renderInSession(<UploadStatus item={item} />, services);
    await session.preferences.update({ uploadsOnWifiOnly: true });
    await setNetwork(networkState);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
