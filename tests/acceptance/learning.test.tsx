import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { publishBrakeModule } from '@/tests/support/acceptance/publishBrakeModule';
import { fillField, pressButton } from '@/tests/support/formActions';
import { openTab } from '@/tests/support/renderApp';

let provider;
let learner;
let content;

beforeEach(async () => {
  provider = await createTestProvider();
  ({ learner } = await provider.enrolLearner());
  content = await publishBrakeModule(provider);
});

describe('Retry', () => {
  it('loads the modules of My Learning after the unreachable server returns', async () => {
    const phone = await startPhoneAs(learner);
    phone.setConnection('unreachable');
    await openTab('Learning');
    expect(await screen.findByText('We couldn’t load your modules')).toBeOnTheScreen();

    phone.setConnection('open');
    await pressButton('Retry');
    expect(await screen.findByText('Brake systems')).toBeOnTheScreen();
  });
});

describe('A published lesson', () => {
  it('is completed offline and reaches the progress summary after reconnecting', async () => {
    const lessonId = randomUUID();
    await content.runCommand('saveLesson', {
      id: lessonId,
      moduleId: content.moduleId,
      title: 'Bleeding',
      body: 'Use new fluid.',
      status: 'published',
      media: [],
    });
    const phone = await startPhoneAs(learner);
    await openTab('Learning');
    await pressButton(/Start here/);
    await screen.findByText('Use new fluid.');
    await phone.goOffline();
    await pressButton('Mark complete');
    await screen.findByText('Waiting to sync');

    await phone.goOnline();
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
    expect(screen.getByText('Completed')).toBeOnTheScreen();
    expect(await provider.listDocuments('progressSummaries')).toMatchObject([
      { completedLessonIds: [lessonId] },
    ]);
  });

  it('carries an attachment from the facilitator to the learner', async () => {
    await startPhoneAs(await provider.addUser('facilitator'));
    await openTab('Content');
    await pressButton(/PM-10/);
    await pressButton('New lesson');
    await fillField('Title', 'Bleeding');
    await fillField('Lesson text', 'Use new fluid.');
    await pressButton('Choose file');
    await screen.findByRole('button', { name: /^Remove/ });
    await pressButton('Publish');
    await screen.findByRole('button', { name: /Bleeding.*Published/ });

    await startPhoneAs(learner);
    await openTab('Learning');
    await pressButton(/PM-10/);
    await pressButton('Save for offline');
    await pressButton(/Save attachments/);
    await waitFor(() => expect(screen.queryByText(/Save attachments/)).toBeNull());
  });
});
