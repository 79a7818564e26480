import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { NetworkState } from '@/services/device/Connectivity';

/** Returns null until the phone has reported its state. */
export function useNetworkState(): NetworkState | null {
  const { connectivity } = useServices();
  const [state, setState] = useState<NetworkState | null>(null);
  useEffect(() => {
    void connectivity.getState().then(setState);
    return connectivity.onChange(setState);
  }, [connectivity]);
  return state;
}
