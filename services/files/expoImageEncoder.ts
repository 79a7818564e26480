import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { rejectAfterTimeout } from '@/services/common/rejectAfterTimeout';
import type { ImageEncoder } from './FileServices';

const JPEG_QUALITY = 0.7;
const LOAD_TIMEOUT_MS = 10_000;

/** Releases the native bitmaps at once: ten photos would exhaust a small phone before the next GC. */
async function saveAsJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

export const expoImageEncoder: ImageEncoder = {
  async encodePhoto(uri, maxSide) {
    return saveAsJpeg(ImageManipulator.manipulate(uri, { maxWidth: maxSide, maxHeight: maxSide }));
  },

  async encodeVideoFrame(uri, maxSide) {
    const player = createVideoPlayer(null);
    try {
      // On iOS, replaceAsync resolves before the player holds the video.
      const sourceLoad = new Promise((resolve) => player.addListener('sourceLoad', resolve));
      await rejectAfterTimeout(
        Promise.all([player.replaceAsync(uri), sourceLoad]),
        LOAD_TIMEOUT_MS,
      );
      const size = { maxWidth: maxSide, maxHeight: maxSide };
      const [frame] = await player.generateThumbnailsAsync([0], size);
      if (!frame) {
        throw new Error(`uri ${uri} has no video frame`);
      }
      return await saveAsJpeg(ImageManipulator.manipulate(frame));
    } finally {
      player.release();
    }
  },
};
