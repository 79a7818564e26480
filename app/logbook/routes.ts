import type { RouteTable } from '@/app/navigation/RouteTable';
import { LogbookScreen } from './LogbookScreen';
import { LogEntryDetailScreen } from './LogEntryDetailScreen';
import { LogEntryFormScreen } from './LogEntryFormScreen';

export type LogbookParamList = {
  Logbook: undefined;
  LogEntryDetail: { entryId: string };
  LogEntryForm: { entryId?: string };
};

export const logbookRoutes: RouteTable<LogbookParamList> = {
  Logbook: { component: LogbookScreen, roles: ['learner'], path: 'logbook' },
  LogEntryDetail: { component: LogEntryDetailScreen, roles: ['learner'], path: 'logbook/:entryId' },
  LogEntryForm: { component: LogEntryFormScreen, roles: ['learner'] },
};
