import { screen } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import { pressButton } from '../formActions';

const PIXELS_PER_UNIT = 3;
const QUIET_ZONE_PIXELS = 48;
const IMAGE_SIZE = 640;
const BYTES_PER_PIXEL = 4;

export async function openOwnStatement() {
  await pressButton('Credentials');
  await pressButton(/Statement of results/);
}

function convertToPixels(coordinate: number) {
  return Math.round(coordinate * PIXELS_PER_UNIT) + QUIET_ZONE_PIXELS;
}

/** Paints an SVG path that consists of horizontal strokes as black on a white RGBA image. */
function rasterizePath(pathData: string, strokeWidth: number) {
  const pixels = new Uint8ClampedArray(IMAGE_SIZE ** 2 * BYTES_PER_PIXEL).fill(255);
  for (const stroke of pathData.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    const [startX, y, endX] = stroke.slice(1).map(Number);
    const [left, right] = [startX, endX].map(convertToPixels);
    const [top, bottom] = [y - strokeWidth / 2, y + strokeWidth / 2].map(convertToPixels);
    for (let rowIndex = top; rowIndex < bottom; rowIndex += 1) {
      const rowOffset = rowIndex * IMAGE_SIZE;
      pixels.fill(0, (rowOffset + left) * BYTES_PER_PIXEL, (rowOffset + right) * BYTES_PER_PIXEL);
    }
  }
  return pixels;
}

/** Decodes the drawn QR code from its pixels, as another phone's camera does. */
export async function readRenderedQrCode() {
  const image = await screen.findByRole('img', { name: 'QR code of this statement' });
  const [path] = image.queryAll((element) => element.type === 'RNSVGPath');
  const pixels = rasterizePath(path.props.d, Number(path.props.strokeWidth));
  return decodeQrCode(pixels, IMAGE_SIZE, IMAGE_SIZE).data;
}
