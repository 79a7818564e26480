import { screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { addTestCohort } from '@/tests/support/builders/programmes';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressMenuItem,
  selectOption,
} from '@/tests/support/formActions';
import { openSampleCohort } from '@/tests/support/pages/programmes';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { admin, learner } = sampleUserByRole;
let app;

beforeEach(async () => {
  const server = await createTestServer();
  await addTestCohort(server, { name: 'Diesel Group B' });
  app = await renderApp({ user: admin, server });
  await openSampleCohort();
  await pressButton(new RegExp(learner.fullName));
  await screen.findByText('Progress');
});

describe('an enrolment’s screen', () => {
  it('requires a reason for a suspension', async () => {
    await pressMenuItem('Suspend enrolment');
    await pressButton('Suspend enrolment');
    expect(await screen.findByText(/Give a reason/)).toBeOnTheScreen();
  });

  it('adds a backdated suspension to the history', async () => {
    await pressMenuItem('Suspend enrolment');
    await pickDateTime('From', '2027-01-04');
    await fillField('Reason', 'Illness');
    await pressButton('Suspend enrolment');
    await screen.findByText('History');
    expect(screen.getByText('4 Jan 2027')).toBeOnTheScreen();
  });

  it('moves the apprentice to another cohort', async () => {
    await pressMenuItem('Change cohort');
    await selectOption('New cohort', 'Diesel Group B');
    await pressButton('Change cohort');
    expect(await screen.findByText('Moved to another cohort')).toBeOnTheScreen();
  });

  it('adds a mentor', async () => {
    await pressButton('Edit');
    await pressButton(/Add a mentor/);
    await pressButton(/Bongani Cele/);
    await pressButton('Save');
    await screen.findByText('History');
    expect(screen.getByText('Bongani Cele')).toBeOnTheScreen();
  });

  it('warns once the last mentor is removed', async () => {
    await pressButton('Edit');
    await pressButton('Remove Pieter Botha');
    await pressButton('Save');
    expect(await screen.findByText(/until you add a mentor/)).toBeOnTheScreen();
  });

  it('shows an end date before the start date as the field’s error', async () => {
    await pressButton('Edit');
    await pickDateTime('Planned end date', '2020-01-01');
    await pressButton('Save');
    expect(await screen.findByText('Choose an end date after the start date.')).toBeOnTheScreen();
  });

  it('keeps an edit made offline, and saves it on Retry', async () => {
    await pressButton('Edit');
    await fillField('Workplace', 'Karoo Motors');
    await app.goOffline();
    await pressButton('Save');
    await screen.findByText(/We couldn’t change this enrolment/);
    await app.goOnline();
    await pressButton('Retry');
    expect(await screen.findByText('Karoo Motors')).toBeOnTheScreen();
  });
});
