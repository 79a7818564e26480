import { randomInt } from 'node:crypto';
import type { User } from '@/domain/people/types';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firebase';
import { sendEmail, type Email } from '../common/sendEmail';
import { SIGNING_KEY, SMTP_URL } from '../common/settings';
import { authenticateStaffSignIn } from './authenticateStaffSignIn';
import {
  activateCode,
  assertCredentialUnchanged,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getResendDelaySeconds,
  reserveCode,
} from './codeState';
import { getCodeStateReference, readCodeState } from './codeStore';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function createCodeEmail(user: User, code: string): Email {
  return {
    to: user,
    subject: 'Your Khono sign-in code',
    text: [
      `Your Khono sign-in code is ${code}`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you are not signing in, someone else knows your password. Tell your admin.',
    ].join('\n\n'),
  };
}

export const requestSignInCode = defineCallable(
  { secrets: [SIGNING_KEY, SMTP_URL] },
  async (request) => {
    const { user, credentialVersion } = await authenticateStaffSignIn(request.auth?.token);
    const stateReference = getCodeStateReference(user);
    const state = await firestore.runTransaction(async (transaction) => {
      const currentState = await readCodeState(transaction, user);
      assertCredentialUnchanged(currentState, credentialVersion);
      const reservedState = reserveCode(currentState, new Date());
      transaction.set(stateReference, reservedState);
      return reservedState;
    });

    const code = generateCode();
    try {
      await sendEmail(createCodeEmail(user, code));
    } catch (error) {
      // The code was never active, so an immediate retry gives no extra attempts.
      await stateReference.update({ sentCount: state.sentCount - 1, resendAtMs: 0 });
      throw error;
    }
    await stateReference.set(activateCode(state, code, new Date()));
    return { resendAfterSeconds: getResendDelaySeconds(state.sentCount) };
  },
);
