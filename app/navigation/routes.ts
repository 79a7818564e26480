import { accountRoutes, type AccountParamList } from '@/app/account/routes';
import { attendanceRoutes, type AttendanceParamList } from '@/app/attendance/routes';
import { auditRoutes, type AuditParamList } from '@/app/audit/routes';
import { authoringRoutes, type AuthoringParamList } from '@/app/authoring/routes';
import { credentialsRoutes, type CredentialsParamList } from '@/app/credentials/routes';
import { documentsRoutes, type DocumentsParamList } from '@/app/documents/routes';
import { enrolmentsRoutes, type EnrolmentsParamList } from '@/app/enrolments/routes';
import { exportsRoutes, type ExportsParamList } from '@/app/exports/routes';
import { homeRoutes, type HomeParamList } from '@/app/home/routes';
import { importRoutes, type ImportParamList } from '@/app/import/routes';
import { insightRoutes, type InsightParamList } from '@/app/insight/routes';
import { learningRoutes, type LearningParamList } from '@/app/learning/routes';
import { logbookRoutes, type LogbookParamList } from '@/app/logbook/routes';
import { notificationsRoutes, type NotificationsParamList } from '@/app/notifications/routes';
import { overviewRoutes, type OverviewParamList } from '@/app/overview/routes';
import { peopleRoutes, type PeopleParamList } from '@/app/people/routes';
import { portfolioRoutes, type PortfolioParamList } from '@/app/portfolio/routes';
import { programmesRoutes, type ProgrammesParamList } from '@/app/programmes/routes';
import { resultsRoutes, type ResultsParamList } from '@/app/results/routes';
import { scheduleRoutes, type ScheduleParamList } from '@/app/schedule/routes';
import { settingsRoutes, type SettingsParamList } from '@/app/settings/routes';
import { signOffRoutes, type SignOffParamList } from '@/app/signOff/routes';
import { syncRoutes, type SyncParamList } from '@/app/sync/routes';
import type { RouteTable } from './RouteTable';

export type ParamList = AccountParamList &
  AttendanceParamList &
  AuditParamList &
  AuthoringParamList &
  CredentialsParamList &
  DocumentsParamList &
  EnrolmentsParamList &
  ExportsParamList &
  HomeParamList &
  ImportParamList &
  InsightParamList &
  LearningParamList &
  LogbookParamList &
  NotificationsParamList &
  OverviewParamList &
  PeopleParamList &
  PortfolioParamList &
  ProgrammesParamList &
  ResultsParamList &
  ScheduleParamList &
  SettingsParamList &
  SignOffParamList &
  SyncParamList;

export const routes: RouteTable<ParamList> = {
  ...accountRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...authoringRoutes,
  ...credentialsRoutes,
  ...documentsRoutes,
  ...enrolmentsRoutes,
  ...exportsRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...insightRoutes,
  ...learningRoutes,
  ...logbookRoutes,
  ...notificationsRoutes,
  ...overviewRoutes,
  ...peopleRoutes,
  ...portfolioRoutes,
  ...programmesRoutes,
  ...resultsRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...signOffRoutes,
  ...syncRoutes,
};
