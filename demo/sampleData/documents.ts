import { calculateDefaultExpiry } from '@/domain/documents/documentStatus';
import type { User } from '@/domain/people/types';
import { getSampleEnrolmentId } from './enrolments';
import { createSampleUploads } from './media';
import { SAMPLE_COHORT_AGE_DAYS } from './provider';
import { createCommandStep, getDateBefore, getTimestampBefore, type SampleStep } from './steps';
import { sampleLearners, sampleUserByRole } from './users';

/** Keyed by the name of the sample picture that learners upload for the type. */
export const sampleDocumentTypes = {
  identityCard: { id: 'identity', name: 'Certified ID copy', required: true, validityMonths: 6 },
  agreement: { id: 'agreement', name: 'Learner agreement', required: true, validityMonths: null },
  medicalCertificate: {
    id: 'medical',
    name: 'Medical certificate',
    required: true,
    validityMonths: 12,
  },
  certificate: {
    id: 'first-aid',
    name: 'First aid certificate',
    required: false,
    validityMonths: 36,
  },
};

type TypeKey = keyof typeof sampleDocumentTypes;
type Review = 'verified' | 'pending' | { note: string };
type SampleUpload = [learner: User, typeKey: TypeKey, ageDays: number, review: Review];

const { admin } = sampleUserByRole;
const { thandi, ayanda, riaan, lerato, sipho, priya, kagiso, renee } = sampleLearners;

function listVerifiedUploads(typeKey: TypeKey, ageDays: number, learners: User[]): SampleUpload[] {
  return learners.map((learner) => [learner, typeKey, ageDays, 'verified']);
}

const SAMPLE_UPLOADS: SampleUpload[] = [
  ...listVerifiedUploads('agreement', 325, Object.values(sampleLearners)),
  ...listVerifiedUploads('medicalCertificate', 200, [ayanda, riaan, lerato, renee]),
  ...listVerifiedUploads('identityCard', 60, [ayanda, lerato, priya, kagiso, renee]),
  // A copy certified 172 days ago expires within two weeks, and one of 200 days has expired.
  ...listVerifiedUploads('identityCard', 172, [thandi, riaan]),
  [sipho, 'identityCard', 200, 'verified'],
  [
    sipho,
    'medicalCertificate',
    9,
    { note: 'The doctor’s signature is cut off. Photograph the whole page.' },
  ],
  [kagiso, 'medicalCertificate', 4, 'pending'],
  [riaan, 'identityCard', 3, 'pending'],
  [thandi, 'certificate', 2, 'pending'],
  [priya, 'medicalCertificate', 1, 'pending'],
];

function createUploadSteps(
  [learner, typeKey, ageDays, review]: SampleUpload,
  now: Date,
): SampleStep[] {
  const { id: typeId, validityMonths } = sampleDocumentTypes[typeKey];
  const documentId = `${learner.id}-${typeId}-${ageDays}`;
  const uploadedAt = getTimestampBefore(now, ageDays, '17:20');
  const { step, media } = createSampleUploads(uploadedAt, learner, documentId, [typeKey]);
  const input = { id: documentId, enrolmentId: getSampleEnrolmentId(learner), typeId, media };
  const steps = [step, createCommandStep(uploadedAt, learner, 'uploadDocument', input)];
  if (review === 'pending') {
    return steps;
  }

  const reviewedAt = getTimestampBefore(now, ageDays - 1, '09:40');
  const expiresOn = calculateDefaultExpiry(getDateBefore(now, ageDays), validityMonths);
  return [
    ...steps,
    review === 'verified'
      ? createCommandStep(reviewedAt, admin, 'verifyDocument', { documentId, expiresOn })
      : createCommandStep(reviewedAt, admin, 'rejectDocument', { documentId, ...review }),
  ];
}

export function createDocumentsSteps(now: Date): SampleStep[] {
  const createdAt = getTimestampBefore(now, SAMPLE_COHORT_AGE_DAYS, '08:00');
  return [
    ...Object.values(sampleDocumentTypes).map((documentType) =>
      createCommandStep(createdAt, admin, 'saveDocumentType', documentType),
    ),
    ...SAMPLE_UPLOADS.flatMap((upload) => createUploadSteps(upload, now)),
  ];
}
