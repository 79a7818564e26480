import type { Provider } from '@/domain/people/types';
import type { Cohort, Programme } from '@/domain/programmes/types';

export const SAMPLE_PROVIDER_ID = 'sample-trades-academy';
/** The sample cohort started this many days ago. No sample record is older. */
export const SAMPLE_COHORT_AGE_DAYS = 330;

export const sampleProvider: Provider = {
  id: SAMPLE_PROVIDER_ID,
  providerId: SAMPLE_PROVIDER_ID,
  name: 'Sample Trades Academy',
  accreditationNo: '07-QCTO/SDP000000',
  requiredDocumentTypes: [],
};

export const sampleProgramme: Programme = {
  id: 'diesel-mechanic',
  providerId: SAMPLE_PROVIDER_ID,
  title: 'Diesel Mechanic',
  qualificationCode: '117237',
  nqfLevel: 4,
  creditsRequired: 130,
  wilHoursRequired: 1200,
  publishedLessonIds: [],
  archived: false,
};

export const sampleCohort: Cohort = {
  id: 'diesel-group-a',
  providerId: SAMPLE_PROVIDER_ID,
  programmeId: sampleProgramme.id,
  programmeTitle: sampleProgramme.title,
  name: 'Diesel Group A',
};
