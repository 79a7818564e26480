import { screen } from '@testing-library/react-native';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { buildInvitation, inviteTestUser } from '@/tests/support/builders/people';
import { buildProgrammeInput } from '@/tests/support/builders/programmes';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
  pressDialogButton,
  pressMenuItem,
  selectOption,
} from '@/tests/support/formActions';
import { submitLearnerInvitation } from '@/tests/support/pages/people';
import {
  openProgramme,
  openSampleCohort,
  submitProgrammeForm,
} from '@/tests/support/pages/programmes';
import { openTab, renderApp } from '@/tests/support/renderApp';

const { admin, learner } = sampleUserByRole;
let server;

beforeEach(async () => {
  ({ server } = await renderApp({ user: admin }));
});

async function confirmDeletion() {
  await pressMenuItem('Delete');
  await pressDialogButton('Delete');
}

describe('programmes', () => {
  it('opens a new programme with its default cohort', async () => {
    await openTab('Programmes');
    await pressButton('Add programme');
    await submitProgrammeForm();
    expect(await screen.findByText('Welder 2027')).toBeOnTheScreen();
  });

  it('shows an edited title', async () => {
    await openProgramme(sampleProgramme);
    await pressMenuItem('Edit');
    await fillField('Title', 'Diesel Fitter');
    await pressButton('Save');
    expect(await screen.findByText('Diesel Fitter')).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    await server.runCommand(admin, 'saveProgramme', buildProgrammeInput());
    await openProgramme(buildProgrammeInput());
    await confirmDeletion();
    await screen.findByText(sampleProgramme.title);
    expect(screen.queryByText('Welder')).toBeNull();
  });

  it('says that a programme was deleted instead of showing an error', async () => {
    const programme = buildProgrammeInput();
    await server.runCommand(admin, 'saveProgramme', programme);
    await openTab('Programmes');
    await screen.findByText(programme.title);
    await server.runCommand(admin, 'deleteProgramme', { programmeId: programme.id });
    await pressButton(/Welder/);
    expect(await screen.findByText('Programme deleted')).toBeOnTheScreen();
  });

  it('suggests archiving a programme that has records', async () => {
    await openProgramme(sampleProgramme);
    await confirmDeletion();
    expect(await screen.findByText(/Archive it instead/)).toBeOnTheScreen();
  });

  it('lists an archived programme under Archived only', async () => {
    await openProgramme(sampleProgramme);
    await pressMenuItem('Archive');
    await pressButton('Back');
    await screen.findByText('No programmes yet');
    await chooseOption('Archived');
    expect(await screen.findByText(sampleProgramme.title)).toBeOnTheScreen();
  });
});

describe('cohorts', () => {
  it('lists an added cohort', async () => {
    await openProgramme(sampleProgramme);
    await pressButton('Add cohort');
    await fillField('Cohort name', 'Diesel Group B');
    await pressDialogButton('Save');
    expect(await screen.findByText('Diesel Group B')).toBeOnTheScreen();
  });

  it('filters the apprentices by status', async () => {
    await server.updateDocument('enrolments', getSampleEnrolmentId(learner), {
      status: 'suspended',
    });
    await openSampleCohort();
    await chooseOption('Suspended');
    expect(await screen.findByText(learner.fullName)).toBeOnTheScreen();
    expect(screen.queryByText(sampleLearners.ayanda.fullName)).toBeNull();
  });

  it('counts an apprentice who is invited into the cohort', async () => {
    await openSampleCohort();
    await submitLearnerInvitation(buildInvitation(), '2029-12-14');
    await screen.findByText('Invitation sent');
    await pressButton('Back');
    expect(await screen.findByText('9 active')).toBeOnTheScreen();
  });

  it('enrols an existing apprentice', async () => {
    await inviteTestUser(server, { fullName: 'Abel Khoza' });
    await openSampleCohort();
    await selectOption('Add apprentices', 'Enrol an existing apprentice');
    await pressButton(/Abel Khoza/);
    await pickDateTime('Planned end date', '2029-12-14');
    await pressButton('Enrol');
    expect(await screen.findByText('8 Jan 2027 – 14 Dec 2029')).toBeOnTheScreen();
  });
});
