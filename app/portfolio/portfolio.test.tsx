import { screen, waitFor } from '@testing-library/react-native';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { PAGE_SIZE } from '@/domain/database/query';
import { acceptEvidence, returnEvidence, submitEvidence } from '@/tests/support/builders/portfolio';
import {
  chooseOption,
  fillField,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/tests/support/formActions';
import { takePhoto } from '@/tests/support/pages/media';
import {
  declareOwnWork,
  fillEvidenceForm,
  findEvidenceCard,
} from '@/tests/support/pages/portfolio';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const TITLE = 'Front pad replacement';
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function openPortfolio() {
  const app = await renderApp({ user: sampleUserByRole.learner, server });
  await openTab('Portfolio');
  await screen.findByRole('radio', { name: /^All/ });
  return app;
}

describe('Portfolio', () => {
  it('counts a task with returned evidence as not covered', async () => {
    await acceptEvidence(server, await submitEvidence(server));
    await returnEvidence(server, await submitEvidence(server, { task: 'Bleed the brake lines' }));
    await openPortfolio();
    expect(await screen.findByText('1 of 4 tasks')).toBeVisible();
  });

  it('keeps two modules with one title in separate sections', async () => {
    const { tools, brakeSystems } = sampleModules;
    await server.updateDocument('modules', tools.id, { title: brakeSystems.title });
    await submitEvidence(server, { moduleId: brakeSystems.id });
    await submitEvidence(server, { moduleId: tools.id });
    await openPortfolio();
    expect(await screen.findByRole('heading', { name: 'PM-02 Brake systems' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'PM-10 Brake systems' })).toBeVisible();
  });

  it('filters the whole portfolio, not the loaded page', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => submitEvidence(server)));
    const moduleId = sampleModules.routineServices.id;
    await returnEvidence(server, await submitEvidence(server, { moduleId, title: 'Head torque' }));
    await openPortfolio();
    await chooseOption('To redo 1');
    expect(await findEvidenceCard('Head torque', 'Not yet competent')).toBeVisible();
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('omits a task from Still needed when evidence names it in another letter case', async () => {
    await submitEvidence(server, {
      moduleId: sampleModules.tools.id,
      task: 'torque a bolt pattern',
    });
    await openPortfolio();
    await chooseOption(/Still needed/);
    await screen.findByText('Measure with a micrometer');
    expect(screen.queryByText('Torque a bolt pattern')).toBeNull();
  });

  it('starts the form with a task that is still needed', async () => {
    await openPortfolio();
    await chooseOption(/Still needed/);
    await pressButton(/Torque a bolt pattern/);
    expect(await screen.findByRole('button', { name: 'Task' })).toHaveAccessibilityValue({
      text: 'Torque a bolt pattern',
    });
  });
});

describe('capture form', () => {
  it('names what is missing', async () => {
    await openPortfolio();
    await pressButton('Capture');
    await pressButton('Submit');
    expect(await screen.findByText('Add a photo or a video of your work.')).toBeVisible();
    expect(screen.getByText('Tick the box to confirm that this is your own work.')).toBeVisible();
  });

  it('disables Submit while a photo is being added', async () => {
    const { services } = await openPortfolio();
    jest.spyOn(services.filePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await pressButton('Capture');
    await pressButton('Take photo');
    expect(await screen.findByRole('button', { name: 'Submit', disabled: true })).toBeVisible();
  });

  it('says that a suspended enrolment cannot submit before anything is uploaded', async () => {
    const enrolmentId = getSampleEnrolmentId(sampleUserByRole.learner);
    await server.updateDocument('enrolments', enrolmentId, { status: 'suspended' });
    await openPortfolio();
    await pressButton('Capture');
    expect(await screen.findByRole('button', { name: 'Submit', disabled: true })).toBeVisible();
    expect(screen.getByText(/Your enrolment isn’t active/)).toBeVisible();
  });

  it('submits a typed task', async () => {
    await openPortfolio();
    await fillEvidenceForm();
    await selectOption('Task', 'Another task');
    await fillField('Name the task', 'Free a seized caliper');
    await pressButton('Submit');
    await findEvidenceCard(TITLE, 'Submitted');
    expect(await server.listDocuments('evidence')).toMatchObject([
      { task: 'Free a seized caliper' },
    ]);
  });

  it('waits to sync while offline and is submitted after reconnecting', async () => {
    const { goOffline, goOnline } = await openPortfolio();
    await goOffline();
    await fillEvidenceForm();
    await pressButton('Submit');
    await findEvidenceCard(TITLE, 'Waiting to sync');
    await goOnline();
    await findEvidenceCard(TITLE, 'Submitted');
    expect(screen.getAllByText(TITLE)).toHaveLength(1);
  });

  it('keeps refused evidence, shows the reason and submits the correction', async () => {
    await openPortfolio();
    await fillEvidenceForm();
    await server.updateDocument('modules', sampleModules.brakeSystems.id, { status: 'draft' });
    await pressButton('Submit');
    await pressButton(/Front pad replacement.*Failed to sync/);
    await screen.findByText(/This module is no longer available/);
    await selectOption('Module', 'WM-01 Routine services');
    await selectOption('Task', 'Complete a major service');
    await pressButton('Submit');
    expect(await findEvidenceCard(TITLE, 'Submitted')).toBeVisible();
  });

  it('names the limit for a file over 50 MB and keeps the draft', async () => {
    const { services } = await openPortfolio();
    await pressButton('Capture');
    await fillField('Title', TITLE);
    services.filePicker.nextFiles = [
      { name: 'clip.mp4', sizeBytes: 52_428_801, durationMs: 60_000 },
    ];
    await pressButton('Choose from library');
    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TITLE)).toBeVisible();
  });
});

describe('drafts', () => {
  it('restores the text and the photo after a restart', async () => {
    const { restart } = await openPortfolio();
    await fillEvidenceForm();
    await restart();
    await openTab('Portfolio');
    await pressButton(/Front pad replacement.*Draft/);
    await pressButton('Submit');
    expect(await findEvidenceCard(TITLE, '1 photo.*Submitted')).toBeVisible();
  });

  it('restores the draft and the photo when Android ends the app while the camera is open', async () => {
    const { services, restart } = await openPortfolio();
    const openCamera = jest
      .spyOn(services.filePicker, 'takePhoto')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Capture');
    await fillField('Title', TITLE);
    await pressButton('Take photo');
    await waitFor(() => expect(openCamera).toHaveBeenCalled());
    services.filePicker.pendingFiles = [{ name: 'photo.jpg' }];
    await restart();
    await openTab('Portfolio');
    await pressButton(/Front pad replacement.*Draft/);
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeVisible();
  });

  it('keeps no draft of an untouched form', async () => {
    await openPortfolio();
    await pressButton('Capture');
    await pressButton('Submit');
    await pressButton('Back');
    expect(await screen.findByText('No evidence yet')).toBeVisible();
  });

  it('keeps no draft after the camera was cancelled on an empty form', async () => {
    const { services } = await openPortfolio();
    await pressButton('Capture');
    services.filePicker.nextFiles = [];
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Delete draft' });
    await pressButton('Back');
    expect(await screen.findByText('No evidence yet')).toBeVisible();
  });

  it('deletes a draft after confirmation', async () => {
    await openPortfolio();
    await fillEvidenceForm();
    await pressButton('Delete draft');
    await pressDialogButton('Delete');
    expect(await screen.findByText('No evidence yet')).toBeVisible();
  });
});

describe('returned evidence', () => {
  let firstVersion;

  beforeEach(async () => {
    firstVersion = await submitEvidence(server);
    await returnEvidence(server, firstVersion, 'Too dark.');
  });

  async function replacePhoto() {
    await openPortfolio();
    await pressButton(/Front pad replacement/);
    await pressButton('Fix and resubmit');
    await pressButton('Remove photo 1');
    await takePhoto();
  }

  it('is resubmitted as a new version', async () => {
    await replacePhoto();
    await declareOwnWork();
    await pressButton('Submit');
    await findEvidenceCard(TITLE, 'Submitted');
    expect((await server.listDocuments('evidence')).map(({ version }) => version).sort()).toEqual([
      1, 2,
    ]);
  });

  it('keeps the original photo when a replacement is cancelled', async () => {
    await replacePhoto();
    await pressButton('Delete draft');
    await pressDialogButton('Delete');
    await pressButton('Fix and resubmit');
    await declareOwnWork();
    await pressButton('Submit');
    await findEvidenceCard(TITLE, 'Submitted');
    const mediaKeys = [firstVersion.media[0].key];
    expect(await server.listDocuments('evidence')).toMatchObject([{ mediaKeys }, { mediaKeys }]);
  });

  it('shows the earlier decision in the history', async () => {
    await submitEvidence(server, { itemId: firstVersion.itemId });
    await openPortfolio();
    await pressButton(/Front pad replacement/);
    await pressButton('Version 2 · see history');
    expect(await screen.findByText('Too dark.')).toBeVisible();
  });
});
