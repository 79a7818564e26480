import type { Loadable } from '@/components/Loadable';
import { useLoadable } from '@/contexts/data/useLoadable';
import { useSession } from '@/contexts/SessionContext';

/** Empty when the user has none. Never persisted, so other people's numbers stay off the phone. */
export function useIdentityNumber(userId: string): Loadable<string> {
  const { reader } = useSession().session;
  return useLoadable({
    queryKey: ['userIdentities', 'identityNumber', userId],
    queryFn: async () => (await reader.getDocument('userIdentities', userId))?.identityNumber ?? '',
  });
}
