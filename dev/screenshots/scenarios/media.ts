import { sampleDocumentTypes } from '@/demo/sampleData/documents';
import type { FakeFilePicker } from '@/dev/fakes/FakeFilePicker';
import { MAX_FILE_BYTES } from '@/domain/media/limits';
import type { AppDriver } from '../AppDriver';
import { prepareVideoPick } from '../prepareVideoPick';
import type { Scenario } from '../types';

type PickerSettings = Partial<Pick<FakeFilePicker, 'deniedPermission' | 'nextFiles'>>;

async function configurePicker(app: AppDriver, settings: PickerSettings): Promise<void> {
  await app.page.evaluate((pickerSettings) => {
    Object.assign(globalThis.scenarioRuntime.services.filePicker, pickerSettings);
  }, settings);
}

/** Headless Chromium has no camera. A request that stays pending keeps the recorder open. */
async function stallCameraRequests(app: AppDriver): Promise<void> {
  await app.page.evaluate(
    'void (navigator.mediaDevices.getUserMedia = () => new Promise(() => {}))',
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'capture',
    role: 'learner',
    path: 'portfolio',
    async run(app) {
      await app.tap(app.t('portfolio.capture'));
      await stallCameraRequests(app);
      await app.tap(app.t('media.sources.recorder'));
      await app.capture('recorder');
      await app.tap(app.t('common.close'));
      for (let photoCount = 0; photoCount < 4; photoCount++) {
        await app.tap(app.t('media.sources.camera'));
      }
      await app.page.getByLabel(app.t('media.removePhoto', { number: 4 })).waitFor();
      await app.scroll(-1000);
      await app.capture('photo-grid');
    },
  },
  {
    name: 'video',
    role: 'learner',
    path: 'modules/module-PM-10',
    async run(app) {
      await app.tap('Adjust an air brake');
      await prepareVideoPick(app);
      await app.tap(app.t('media.sources.library'));
      await app.waitForText(app.t('media.wifiOnly'));
      await app.capture('video-field');
      await app.fill(app.t('portfolio.form.title'), 'Slack adjuster test');
      await app.fill(app.t('portfolio.form.description'), 'Set the free play and tested it.');
      await app.tap(app.t('portfolio.form.declaration'));
      await app.tap(app.t('common.submit'));
      await app.tap(new RegExp(`Slack adjuster test.*${app.t('portfolio.status.submitted')}`));
      await app.capture('video-poster');
      await app.tap(app.t('media.playVideo', { size: '' }));
      await app.capture('video-player');
    },
  },
  {
    name: 'field',
    role: 'learner',
    path: 'documents',
    async run(app) {
      await app.tap(sampleDocumentTypes.medicalCertificate.name);
      await configurePicker(app, { deniedPermission: 'camera' });
      await app.tap(app.t('media.sources.camera'));
      await app.capture('permission-denied');
      await configurePicker(app, {
        nextFiles: [{ name: 'scan.pdf', sizeBytes: MAX_FILE_BYTES + 1 }],
      });
      await app.tap(app.t('media.sources.documents'));
      await app.capture('too-large');
      await app.tap(app.t('media.sources.library'));
      await app.waitForText(app.t('media.wifiOnly'));
      await app.capture('photo');
      await app.tap(app.t('media.viewer.open'));
      await app.capture('viewer');
      await app.tap(app.t('media.viewer.zoomIn'));
      await app.capture('viewer-zoomed');
    },
  },
];
