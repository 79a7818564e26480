import { sampleModules } from '@/demo/sampleData/modules';
import { updateDocument } from '@/domain/database/writes';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../types';

function openLearning(app: AppDriver): Promise<void> {
  return app.tap(app.t('common.tabs.learning'));
}

export const scenarios: Scenario[] = [
  {
    name: 'study',
    role: 'learner',
    async run(app) {
      await openLearning(app);
      await app.capture('modules');
      await app.tap('PM-10');
      await app.capture('module');
      await app.tap(app.t('learning.offline.save'));
      await app.scroll();
      await app.capture('module-saved');
      await app.tap('Measuring disc run-out');
      await app.capture('lesson');
      await app.setNetwork('offline');
      await app.tap(app.t('learning.lesson.markComplete'));
      await app.capture('lesson-offline');
      await app.scroll(2000);
      await app.capture('lesson-attachments');
    },
  },
  {
    name: 'empty',
    role: 'learner',
    hasHistory: false,
    emptyCollections: ['modules'],
    run: openLearning,
  },
  { name: 'loading', role: 'learner', network: 'stalled', run: openLearning },
  { name: 'error', role: 'learner', network: 'failing', run: openLearning },
  {
    name: 'module-tasks',
    role: 'learner',
    path: 'modules/module-PM-10',
    run: (app) => app.scroll(),
  },
  { name: 'module-empty', role: 'learner', path: 'modules/module-KM-01', hasHistory: false },
  {
    name: 'long-title',
    role: 'learner',
    writes: [
      updateDocument('modules', sampleModules.brakeSystems.id, {
        title: 'Strip, inspect and rebuild hydraulic and pneumatic brake systems on heavy vehicles',
      }),
    ],
    async run(app) {
      await openLearning(app);
      await app.capture('long-title-modules');
      await app.tap(app.t('learning.continue'));
      await app.capture('long-title-lesson');
    },
  },
  { name: 'lesson-unavailable', role: 'learner', path: 'lessons/lesson-PM-10-7' },
];
