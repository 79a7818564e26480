import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { expoImageEncoder } from './expoImageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const FRAME = { width: 360, height: 202 };
const image = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
  release: jest.fn(),
};

/** As on iOS, the player has no frames until sourceLoad, which follows the end of replaceAsync. */
function createPlayer(frames) {
  let isLoaded = false;
  const listeners = {};
  return {
    addListener: (eventName, listener) => (listeners[eventName] = listener),
    async replaceAsync() {
      setTimeout(() => {
        isLoaded = true;
        listeners.sourceLoad?.({});
      });
    },
    generateThumbnailsAsync: async () => (isLoaded ? frames : []),
    release: jest.fn(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
});

it('decodes a photo within maxSide and saves it as a JPEG', async () => {
  expect(await expoImageEncoder.encodePhoto('file:///photo.heic', 1600)).toBe(
    'file:///encoded.jpg',
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the bitmap of a photo', async () => {
  await expoImageEncoder.encodePhoto('file:///photo.jpg', 1600);
  expect(image.release).toHaveBeenCalled();
});

it('reads a frame only after the video has loaded', async () => {
  createVideoPlayer.mockReturnValue(createPlayer([FRAME]));
  await expoImageEncoder.encodeVideoFrame('file:///clip.mp4', 360);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(FRAME);
});

it('releases the player when the video has no frame', async () => {
  const player = createPlayer([]);
  createVideoPlayer.mockReturnValue(player);
  await expect(expoImageEncoder.encodeVideoFrame('file:///clip.mp4', 360)).rejects.toThrow(
    'no video frame',
  );
  expect(player.release).toHaveBeenCalled();
});
