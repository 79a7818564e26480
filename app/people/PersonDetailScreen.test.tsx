import { screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildUserUpdate, mockAccountGateway } from '@/tests/support/builders/people';
import {
  fillField,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/tests/support/formActions';
import { openPerson } from '@/tests/support/pages/people';
import { renderApp } from '@/tests/support/renderApp';

const { admin, assessor, learner, mentor } = sampleUserByRole;
let server, services;

beforeEach(async () => {
  ({ server, services } = await renderApp({ user: admin }));
});

describe('a person’s screen', () => {
  it('shows an edited name', async () => {
    await openPerson(learner);
    await pressButton('Edit details');
    await fillField('Full name', 'Thandi Zwane');
    await pressButton('Save');
    expect(await screen.findByText('Thandi Zwane')).toBeOnTheScreen();
  });

  it('keeps an identity number out of the phone’s storage', async () => {
    await server.runCommand(
      admin,
      'updateUser',
      buildUserUpdate(learner, { identityNumber: 'A01234567' }),
    );
    const setItem = jest.spyOn(services.storage, 'setItem');
    await openPerson(learner);
    await screen.findByText('A01234567');
    await waitFor(() =>
      expect(JSON.stringify(setItem.mock.calls)).toContain('Eastgate Truck Centre'),
    );
    expect(JSON.stringify(setItem.mock.calls)).not.toContain('A01234567');
  });

  it('warns that a staff member’s new email resets two-step sign-in', async () => {
    await openPerson(mentor);
    await pressButton('Edit details');
    await fillField('Email', 'pieter.botha@example.org');
    await pressButton('Save');
    await screen.findByText(/also resets the password and two-step sign-in/);
    await pressDialogButton('Change email');
    expect(await screen.findByText('Not set up yet')).toBeOnTheScreen();
  });

  it('explains the password lock before an MFA reset', async () => {
    await openPerson(mentor);
    await pressButton(/Reset two-step sign-in/);
    await screen.findByText(/Codes stop after a password reset/);
    await pressDialogButton('Reset');
    expect(await screen.findByText('Not set up yet')).toBeOnTheScreen();
  });

  it('changes the role after a confirmation', async () => {
    await openPerson(assessor);
    await selectOption(/Change role/, 'Facilitator');
    await pressDialogButton('Change role');
    await screen.findByText('Role changed');
    expect(screen.getByText('Facilitator')).toBeOnTheScreen();
  });

  it('offers Reactivate after a deactivation', async () => {
    await openPerson(assessor);
    await pressButton(/Deactivate/);
    await fillField('Reason', 'Resigned');
    await pressDialogButton('Deactivate');
    await pressButton(/Reactivate/);
    expect(await screen.findByText('Account reactivated')).toBeOnTheScreen();
  });

  it('says why the only admin cannot be demoted', async () => {
    await openPerson(admin);
    await selectOption(/Change role/, 'Mentor');
    await pressDialogButton('Change role');
    expect(await screen.findByText(/This is the only active admin/)).toBeOnTheScreen();
  });

  it('does not report a resent invitation that the mail server refused', async () => {
    mockAccountGateway(server).sendInvitation.mockRejectedValue(new Error('SMTP timeout'));
    await openPerson(learner);
    await pressButton(/Resend invitation/);
    await screen.findByText('Invitation not sent');
    expect(screen.queryByText('A new invitation is on its way')).toBeNull();
  });
});
