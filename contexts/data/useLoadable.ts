import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Loadable } from '@/components/Loadable';

interface LoadableOptions<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

/** Stays in its loading state while options is null, for a read that depends on another. */
export function useLoadable<Data>(options: LoadableOptions<Data> | null): Loadable<Data> {
  const { data, error, dataUpdatedAt, refetch } = useQuery<Data>(
    options ?? { queryKey: ['skipped'], queryFn: skipToken },
  );
  return { data, error, updatedAt: dataUpdatedAt, refetch: async () => options && refetch() };
}
