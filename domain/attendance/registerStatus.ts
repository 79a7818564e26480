import { getCalendarDate, type CalendarDate } from '@/domain/common/time';
import type { RegisterFields, Session } from '@/domain/schedule/types';
import { EMPTY_COUNTS } from './counts';

export const EMPTY_REGISTER_FIELDS: RegisterFields = {
  registerStatus: 'not_taken',
  registerConflictAt: null,
  attendance: EMPTY_COUNTS,
};

export function isRegisterTaken(session: Session): boolean {
  return session.registerStatus !== 'not_taken';
}

/** A register opens at the start of its session's day. */
export function isRegisterOpen(session: Session, today: CalendarDate): boolean {
  return !session.cancelled && getCalendarDate(session.start) <= today;
}

export function isRegisterDue(session: Session): boolean {
  return !session.cancelled && session.registerStatus !== 'submitted';
}
