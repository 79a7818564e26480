import type { RouteTable } from '@/app/navigation/RouteTable';
import { ROLES } from '@/domain/people/types';
import { CredentialsScreen } from './CredentialsScreen';
import { StatementDetailScreen } from './StatementDetailScreen';
import { StatementPreviewScreen } from './StatementPreviewScreen';
import { StatementScannerScreen } from './StatementScannerScreen';
import { StatementsScreen } from './StatementsScreen';
import { StatementVerificationScreen } from './StatementVerificationScreen';

export type CredentialsParamList = {
  Statements: undefined;
  Credentials: undefined;
  StatementDetail: { statementId: string };
  StatementPreview: { enrolmentId: string; replacedStatementId?: string };
  StatementScanner: undefined;
  StatementVerification: { verifyCode: string };
};

export const credentialsRoutes: RouteTable<CredentialsParamList> = {
  Statements: { component: StatementsScreen, roles: ['assessor'] },
  Credentials: { component: CredentialsScreen, roles: ['learner'], path: 'credentials' },
  StatementDetail: {
    component: StatementDetailScreen,
    roles: ['learner', 'assessor', 'admin'],
    path: 'statements/:statementId',
  },
  StatementPreview: { component: StatementPreviewScreen, roles: ['assessor'] },
  StatementScanner: { component: StatementScannerScreen, roles: ROLES, path: 'scan' },
  StatementVerification: { component: StatementVerificationScreen, roles: ROLES },
};
