import type { RouteTable } from '@/app/navigation/RouteTable';

export type CredentialsParamList = {
  Statements: undefined;
  Credentials: undefined;
  StatementDetail: { statementId: string };
  StatementScanner: undefined;
};

export const credentialsRoutes: Partial<RouteTable<CredentialsParamList>> = {};
