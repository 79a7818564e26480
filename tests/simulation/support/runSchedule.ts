import { NOW } from '@/tests/support/testServer';
import { DECISIONS } from './decisions';
import { FAULTS, removeFaults } from './faults';
import { PHONE_USERS } from './fixtures';
import {
  expectAuditChainIntact,
  expectDraftsKept,
  expectEntityOrderKept,
  expectOnlyOwnWorkVisible,
  expectQueueDrained,
  expectQueuedWorkKept,
} from './invariants';
import { Model } from './Model';
import { ObservedServer } from './ObservedServer';
import { SimulatedPhone } from './SimulatedPhone';
import type { StepContext } from './StepContext';
import { expectTotalsMatchRecords } from './totals';
import { ACTIONS_BY_ROLE } from './userActions';

const SIGN_IN_DURATION_MS = 100;
const SETTLING_DURATION_MS = 120_000;

async function runEvent({ action, decision, fault }, context: StepContext) {
  if (!action) {
    return (DECISIONS[decision] ?? FAULTS[fault])(context);
  }
  const { phone } = context;
  const { status, user, session } = phone.getAuthState();
  return status === 'signedIn'
    ? ACTIONS_BY_ROLE[user.role][action[user.role]]({ ...context, user: phone.user, session })
    : phone.switchUser(phone.user);
}

/** Does not await the step's event, so that steps overlap and a killed app blocks nothing. */
async function runStep(step, { model, server, phones }) {
  const phone = phones[step.phoneIndex];
  const optionIndexes = [...step.optionIndexes];
  const pickOption = (options) => options[optionIndexes.shift() % options.length];
  const { event, requestFaults } = step;
  // The screens accept no other input during a sign-in.
  const isSignIn = event.fault === 'switchUser' || (event.action && !phone.getAuthState().session);
  model.observeTask(runEvent(event, { model, server, phone, requestFaults, pickOption }));
  await jest.advanceTimersByTimeAsync(step.delayMs + (isSignIn ? SIGN_IN_DURATION_MS : 0));
  phones.forEach((eachPhone) => expectOnlyOwnWorkVisible(eachPhone, model));
}

/** Signs user in without faults, lets the queue drain, and accounts for all of their work. */
async function verifyUserWork(phone: SimulatedPhone, user, model: Model) {
  const userWork = model.listWork(phone, user);
  if (userWork.length === 0) {
    return;
  }
  model.observeTask(phone.switchUser(user));
  await jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS);
  const { status, session } = phone.getAuthState();
  expect(model.violations).toEqual([]);
  expect(status).toBe('signedIn');
  expectOnlyOwnWorkVisible(phone, model);
  expectQueueDrained(session);
  expectQueuedWorkKept(session, userWork, model);
  expectEntityOrderKept(userWork, model);
  await expectDraftsKept(session, userWork);
}

/** Runs a schedule under Jest's fake timers, and rejects when an invariant fails. */
export async function runSchedule({ userIndexes, steps }, initialWrites) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  const model = new Model();
  const server = new ObservedServer(model);
  await server.database.commitWrites(initialWrites);
  const phones = userIndexes.map((index) => new SimulatedPhone(server, model, PHONE_USERS[index]));
  phones.forEach((phone) => model.observeTask(phone.switchUser(phone.user)));
  await jest.advanceTimersByTimeAsync(SIGN_IN_DURATION_MS);

  for (const step of steps) {
    await runStep(step, { model, server, phones });
  }

  phones.forEach(removeFaults);
  await jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS);
  for (const phone of phones) {
    // A new sign-in would restart a queue that is stuck, and so hide it.
    const { session } = phone.getAuthState();
    if (session) {
      expectQueueDrained(session);
    }
    for (const user of PHONE_USERS) {
      await verifyUserWork(phone, user, model);
    }
  }
  expect(model.violations).toEqual([]);
  await expectTotalsMatchRecords(server);
  await expectAuditChainIntact(server);
  return server;
}
