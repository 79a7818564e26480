import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAuthStore } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { getErrorDetails } from '@/domain/common/errors';
import type { AuthStore } from '@/services/auth/AuthStore';

interface CodeRequest {
  requestCode: () => void;
  isPending: boolean;
  isSent: boolean;
  error: unknown;
  /** 0 once another code may be requested. */
  resendAfterSeconds: number;
}

/** Resolves to the resend delay in seconds. Inside that delay the previous code stays valid. */
async function requestCodeUnlessRecent(authStore: AuthStore): Promise<number> {
  try {
    return (await authStore.requestSignInCode()).resendAfterSeconds;
  } catch (error) {
    const { code, params } = getErrorDetails(error);
    if (code === 'account.code_resend_limited') return Number(params.seconds);
    throw error;
  }
}

/** Requests a code on mount, and counts down to the next allowed request. */
export function useCodeRequest(): CodeRequest {
  const authStore = useAuthStore();
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());
  const {
    mutate,
    data: resendAtMs = 0,
    isPending,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: async () =>
      (await requestCodeUnlessRecent(authStore)) * 1000 + clock.getNow().getTime(),
    onSuccess: () => setNowMs(clock.getNow().getTime()),
  });

  useEffect(() => mutate(), [mutate]);
  // Reads the clock on each tick, because timers pause while the user is in their email app.
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return {
    requestCode: mutate,
    isPending,
    isSent: isSuccess,
    error,
    resendAfterSeconds: Math.max(Math.ceil((resendAtMs - nowMs) / 1000), 0),
  };
}
