import { sampleDocumentTypes } from '@/demo/sampleData/documents';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleLearners } from '@/demo/sampleData/users';
import type { Scenario } from '../types';

const { identityCard, medicalCertificate } = sampleDocumentTypes;
const { kagiso, riaan, sipho } = sampleLearners;

export const scenarios: Scenario[] = [
  {
    name: 'learner',
    role: 'learner',
    path: 'documents',
    async run(app) {
      await app.capture('list');
      await app.tap(identityCard.name);
      await app.capture('expiring');
      await app.tap(app.t('common.back'));
      await app.tap(medicalCertificate.name);
      await app.capture('outstanding');
      await app.tap(app.t('media.sources.documents'));
      await app.capture('chosen-file');
      await app.setNetwork('offline');
      await app.tap(app.t('documents.send'));
      await app.capture('list-offline');
      await app.tap(medicalCertificate.name);
      await app.capture('waiting');
    },
  },
  {
    name: 'rejected',
    userId: sipho.id,
    path: 'documents',
    async run(app) {
      await app.capture('list-rejected');
      await app.tap(medicalCertificate.name);
      await app.capture('rejected');
    },
  },
  { name: 'empty', role: 'learner', path: 'documents', hasHistory: false },
  { name: 'error', role: 'learner', path: 'documents', network: 'failing' },
  { name: 'loading', role: 'learner', path: 'documents', network: 'stalled' },
  {
    name: 'review',
    role: 'admin',
    path: 'document-queue',
    async run(app) {
      await app.capture('queue');
      await app.tap(kagiso.fullName);
      await app.pickDateTime(app.t('documents.review.issueDate'), '2026-12-14');
      await app.capture('review-verify');
      await app.tap(app.t('documents.review.reject'));
      await app.tap(app.t('documents.review.submitAndContinue.rejected'));
      await app.capture('review-reject');
    },
  },
  { name: 'queue-empty', role: 'admin', path: 'document-queue', hasHistory: false },
  {
    name: 'of-learner',
    role: 'admin',
    path: `enrolments/${getSampleEnrolmentId(riaan)}/documents`,
  },
  {
    name: 'types',
    role: 'admin',
    path: 'document-types',
    async run(app) {
      await app.capture('types');
      await app.tap(app.t('documents.types.add'));
      await app.capture('type-form');
    },
  },
  { name: 'types-empty', role: 'admin', path: 'document-types', hasHistory: false },
];
