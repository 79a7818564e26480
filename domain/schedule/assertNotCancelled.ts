import { AppError } from '@/domain/common/errors';
import type { Session } from './types';

export function assertNotCancelled(session: Session): void {
  if (session.cancelled) {
    throw new AppError('schedule.session_cancelled', `sessionId ${session.id} is cancelled`);
  }
}
