import * as fc from 'fast-check';
import { DECISIONS } from './decisions';
import { FAULTS } from './faults';
import { REQUEST_FAULTS } from './FaultyConnection';
import { PHONE_USERS } from './fixtures';
import { ACTIONS_BY_ROLE } from './userActions';

const MAX_STEP_COUNT = 100;

const generateKey = (table: object) => fc.constantFrom(...Object.keys(table));

/** An action names one per role, because earlier steps decide who holds the phone. */
const actionArbitrary = fc.record({
  learner: generateKey(ACTIONS_BY_ROLE.learner),
  facilitator: generateKey(ACTIONS_BY_ROLE.facilitator),
});

const stepArbitrary = fc.record({
  event: fc.oneof(
    { weight: 5, arbitrary: fc.record({ action: actionArbitrary }) },
    { weight: 2, arbitrary: fc.record({ decision: generateKey(DECISIONS) }) },
    { weight: 2, arbitrary: fc.record({ fault: generateKey(FAULTS) }) },
    { weight: 1, arbitrary: fc.record({ fault: fc.constantFrom('failRequests', 'switchUser') }) },
  ),
  phoneIndex: fc.nat(1),
  optionIndexes: fc.array(fc.noBias(fc.nat(999)), { minLength: 5, maxLength: 5 }),
  requestFaults: fc.array(fc.constantFrom(...REQUEST_FAULTS), { maxLength: 6 }),
  // The short delays start the next step during a storage write, a request or a response.
  delayMs: fc.constantFrom(1_000, 0, 7, 50, 150, 450, 5_000, 40_000),
});

export const scheduleArbitrary = fc.record({
  userIndexes: fc.array(fc.nat(PHONE_USERS.length - 1), { minLength: 2, maxLength: 2 }),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
});
