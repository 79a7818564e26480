import { issueStatement, reissueStatement } from './issueStatement';
import { revokeStatement } from './revokeStatement';

export const credentialsCommands = { issueStatement, reissueStatement, revokeStatement };
