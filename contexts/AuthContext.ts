import { createContext } from 'react';
import type { AuthStore } from '@/services/auth/AuthStore';
import { useRequiredContext } from './useRequiredContext';

export const AuthContext = createContext<AuthStore | null>(null);

export function useAuthStore(): AuthStore {
  return useRequiredContext(AuthContext, 'AuthContext');
}
