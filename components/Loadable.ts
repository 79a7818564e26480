export interface Loadable<Data> {
  /** Undefined until the first load succeeds; kept when a later load fails. */
  data: Data | undefined;
  /** Null unless the latest load failed. */
  error: unknown;
  /** When data was loaded, in epoch milliseconds. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface PagedLoadable<Row> extends Loadable<Row[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

export type Paging = Omit<PagedLoadable<unknown>, 'data'>;
