import type { Loadable } from '@/components/Loadable';

type LoadableMap<Values> = { [Key in keyof Values]: Loadable<Values[Key]> };

/** Keeps the paging members of a paged loadable. */
export function mapLoadable<Source extends Loadable<unknown>, Result>(
  loadable: Source,
  mapData: (data: Exclude<Source['data'], undefined>) => Result,
): Omit<Source, 'data'> & Loadable<Result> {
  const data = loadable.data as Exclude<Source['data'], undefined> | undefined;
  return { ...loadable, data: data === undefined ? undefined : mapData(data) };
}

/** Has data once all of loadables do, their first error, and the age of the oldest. */
export function combineLoadables<Values extends object>(
  loadables: LoadableMap<Values>,
): Loadable<Values> {
  const entries = Object.entries<Loadable<unknown>>(loadables);
  const parts = entries.map(([, loadable]) => loadable);
  const isLoaded = parts.every((part) => part.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as Values)
      : undefined,
    error: parts.find((part) => part.error)?.error ?? null,
    updatedAt: Math.min(...parts.map((part) => part.updatedAt)),
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}
