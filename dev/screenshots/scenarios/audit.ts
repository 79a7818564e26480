import { sampleUserByRole } from '@/demo/sampleData/users';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

const { learner, facilitator } = sampleUserByRole;

async function openIntegrityCheck(app: AppDriver): Promise<void> {
  await app.tap(app.t('common.tabs.audit'));
  await app.tap(app.t('audit.check.open'));
}

/** Changes the hours of a rejected entry's event, as someone with database access could. */
async function alterEvent(app: AppDriver): Promise<void> {
  await app.page.evaluate(async () => {
    const { database } = globalThis.scenarioRuntime.server;
    const events = await database.listDocuments({
      collection: 'auditEvents',
      filters: [['action', '==', 'signOff.entry_rejected']],
      limit: 1,
    });
    await database.commitWrites(
      events.map(({ id, payload }) => ({
        type: 'update',
        collection: 'auditEvents',
        id,
        data: { payload: { ...payload, details: { ...payload.details, minutes: 720 } } },
      })),
    );
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'log',
    role: 'admin',
    async run(app) {
      await app.tap(app.t('common.tabs.audit'));
      await app.capture('log');
      await app.tap(app.t('audit.filters.person'));
      await app.capture('person-filter');
      await app.fill(app.t('people.search'), learner.fullName);
      await app.tap(learner.fullName);
      await app.tap(app.t('audit.filters.period'));
      await app.capture('date-filter');
      await app.tap(app.t('audit.filters.apply'));
      await app.capture('filtered');
      await app.tap(app.t('audit.filters.entity'));
      await app.capture('type-filter');
      await app.tap(app.t('audit.recordTypes.programmes'));
      await app.capture('no-matches');
    },
  },
  {
    name: 'event',
    role: 'admin',
    async run(app) {
      await app.tap(app.t('common.tabs.audit'));
      await app.tap(app.t('audit.filters.entity'));
      await app.tap(app.t('audit.recordTypes.sessions'));
      await app.tap(facilitator.fullName);
      await app.capture('event');
      await app.scroll();
      await app.capture('event-end');
    },
  },
  {
    name: 'check',
    role: 'admin',
    async run(app) {
      await openIntegrityCheck(app);
      await app.capture('check');
      await app.tap(app.t('audit.check.start'));
      await app.capture('check-intact');
      await alterEvent(app);
      await app.tap(app.t('audit.check.startAgain'));
      await app.capture('check-broken');
      await app.tap(app.t('audit.check.openEvent'));
      await app.capture('event-altered');
      await app.tap(app.t('common.back'));
      await app.setNetwork('failing');
      await app.tap(app.t('audit.check.startAgain'));
      await app.capture('check-error');
      await app.setNetwork('stalled');
      await app.tap(app.t('common.retry'));
      await app.capture('check-running');
    },
  },
  {
    name: 'checkpoint',
    role: 'admin',
    async run(app) {
      await openIntegrityCheck(app);
      await app.tap(app.t('audit.checkpoint.open'));
      await app.capture('checkpoint');
      await app.fill(app.t('audit.event.number'), '120');
      await app.fill(app.t('audit.event.fingerprint'), '9f86d081884c7d65'.repeat(4));
      await app.tap(app.t('audit.checkpoint.start'));
      await app.capture('checkpoint-mismatch');
    },
  },
  {
    name: 'states',
    role: 'admin',
    hasHistory: false,
    async run(app) {
      await app.setNetwork('failing');
      await app.tap(app.t('common.tabs.audit'));
      await app.waitForText(app.t('audit.log.loadError'));
      await app.capture('error');
      await app.setNetwork('healthy');
      await app.tap(app.t('common.retry'));
      await app.capture('empty');
    },
  },
];
