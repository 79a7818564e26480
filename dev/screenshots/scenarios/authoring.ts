import { sampleModules } from '@/demo/sampleData/modules';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { updateDocument } from '@/domain/database/writes';
import type { Scenario } from '../types';

const modulesPath = `programmes/${sampleProgramme.id}/modules`;

export const scenarios: Scenario[] = [
  {
    name: 'edit',
    role: 'facilitator',
    async run(app) {
      await app.tap(app.t('common.tabs.content'));
      await app.capture('modules');
      await app.tap('PM-10');
      await app.capture('module');
      await app.tap(app.t('authoring.optionsFor', { title: 'Brake systems' }));
      await app.capture('module-menu');
      await app.tap(app.t('authoring.module.edit'));
      await app.capture('module-form');
      await app.tap(app.t('common.back'));
      await app.tap(/^Measuring disc run-out/);
      await app.capture('lesson-editor');
      await app.scroll(2000);
      await app.capture('lesson-attachments');
      await app.tap(app.t('authoring.lesson.preview'));
      await app.capture('lesson-preview');
      await app.setNetwork('offline');
      await app.tap(app.t('authoring.lesson.publishChanges'));
      await app.capture('module-offline');
      await app.tap(app.t('authoring.lesson.add'));
      await app.tap(app.t('authoring.publish'));
      await app.capture('lesson-errors');
    },
  },
  {
    name: 'drafts',
    role: 'admin',
    hasHistory: false,
    path: modulesPath,
    writes: [sampleModules.foundationalConcepts, sampleModules.tools].map(({ id }) =>
      updateDocument('modules', id, { status: 'draft' }),
    ),
  },
  {
    name: 'empty',
    role: 'admin',
    hasHistory: false,
    emptyCollections: ['modules'],
    path: modulesPath,
  },
  { name: 'error', role: 'admin', network: 'failing', path: modulesPath },
];
