import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addCalendarDays, getCalendarDate } from '@/domain/common/time';
import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken } from '@/tests/functions/support/idTokens';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { buildSessionsInput } from '@/tests/support/builders/schedule';
import { pressButton, selectOption } from '@/tests/support/formActions';
import { cancelOpenSession } from '@/tests/support/pages/schedule';
import { openTab } from '@/tests/support/renderApp';

let provider;
let secondFacilitator;

beforeEach(async () => {
  provider = await createTestProvider();
  const admin = await provider.addUser('admin');
  const facilitator = await provider.addUser('facilitator');
  secondFacilitator = await provider.addUser('facilitator', { fullName: 'Johan Smit' });
  await sendCommand(await getIdToken(admin), 'createSessions', {
    ...buildSessionsInput({
      sessionId: randomUUID(),
      facilitatorId: facilitator.id,
      date: addCalendarDays(getCalendarDate(new Date()), 3),
    }),
    cohortId: provider.cohort.id,
  });

  await startPhoneAs(admin);
  await openTab('Programmes');
  await pressButton(/Diesel Mechanic/);
  await pressButton(/Diesel Group A/);
  await pressButton(/Sessions/);
  await pressButton(/Brake systems/);
});

describe("An admin's change to a session", () => {
  it('puts it in the schedule of its new facilitator', async () => {
    await pressButton('Edit or move');
    await selectOption('Facilitator', secondFacilitator.fullName);
    await pressButton('Save');
    await screen.findByText('Saved');

    await startPhoneAs(secondFacilitator);
    await openTab('Schedule');
    expect(await screen.findByText('Practical: Brake systems')).toBeVisible();
  });

  it('shows a learner the reason for its cancellation', async () => {
    const { learner } = await provider.enrolLearner();
    await cancelOpenSession('Load shedding');
    await screen.findByText('This session is cancelled');

    await startPhoneAs(learner);
    await pressButton('Schedule');
    await pressButton(/Cancelled/);
    expect(await screen.findByText('Load shedding')).toBeVisible();
  });
});
