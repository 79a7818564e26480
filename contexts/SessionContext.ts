import { createContext } from 'react';
import type { User } from '@/domain/people/types';
import type { UserSession } from '@/services/session/UserSession';
import { useRequiredContext } from './useRequiredContext';

export interface SessionContextValue {
  user: User;
  session: UserSession;
  isDemo: boolean;
  /** Exits demo mode when isDemo is true. */
  signOut: () => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}
