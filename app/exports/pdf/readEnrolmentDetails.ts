import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Programme } from '@/domain/programmes/types';
import { englishFormatters } from '../exportText';
import type { LabelledValue } from './createPdf';

/** The part of an enrolment that a mentor knows too. */
export type EnrolmentReference = Pick<Enrolment, 'id' | 'learnerId' | 'learnerName'>;

const { formatDate } = englishFormatters;

export async function readEnrolmentDetails(
  enrolmentId: string,
  reader: DocumentReader,
): Promise<{ programme: Programme; details: LabelledValue[] }> {
  const enrolment = await requireDocument(reader, 'enrolments', enrolmentId);
  const programme = await requireDocument(reader, 'programmes', enrolment.programmeId);
  return {
    programme,
    details: [
      ['Qualification', `${programme.title} · NQF level ${programme.nqfLevel}`],
      ['Qualification code', programme.qualificationCode],
      ['Cohort', enrolment.cohortName],
      ['Enrolment', `${formatDate(enrolment.startDate)} – ${formatDate(enrolment.endDate)}`],
    ],
  };
}
