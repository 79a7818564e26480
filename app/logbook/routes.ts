import type { RouteTable } from '@/app/navigation/RouteTable';

export type LogbookParamList = {
  Logbook: undefined;
  LogEntryDetail: { entryId: string };
  LogEntryForm: { entryId?: string; repeatedEntryId?: string };
};

export const logbookRoutes: Partial<RouteTable<LogbookParamList>> = {};
