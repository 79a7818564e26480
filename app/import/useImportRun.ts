import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { CommandRequest } from '@/domain/commands/registry';
import { sumBy } from '@/domain/common/arrays';
import type { BatchResult } from '@/domain/import/types';

export interface ImportRun extends BatchResult {
  isComplete: boolean;
  error: unknown;
  /** Repeats the failed request with its commandId, and then sends the remaining ones. */
  retry(): void;
}

/** Sends requests one at a time while the component is mounted, and totals their results. */
export function useImportRun(requests: CommandRequest[]): ImportRun {
  const { commands, haptics } = useServices();
  const { session } = useSession();
  const [results, setResults] = useState<BatchResult[]>([]);
  const nextRequest = requests[results.length];

  const { mutate: sendRequest, error } = useMutation({
    mutationFn: (request: CommandRequest) => commands.execute(request),
    onSuccess({ result, changedCollections }, request) {
      // Two taps on Retry answer one request twice.
      setResults((previousResults) =>
        request === requests[previousResults.length]
          ? [...previousResults, result as BatchResult]
          : previousResults,
      );
      void session.refreshCollections(changedCollections);
      if (request === requests.at(-1)) {
        haptics.signalSuccess();
      }
    },
  });

  useEffect(() => {
    if (nextRequest) {
      sendRequest(nextRequest);
    }
  }, [nextRequest, sendRequest]);

  return {
    importedCount: sumBy(results, (result) => result.importedCount),
    skippedCount: sumBy(results, (result) => result.skippedCount),
    errors: results.flatMap((result) => result.errors),
    isComplete: !nextRequest,
    error,
    retry: () => nextRequest && sendRequest(nextRequest),
  };
}
