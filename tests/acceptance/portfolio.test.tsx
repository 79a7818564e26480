import { screen } from '@testing-library/react-native';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { publishBrakeModule } from '@/tests/support/acceptance/publishBrakeModule';
import { chooseOption, fillField, pressButton } from '@/tests/support/formActions';
import { fillEvidenceForm, findEvidenceCard } from '@/tests/support/pages/portfolio';
import { openTab } from '@/tests/support/renderApp';

const TITLE = 'Front pad replacement';
let provider;
let learner;
let assessor;

beforeEach(async () => {
  provider = await createTestProvider();
  ({ learner } = await provider.enrolLearner());
  assessor = await provider.addUser('assessor');
  await publishBrakeModule(provider);
});

async function captureAndSubmit(photoCount) {
  await startPhoneAs(learner);
  await openTab('Portfolio');
  await screen.findByText('No evidence yet');
  await fillEvidenceForm({ title: TITLE, photoCount });
  await pressButton('Submit');
  return findEvidenceCard(TITLE, 'Submitted');
}

describe('Evidence submission', () => {
  it('shows 2 captured photos as submitted and puts them in the assessor queue', async () => {
    expect(await captureAndSubmit(2)).toHaveTextContent(/2 photos/);

    await startPhoneAs(assessor);
    expect(await findEvidenceCard(TITLE, learner.fullName)).toBeOnTheScreen();
  });
});

describe('Evidence return', () => {
  beforeEach(async () => {
    await captureAndSubmit(1);
    await startPhoneAs(assessor);
    await pressButton(new RegExp(TITLE));
    await chooseOption('Not yet competent');
  });

  it('blocks saving without a comment', async () => {
    await pressButton('Save decision');
    expect(await screen.findByText('Tell the learner what to fix.')).toBeOnTheScreen();
    expect(await provider.listDocuments('evidence')).toMatchObject([{ status: 'submitted' }]);
  });

  it('sends the learner an assessment_result notification that opens the comment', async () => {
    await fillField('What must the learner fix? (required)', 'Show the torque setting.');
    await pressButton('Save decision');
    await screen.findByText('Nothing to review');
    expect(await provider.listDocuments('notifications')).toMatchObject([
      { userId: learner.id, kind: 'assessment_result' },
    ]);

    await startPhoneAs(learner);
    await pressButton(/Notifications/);
    await pressButton(/returned your evidence/);
    expect(await screen.findByText('Show the torque setting.')).toBeOnTheScreen();
  });
});
