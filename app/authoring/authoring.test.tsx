import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { completeLesson, saveLesson } from '@/tests/support/builders/learning';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressMenuItem,
  selectOption,
} from '@/tests/support/formActions';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { admin, facilitator } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function openContent() {
  const app = await renderApp({ user: facilitator, server });
  await openTab('Content');
  return app;
}

describe('module form', () => {
  async function fillModuleForm(moduleCode) {
    await openContent();
    await pressButton('New module');
    await fillField('Title', 'Steering systems');
    await fillField('Module code', moduleCode);
    await selectOption('Kind', 'Practical');
    await fillField('Credits', '6');
  }

  async function readSavedModule() {
    await screen.findByText('Learners can’t see this module or its lessons.');
    return (await server.listDocuments('modules')).find(({ moduleCode }) => moduleCode === 'PM-11');
  }

  it('creates a draft module and opens it', async () => {
    await fillModuleForm('PM-11');
    await pressButton('Save');
    expect(await readSavedModule()).toMatchObject({
      title: 'Steering systems',
      kind: 'practical',
      credits: 6,
    });
  });

  it('saves the tasks that remain after one is removed', async () => {
    await fillModuleForm('PM-11');
    await pressButton('Add task');
    await fillField('Task 1', 'Set the toe');
    await pressButton('Add task');
    await fillField('Task 2', 'Replace a tie rod');
    await pressButton('Remove task 1');
    await pressButton('Save');
    expect((await readSavedModule()).tasks).toEqual(['Replace a tie rod']);
  });

  it('marks a blank task', async () => {
    await fillModuleForm('PM-11');
    await pressButton('Add task');
    await pressButton('Save');
    expect(await screen.findByText('This is required.')).toBeVisible();
  });

  it('names a code that is in use', async () => {
    await fillModuleForm('PM-10');
    await pressButton('Save');
    expect(
      await screen.findByText('Another module in this programme has the code PM-10.'),
    ).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await fillModuleForm('PM-11');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('module menu', () => {
  async function confirmMenuAction(name) {
    await openContent();
    await pressMenuItem(name, 'Options for Brake systems');
    await pressDialogButton(name);
  }

  it('unpublishes a module', async () => {
    await confirmMenuAction('Unpublish');
    expect(await screen.findByRole('button', { name: /PM-10.*Draft/ })).toBeVisible();
  });

  it('suggests archiving when a module with records is deleted', async () => {
    await completeLesson(server, await saveLesson(server));
    await confirmMenuAction('Delete');
    expect(await screen.findByText(/Archive it instead/)).toBeOnTheScreen();
  });

  it('is absent for a module by another author', async () => {
    await server.updateDocument('modules', sampleModules.brakeSystems.id, { authorId: admin.id });
    await openContent();
    await screen.findByText('Brake systems');
    expect(screen.queryByRole('button', { name: 'Options for Brake systems' })).toBeNull();
  });
});

describe('lesson editor', () => {
  async function writeLesson() {
    const app = await openContent();
    await pressButton(/PM-10/);
    await pressButton('New lesson');
    await fillField('Title', 'Bleeding');
    await fillField('Lesson text', 'Use new fluid');
    return app;
  }

  function selectText(start, end) {
    return fireEvent(screen.getByLabelText('Lesson text'), 'selectionChange', {
      nativeEvent: { selection: { start, end } },
    });
  }

  it('publishes a lesson with an attachment', async () => {
    await writeLesson();
    await pressButton('Choose file');
    await screen.findByRole('button', { name: /^Remove/ });
    await pressButton('Publish');
    await screen.findByRole('button', { name: /Bleeding.*Published/ });
    expect(await server.listDocuments('lessons')).toMatchObject([
      { body: 'Use new fluid', attachments: [{ contentType: 'application/pdf' }] },
    ]);
  });

  it('previews text that the toolbar made bold', async () => {
    await writeLesson();
    await selectText(4, 7);
    await pressButton('Bold');
    await pressButton('Preview');
    expect(await screen.findByText('new')).toHaveStyle({ fontWeight: 'bold' });
  });

  it('links the selection to a typed address', async () => {
    await writeLesson();
    await selectText(8, 13);
    await pressButton('Add a link');
    await fillField('Address', 'example.org/fluid');
    await pressDialogButton('Add');
    expect(
      await screen.findByDisplayValue('Use new [fluid](https://example.org/fluid)'),
    ).toBeVisible();
  });

  it('returns from the preview to the typed text', async () => {
    await writeLesson();
    await pressButton('Preview');
    await pressButton('Back');
    expect(await screen.findByDisplayValue('Use new fluid')).toBeVisible();
  });

  it('saves from the preview and leaves no unsaved changes', async () => {
    await writeLesson();
    await pressButton('Preview');
    await pressButton('Save draft');
    await screen.findByRole('button', { name: /Bleeding.*Draft/ });
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  it('restores unsaved text after a restart', async () => {
    const { restart } = await writeLesson();
    await restart();
    await openTab('Content');
    await pressButton(/PM-10/);
    await pressButton(/Bleeding.*Unsaved changes/);
    expect(await screen.findByDisplayValue('Use new fluid')).toBeVisible();
  });

  it('keeps no unsaved changes for a lesson that was only opened', async () => {
    await saveLesson(server, { title: 'Bleeding' });
    await openContent();
    await pressButton(/PM-10/);
    await pressButton(/Bleeding.*Published/);
    await fireEvent(await screen.findByLabelText('Title'), 'blur');
    await pressButton('Preview');
    await pressButton('Back');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'New lesson' });
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  it('sends a lesson that was saved offline after reconnecting', async () => {
    const { goOffline, goOnline } = await writeLesson();
    await goOffline();
    await pressButton('Save draft');
    await screen.findByRole('button', { name: /Bleeding.*Waiting to sync/ });
    await goOnline();
    await waitFor(async () => expect(await server.listDocuments('lessons')).toHaveLength(1));
  });

  it('opens a lesson by another author read-only', async () => {
    await saveLesson(server, { title: 'Bleeding' }, admin);
    await openContent();
    await pressButton(/PM-10/);
    await pressButton(/Bleeding/);
    await screen.findByText('Measure the lining.');
    expect(screen.queryByLabelText('Lesson text')).toBeNull();
  });
});
