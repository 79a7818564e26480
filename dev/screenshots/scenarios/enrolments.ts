import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners } from '@/demo/sampleData/users';
import type { Scenario } from '@/dev/screenshots/types';
import { setDocument } from '@/domain/database/writes';

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    role: 'admin',
    path: `enrolments/${getSampleEnrolmentId(sampleLearners.sipho)}`,
    async run(app) {
      async function captureForm(name: string, menuItemLabel: string): Promise<void> {
        await app.tap(app.t('common.more'));
        await app.tap(menuItemLabel);
        await app.capture(name);
        await app.tap(app.t('common.back'));
      }

      await app.capture('detail');
      await app.scroll();
      await app.capture('detail-end');
      await captureForm('edit', app.t('enrolments.editTitle'));
      await captureForm('withdraw', app.t('enrolments.statusActions.withdrawn'));
      await captureForm('no-other-cohort', app.t('enrolments.changeCohort'));
    },
  },
  {
    name: 'change-cohort',
    role: 'admin',
    path: `enrolments/${getSampleEnrolmentId(sampleLearners.renee)}`,
    hasHistory: false,
    writes: [setDocument('cohorts', { ...sampleCohort, id: 'group-b', name: 'Diesel Group B' })],
    async run(app) {
      await app.tap(app.t('common.more'));
      await app.capture('menu');
      await app.tap(app.t('enrolments.changeCohort'));
      await app.capture('change-cohort');
    },
  },
  {
    name: 'enrol',
    role: 'admin',
    path: `people/${sampleLearners.renee.id}`,
    hasHistory: false,
    emptyCollections: ['enrolments'],
    run: (app) => app.tap(app.t('enrolments.enrolTitle')),
  },
];
