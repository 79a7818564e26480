import { act, screen, waitFor } from '@testing-library/react-native';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { completeLesson, saveLesson } from '@/tests/support/builders/learning';
import { uploadTestFile } from '@/tests/support/builders/media';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { chooseOption, pressButton } from '@/tests/support/formActions';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { facilitator, learner } = sampleUserByRole;
let server;
let firstLesson;

beforeEach(async () => {
  server = await createTestServer();
  firstLesson = await saveLesson(server, {
    title: 'Inspecting pads',
    body: 'Measure the **lining**.',
  });
  await saveLesson(server, { title: 'Bleeding', body: 'Use new fluid.' });
});

async function openLearning(services = {}) {
  const app = await renderApp({ user: learner, server, services });
  await openTab('Learning');
  return app;
}

async function openLesson(title) {
  await pressButton(/PM-10/);
  await pressButton(new RegExp(title));
}

describe('My Learning', () => {
  it('shows the completion of each module', async () => {
    await completeLesson(server, firstLesson);
    await openLearning();
    expect(await screen.findByRole('button', { name: /PM-10/ })).toHaveTextContent(
      /1 of 2 lessons/,
    );
  });

  it('counts a lesson that is published while the list is open', async () => {
    await openLearning();
    await screen.findByText('0 of 2 lessons');
    await act(() => saveLesson(server, { title: 'Handbrake' }));
    expect(await screen.findByText('0 of 3 lessons')).toBeVisible();
  });

  it('continues with the lesson after the completed one', async () => {
    await completeLesson(server, firstLesson);
    await openLearning();
    await pressButton(/Continue where you stopped/);
    expect(await screen.findByText('Use new fluid.')).toBeVisible();
  });

  it('filters the modules by kind', async () => {
    await openLearning();
    await chooseOption('Workplace');
    expect(screen.getByText('Routine services')).toBeVisible();
    expect(screen.queryByText('Cooling systems')).toBeNull();
  });

  it('omits a draft module', async () => {
    await server.updateDocument('modules', sampleModules.foundationalConcepts.id, {
      status: 'draft',
    });
    await openLearning();
    await screen.findByText('Workplace fundamentals');
    expect(screen.queryByText('Foundational concepts')).toBeNull();
  });
});

describe('the evidence tasks of a module', () => {
  it('show the status of their evidence', async () => {
    await submitEvidence(server, { task: 'Replace brake pads' });
    await openLearning();
    await pressButton(/PM-10/);
    expect(await screen.findByRole('button', { name: /Replace brake pads/ })).toHaveTextContent(
      /Submitted/,
    );
  });

  it('start the capture form when they have no evidence', async () => {
    await openLearning();
    await pressButton(/PM-10/);
    await pressButton(/Replace brake pads/);
    expect(await screen.findByRole('button', { name: 'Task' })).toHaveAccessibilityValue({
      text: 'Replace brake pads',
    });
  });
});

describe('Mark complete', () => {
  it('stores the progress and offers the next lesson', async () => {
    await openLearning();
    await openLesson('Inspecting pads');
    await pressButton('Mark complete');
    await pressButton('Next lesson');
    expect(await screen.findByText('Use new fluid.')).toBeVisible();
    expect(await server.listDocuments('lessonProgress')).toMatchObject([
      { lessonId: firstLesson.id },
    ]);
  });

  it('waits to sync while offline and is sent after reconnecting', async () => {
    const { goOffline, goOnline } = await openLearning();
    await openLesson('Inspecting pads');
    await screen.findByText('lining');
    await goOffline();
    await pressButton('Mark complete');
    expect(await screen.findByText('Waiting to sync')).toBeVisible();
    await goOnline();
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
    expect(await server.listDocuments('lessonProgress')).toHaveLength(1);
  });

  it('stays completed while the summary trigger is pending', async () => {
    jest
      .spyOn(server, 'applyOwnerWrite')
      .mockImplementationOnce((write) => server.database.commitWrites([write]));
    await openLearning();
    await openLesson('Inspecting pads');
    await pressButton('Mark complete');
    await waitFor(async () => expect(await server.listDocuments('lessonProgress')).toHaveLength(1));
    expect(screen.getByText('Completed')).toBeVisible();
    await act(() => completeLesson(server, firstLesson));
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
    expect(screen.getByText('Completed')).toBeVisible();
  });
});

describe('after an offline restart', () => {
  async function restartOffline({ goOffline, restart }) {
    await goOffline();
    await restart();
    await openTab('Learning');
  }

  it('opens a viewed lesson', async () => {
    const app = await openLearning();
    await openLesson('Bleeding');
    await screen.findByText('Use new fluid.');
    await restartOffline(app);
    await openLesson('Bleeding');
    expect(await screen.findByText('Use new fluid.')).toBeVisible();
  });

  it('opens an unviewed lesson of a saved module', async () => {
    const app = await openLearning();
    await pressButton(/PM-10/);
    await pressButton('Save for offline');
    await screen.findByText('These lessons are saved on your phone.');
    await restartOffline(app);
    await openLesson('Bleeding');
    expect(await screen.findByText('Use new fluid.')).toBeVisible();
  });

  it('shows an error for a lesson that was neither viewed nor saved', async () => {
    const app = await openLearning();
    await screen.findByText('Brake systems');
    await restartOffline(app);
    await openLesson('Bleeding');
    expect(await screen.findByText('We couldn’t load this lesson')).toBeVisible();
  });
});

describe('attachments', () => {
  beforeEach(async () => {
    const upload = await uploadTestFile(server, facilitator, {
      name: 'Pad limits.pdf',
      sizeBytes: 2048,
    });
    await saveLesson(server, { ...firstLesson, media: [upload] });
  });

  it('are listed in the lesson', async () => {
    await openLearning();
    await openLesson('Inspecting pads');
    expect(await screen.findByRole('button', { name: /Pad limits/ })).toBeVisible();
  });

  it('are saved in a second step that shows their size', async () => {
    await openLearning();
    await pressButton(/PM-10/);
    await pressButton('Save for offline');
    await pressButton('Save attachments (2 KB)');
    await waitFor(() => expect(screen.queryByText(/Save attachments/)).toBeNull());
  });
});

describe('Read aloud', () => {
  async function startReading() {
    const speak = jest.fn(() => new Promise(() => {}));
    await openLearning({ speech: { speak } });
    await openLesson('Inspecting pads');
    await pressButton('Read aloud');
    const [paragraphs, signal] = speak.mock.lastCall;
    return { paragraphs, signal };
  }

  it('speaks the title and the text without Markdown', async () => {
    const { paragraphs, signal } = await startReading();
    expect(paragraphs).toEqual(['Inspecting pads', 'Measure the lining.']);
    expect(signal.aborted).toBe(false);
  });

  it.each(['Stop reading', 'Back'])('stops on %s', async (buttonName) => {
    const { signal } = await startReading();
    await pressButton(buttonName);
    expect(signal.aborted).toBe(true);
  });
});
