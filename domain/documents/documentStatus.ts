import { removeDuplicates } from '@/domain/common/arrays';
import { addCalendarMonths, countDaysBetween, type CalendarDate } from '@/domain/common/time';
import type { ProgressSummary } from '@/domain/progress/types';
import type { DocumentSummary, LearnerDocument } from './types';

export const EXPIRY_WARNING_DAYS = 14;

export type DocumentStatus = 'outstanding' | 'uploaded' | 'verified' | 'rejected' | 'expired';

export interface DocumentState {
  /** `verified` means that the learner complies today. */
  status: DocumentStatus;
  /** Of the verified copy. */
  expiresOn: CalendarDate | null;
  isExpiringSoon: boolean;
  /** The status of a newer upload, while the verified copy is valid. */
  renewalStatus: 'uploaded' | 'rejected' | null;
}

interface DocumentRequirement extends DocumentState {
  typeId: string;
  typeName: string;
}

/** A document is still valid on expiresOn itself. */
export function isExpired(expiresOn: CalendarDate | null, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn < today;
}

export function calculateDefaultExpiry(
  issuedOn: CalendarDate,
  validityMonths: number | null,
): CalendarDate | null {
  return validityMonths === null ? null : addCalendarMonths(issuedOn, validityMonths);
}

export function getDocumentState(
  summary: DocumentSummary | undefined,
  today: CalendarDate,
): DocumentState {
  if (!summary) {
    return { status: 'outstanding', expiresOn: null, isExpiringSoon: false, renewalStatus: null };
  }
  const { latestStatus, verifiedCopy } = summary;
  const expiresOn = verifiedCopy?.expiresOn ?? null;
  const unverifiedStatus = latestStatus === 'verified' ? null : latestStatus;
  if (!verifiedCopy || isExpired(expiresOn, today)) {
    const status = unverifiedStatus ?? 'expired';
    return { status, expiresOn, isExpiringSoon: false, renewalStatus: null };
  }
  return {
    status: 'verified',
    expiresOn,
    isExpiringSoon: expiresOn !== null && countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS,
    renewalStatus: unverifiedStatus,
  };
}

/** Returns one requirement for each of documentTypes, in their order. */
export function listDocumentRequirements(
  { documentsByTypeId }: Pick<ProgressSummary, 'documentsByTypeId'>,
  documentTypes: readonly { id: string; name: string }[],
  today: CalendarDate,
): DocumentRequirement[] {
  return documentTypes.map(({ id, name }) => ({
    ...getDocumentState(documentsByTypeId[id], today),
    typeId: id,
    typeName: name,
  }));
}

/** True when the learner has neither a valid copy nor one that awaits review. */
export function isUploadNeeded({ status }: Pick<DocumentState, 'status'>): boolean {
  return status !== 'verified' && status !== 'uploaded';
}

export function isRenewalDue({ isExpiringSoon, renewalStatus }: DocumentState): boolean {
  return isExpiringSoon && renewalStatus !== 'uploaded';
}

/** Returns what the learner's next upload would be. */
export function getUploadKind({ status }: DocumentState): 'first' | 'replacement' | 'renewal' {
  if (status === 'outstanding') {
    return 'first';
  }
  return status === 'verified' || status === 'expired' ? 'renewal' : 'replacement';
}

export function getCopyStatus(
  { status, expiresOn }: LearnerDocument,
  today: CalendarDate,
): Exclude<DocumentStatus, 'outstanding'> {
  return isExpired(expiresOn, today) ? 'expired' : status;
}

/** Returns the uploads of a type that are not superseded, newest first. */
export function listCurrentDocumentIds(summary: DocumentSummary | undefined): string[] {
  const documentIds = [summary?.latestDocumentId, summary?.verifiedCopy?.documentId];
  return removeDuplicates(documentIds.filter((documentId) => documentId !== undefined));
}
