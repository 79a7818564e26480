import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { VerificationRequest } from '@/domain/audit/schemas';
import type { Checkpoint, VerificationResponse, VerificationResult } from '@/domain/audit/types';
import { verifyChain, type VerificationProgress } from '@/domain/audit/verifyChain';

export interface IntegrityCheck {
  start(checkpoint: Checkpoint | null): void;
  isIdle: boolean;
  isRunning: boolean;
  /** The checkpoint of the latest start. */
  checkpoint: Checkpoint | null;
  /** Null until the first segment is verified. */
  progress: VerificationProgress | null;
  result: VerificationResult | undefined;
  error: unknown;
}

export function useIntegrityCheck(): IntegrityCheck {
  const { audit } = useServices();
  const { session } = useSession();
  const [progress, setProgress] = useState<VerificationProgress | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function verifySegment(request: VerificationRequest): Promise<VerificationResponse> {
    // Each segment is billed as thousands of reads, so the check ends when its screen closes.
    if (!isMounted.current) {
      throw new Error('the integrity check was cancelled');
    }
    return audit.verifyChainSegment(request);
  }

  async function runCheck(checkpoint: Checkpoint | null): Promise<VerificationResult> {
    setProgress(null);
    const result = await verifyChain(verifySegment, checkpoint, setProgress);
    // The cache may hold the copy of an event from before it was altered.
    await session.refreshCollections(['auditEvents']);
    return result;
  }

  const { mutate, isIdle, isPending, variables, data, error } = useMutation({
    mutationFn: runCheck,
  });
  return {
    start: mutate,
    isIdle,
    isRunning: isPending,
    checkpoint: variables ?? null,
    progress,
    result: data,
    error,
  };
}
