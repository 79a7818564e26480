import { screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { mockAccountGateway } from '@/tests/support/builders/people';
import {
  chooseOption,
  fillField,
  pressButton,
  pressDialogButton,
} from '@/tests/support/formActions';
import { enterPersonDetails, submitStaffInvitation } from '@/tests/support/pages/people';
import { openTab, renderApp } from '@/tests/support/renderApp';

const { admin, learner, mentor } = sampleUserByRole;
const invitee = { fullName: 'Tšhego Muḓau', email: 'tshego@example.org' };
let app;

beforeEach(async () => {
  app = await renderApp({ user: admin });
  await openTab('People');
  await screen.findByText(learner.fullName);
});

describe('the list of people', () => {
  it('finds a name with accents by plain letters', async () => {
    await fillField('Search by name or email', 'renee v');
    await waitFor(() => expect(screen.queryByText(learner.fullName)).toBeNull());
    expect(await screen.findByText('Renée van der Westhuizen')).toBeOnTheScreen();
  });

  it('filters by role', async () => {
    await chooseOption('Mentors');
    expect(await screen.findByText(mentor.fullName)).toBeOnTheScreen();
    expect(screen.queryByText(learner.fullName)).toBeNull();
  });

  it('says so when nobody matches', async () => {
    await fillField('Search by name or email', 'xyz');
    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });
});

describe('the invitation form', () => {
  beforeEach(() => pressButton('Invite'));

  it('opens the invited person', async () => {
    await submitStaffInvitation('Mentor', invitee);
    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
    expect(screen.getByText(invitee.fullName)).toBeOnTheScreen();
  });

  it('invites a learner without an enrolment', async () => {
    await pressButton('Next');
    await enterPersonDetails(invitee);
    await pressButton('Enrol later');
    await pressButton('Send invitation');
    expect(
      await screen.findByText('They see no lessons or schedule until you do'),
    ).toBeOnTheScreen();
  });

  it('stays on the details step while the email is invalid', async () => {
    await pressButton('Next');
    await enterPersonDetails({ ...invitee, email: 'tshego' });
    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  it('keeps the details on Back after the server has refused the email', async () => {
    await submitStaffInvitation('Mentor', { ...invitee, email: learner.email });
    await screen.findByText(/Another account already uses this email address/);
    await pressButton('Back');
    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(invitee.fullName);
  });

  it('asks before discarding typed details', async () => {
    await pressButton('Next');
    await fillField('Full name', invitee.fullName);
    await pressButton('Back');
    await pressButton('Back');
    await pressDialogButton('Discard');
    expect(await screen.findByText(learner.fullName)).toBeOnTheScreen();
  });

  it('shows an invitation that was not sent, and sends it on Retry', async () => {
    mockAccountGateway(app.server).sendInvitation.mockRejectedValueOnce(new Error('SMTP timeout'));
    await submitStaffInvitation('Mentor', invitee);
    await screen.findByText(/their invitation was not sent/);
    await pressButton('Retry');
    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });
});
