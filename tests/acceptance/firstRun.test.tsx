import { screen } from '@testing-library/react-native';
import { addCalendarDays, addCalendarMonths, getCalendarDate } from '@/domain/common/time';
import {
  acceptInvitation,
  buildFirstRunOptions,
  createUniqueEmail,
  getUserByEmail,
  runFirstRun,
} from '@/tests/functions/support/invitations';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pickDateTime, pressButton } from '@/tests/support/formActions';
import { submitLearnerInvitation, submitStaffInvitation } from '@/tests/support/pages/people';
import { submitProgrammeForm } from '@/tests/support/pages/programmes';
import { fillNewSession } from '@/tests/support/pages/schedule';

async function goBackAfterText(text) {
  await screen.findByText(text);
  await pressButton('Back');
}

async function acceptInvitationAndSignIn(email) {
  await acceptInvitation(email);
  await startPhoneAs(await getUserByEmail(email));
}

describe('First run', () => {
  it('leads from no provider to an invited learner who sees their schedule', async () => {
    const options = buildFirstRunOptions();
    const learner = { fullName: 'Tšhego Muḓau', email: createUniqueEmail() };
    const today = getCalendarDate(new Date());

    await runFirstRun(options);
    await acceptInvitationAndSignIn(options['admin-email']);

    await pressButton(/Add a programme/);
    await submitProgrammeForm();
    await goBackAfterText('Cohorts');

    await pressButton(/Invite a facilitator/);
    await submitStaffInvitation('Facilitator', {
      fullName: 'Nomsa Zulu',
      email: createUniqueEmail(),
    });
    await goBackAfterText('Invitation sent');

    await pressButton(/Schedule sessions/);
    await fillNewSession({ title: 'Arc welding' });
    await pickDateTime('Date', addCalendarDays(today, 3));
    await pressButton(/^Create/);
    await goBackAfterText('Class: Arc welding');

    await pressButton(/Enrol apprentices/);
    await submitLearnerInvitation(learner, addCalendarMonths(today, 36));
    await screen.findByText('Invitation sent');

    await acceptInvitationAndSignIn(learner.email);
    await pressButton(/Schedule/);
    await screen.findByRole('heading', { name: 'Schedule' });
    expect(await screen.findByText('Class: Arc welding')).toBeOnTheScreen();
  });
});
