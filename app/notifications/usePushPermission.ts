import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { PushPermission } from '@/services/push/PushService';

interface PushPermissionState {
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    // The user may have changed it in the phone's settings.
    refetchOnWindowFocus: 'always',
  });
  return { permission, requestPermission: () => void push.register().then(() => refetch()) };
}
