// Must stay the first import: a function reads the global options when it is defined.
import './common/globalOptions';

export { appendPendingAuditEvents } from './audit/appendPendingAuditEvents';
export { verifyAuditChain } from './audit/verifyAuditChain';
export { executeCommand } from './commands/executeCommand';
export { handleDailyJob, scheduleDailyJob } from './dailyJob/triggers';
export { previewLearnerImport, previewModuleImport } from './import/previewImport';
export { media } from './media/media';
export {
  handleLessonProgressWrite,
  handleNotificationUpdate,
  handleUserSettingsWrite,
} from './ownerWrites/triggers';
export { requestSignInCode } from './signIn/requestSignInCode';
export { verifySignInCode } from './signIn/verifySignInCode';
export { getVerification } from './verification/getVerification';
export { verifyStatement } from './verification/verifyStatement';
