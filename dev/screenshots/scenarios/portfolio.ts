import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

function openPortfolio(app: AppDriver): Promise<void> {
  return app.tap(app.t('common.tabs.portfolio'));
}

export const scenarios: Scenario[] = [
  {
    name: 'capture',
    role: 'learner',
    async run(app) {
      await openPortfolio(app);
      await app.capture('list');
      await app.tap(app.t('portfolio.filters.needed'));
      await app.capture('tasks');
      await app.tap('Bleed the brake lines');
      await app.capture('form');
      await app.tap(app.t('common.submit'));
      await app.capture('form-errors');
      await app.tap(app.t('media.sources.camera'));
      await app.tap(app.t('media.sources.camera'));
      await app.fill(app.t('portfolio.form.title'), 'Bleeding the brake lines');
      await app.capture('form-photos');
      await app.fill(
        app.t('portfolio.form.description'),
        'Bled all four wheels until the fluid ran clear.',
      );
      await app.tap(app.t('portfolio.form.declaration'));
      await app.capture('form-declaration');
      await app.setNetwork('offline');
      await app.tap(app.t('common.submit'));
      await app.capture('tasks-offline');
      await app.tap(new RegExp(`^${app.t('portfolio.filters.all')} `));
      await app.capture('list-offline');
      await app.tap('Bleeding the brake lines');
      await app.capture('detail-queued');
    },
  },
  {
    name: 'upload',
    role: 'learner',
    async run(app) {
      await app.page.evaluate(() => {
        const { network, services } = globalThis.scenarioRuntime;
        network.setState({ isWifi: false });
        services.mediaStore.complete = () => new Promise(() => {});
      });
      await openPortfolio(app);
      await app.tap('Cooling system pressure test');
      await app.tap(app.t('portfolio.detail.resubmit'));
      await app.tap(app.t('media.sources.camera'));
      await app.tap(app.t('media.sources.camera'));
      await app.tap(app.t('media.wifiOnly'));
      await app.tap(app.t('portfolio.form.declaration'));
      await app.tap(app.t('common.submit'));
      await app.capture('waiting-for-wifi');
      await app.page.evaluate(() => globalThis.scenarioRuntime.network.setState({ isWifi: true }));
      await app.capture('uploading');
    },
  },
  {
    name: 'refused',
    role: 'learner',
    async run(app) {
      await openPortfolio(app);
      await app.tap('Cooling system pressure test');
      await app.tap(app.t('portfolio.detail.resubmit'));
      await app.tap(app.t('portfolio.form.declaration'));
      await app.runCommand(sampleUserByRole.admin, 'setModuleStatus', {
        moduleId: sampleModules.coolingSystems.id,
        status: 'draft',
      });
      await app.tap(app.t('common.submit'));
      await app.capture('list-failed');
      await app.tap('Cooling system pressure test');
      await app.capture('form-failed');
    },
  },
  {
    name: 'returned',
    role: 'learner',
    async run(app) {
      await openPortfolio(app);
      await app.tap('Cooling system pressure test');
      await app.capture('detail-returned');
      await app.tap(app.t('portfolio.detail.resubmit'));
      await app.capture('form-resubmission');
    },
  },
  {
    name: 'review',
    role: 'assessor',
    async run(app) {
      await app.capture('queue');
      await app.tap('Front pad replacement');
      await app.tap(app.t('portfolio.status.not_yet_competent'));
      await app.capture('review');
      await app.tap(app.t('portfolio.review.saveAndOpenNext'));
      await app.capture('review-error');
      await app.tap(app.t('portfolio.history.open', { version: 2 }));
      await app.capture('history');
    },
  },
  { name: 'empty', role: 'learner', hasHistory: false, run: openPortfolio },
  { name: 'error', role: 'learner', network: 'failing', run: openPortfolio },
  { name: 'queue-empty', role: 'assessor', hasHistory: false },
  { name: 'queue-loading', role: 'assessor', network: 'stalled' },
];
