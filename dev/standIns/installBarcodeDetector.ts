import decodeQrCode from 'jsqr';

interface DetectedBarcode {
  format: 'qr_code';
  rawValue: string;
  boundingBox: DOMRectReadOnly;
}

class QrCodeDetector {
  async detect(bitmap: ImageBitmap): Promise<DetectedBarcode[]> {
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(bitmap, 0, 0);
    const qrCode = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
    const boundingBox = new DOMRectReadOnly(0, 0, width, height);
    return qrCode ? [{ format: 'qr_code', rawValue: qrCode.data, boundingBox }] : [];
  }
}

/** In a browser without a BarcodeDetector, expo-camera would download a decoder from a CDN. */
export function installBarcodeDetector(): void {
  Object.assign(globalThis, { BarcodeDetector: QrCodeDetector });
}
