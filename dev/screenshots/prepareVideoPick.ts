import { drawBrakeDisc } from '@/demo/sampleData/pictures/parts';
import type { AppDriver } from './AppDriver';

/** Runs in the page. */
async function recordVideoForPicker(svg: string): Promise<void> {
  const durationMs = 1000;
  const picture = new Image();
  picture.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  await picture.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const frameTimer = setInterval(
    () => canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height),
    50,
  );

  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
  const video = await new Promise<Blob>((resolve) => {
    recorder.addEventListener('start', () => setTimeout(() => recorder.stop(), durationMs));
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
    recorder.start();
  });
  clearInterval(frameTimer);

  const { filePicker, imageEncoder } = globalThis.scenarioRuntime.services;
  const bytes = new Uint8Array(await video.arrayBuffer());
  Object.assign(filePicker, { nextFiles: [{ name: 'Brake test.mp4', bytes, durationMs }] });
  // expo-video cannot extract a frame in a browser.
  imageEncoder.encodeVideoFrame = async () => canvas.toDataURL('image/jpeg');
}

/** Makes the next pick return a short video that Chromium can play. */
export function prepareVideoPick(app: AppDriver): Promise<void> {
  return app.page.evaluate(recordVideoForPicker, drawBrakeDisc());
}
