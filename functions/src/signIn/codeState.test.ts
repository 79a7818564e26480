import { sampleUserByRole } from '@/demo/sampleData/users';
import { NOW } from '@/tests/support/testServer';
import {
  activateCode,
  attemptCode,
  getCurrentState,
  MAX_ATTEMPT_COUNT,
  reserveCode,
} from './codeState';

const CODE = '482913';
const { mentor, admin } = sampleUserByRole;

beforeEach(() => {
  process.env.SIGNING_KEY = 'test-signing-key';
});

function getTimeAfter(seconds) {
  return new Date(NOW.getTime() + seconds * 1000);
}

function sendCode(state = getCurrentState(mentor, undefined), now = NOW, code = CODE) {
  return activateCode(reserveCode(state, now), code, now);
}

describe('attemptCode', () => {
  it('accepts the code one second before 10 minutes have passed', () => {
    expect(attemptCode(sendCode(), CODE, getTimeAfter(599)).error).toBeNull();
  });

  it('refuses the code after 10 minutes', () => {
    expect(attemptCode(sendCode(), CODE, getTimeAfter(600)).error.code).toBe(
      'account.code_expired',
    );
  });

  it('reports 4 remaining attempts after the first incorrect code', () => {
    expect(attemptCode(sendCode(), '000000', NOW).error).toMatchObject({
      code: 'account.code_incorrect',
      params: { remainingCount: 4 },
    });
  });

  it('refuses a code that a resend has replaced', () => {
    const state = sendCode(sendCode(), getTimeAfter(30), '111111');
    expect(attemptCode(state, CODE, getTimeAfter(31)).error.code).toBe('account.code_incorrect');
  });

  it('refuses a hash that was made with another SIGNING_KEY', () => {
    const state = sendCode();
    process.env.SIGNING_KEY = 'another-signing-key';
    expect(attemptCode(state, CODE, NOW).error.code).toBe('account.code_incorrect');
  });

  it('refuses a hash that was made for another user', () => {
    const state = { ...sendCode(), userId: admin.id };
    expect(attemptCode(state, CODE, NOW).error.code).toBe('account.code_incorrect');
  });
});

describe('activateCode', () => {
  it('does not store the code', () => {
    expect(JSON.stringify(sendCode())).not.toContain(CODE);
  });
});

describe('reserveCode', () => {
  it('names the remaining seconds of the resend delay', () => {
    expect(() => reserveCode(sendCode(), getTimeAfter(10))).toThrow(
      expect.objectContaining({ code: 'account.code_resend_limited', params: { seconds: 20 } }),
    );
  });

  it('allows 105 attempts in a year of resends', () => {
    let state = sendCode();
    while (state.resendAtMs < getTimeAfter(365 * 24 * 3600).getTime()) {
      state = sendCode(state, new Date(state.resendAtMs));
    }
    expect(state.sentCount * MAX_ATTEMPT_COUNT).toBe(105);
  });

  it('has no delay after an accepted code', () => {
    const { state } = attemptCode(sendCode(), CODE, NOW);
    expect(reserveCode(state, NOW).sentCount).toBe(1);
  });

  it('has no delay after an MFA reset', () => {
    const state = getCurrentState({ ...mentor, mfaResetAt: 1000 }, sendCode());
    expect(reserveCode(state, NOW).sentCount).toBe(1);
  });
});
