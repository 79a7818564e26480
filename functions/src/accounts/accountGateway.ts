import * as logger from 'firebase-functions/logger';
import type { AccountGateway } from '@/domain/people/accountEffects';
import { sendInvitation } from './sendInvitation';
import { syncAuthAccount } from './syncAuthAccount';

/** A function that uses it must list SMTP_URL in `secrets`. */
export const accountGateway: AccountGateway = {
  syncAuthAccount,
  sendInvitation,
  logFailure: (user, error) =>
    logger.error(`userId ${user.id} keeps accountStatus ${user.accountStatus}`, error),
};
