import type { ErrorCode } from '@/domain/common/errors';
import type { CalendarDate } from '@/domain/common/time';
import { isExpired } from './documentStatus';

/** Returns why a document cannot be verified with expiresOn, or null. The form and the server call it. */
export function validateExpiry(
  expiresOn: CalendarDate | null,
  validityMonths: number | null,
  today: CalendarDate,
): ErrorCode | null {
  if (expiresOn === null && validityMonths !== null) {
    return 'documents.expiry_required';
  }
  return isExpired(expiresOn, today) ? 'documents.expiry_in_past' : null;
}
