import { screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { MAX_IMPORT_FILE_BYTES } from '@/domain/import/limits';
import { pickDateTime, pressButton } from '@/tests/support/formActions';
import { openLearnerImport } from '@/tests/support/pages/import';
import { renderApp } from '@/tests/support/renderApp';

async function renderImport() {
  const app = await renderApp({ user: sampleUserByRole.admin });
  await openLearnerImport();
  return app;
}

it('previews a problem with its row number', async () => {
  await renderImport();
  await pressButton('Choose file');
  expect(
    await screen.findByText('“daniel.example.org” is not an email address.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Row 6')).toBeOnTheScreen();
});

it('enrols the ready rows with the chosen end date', async () => {
  const { server } = await renderImport();
  await pickDateTime('Planned end date', '2029-06-30');
  await pressButton('Choose file');
  await pressButton('Import 4 apprentices');
  await screen.findByText('4 apprentices enrolled');
  const enrolments = await server.listDocuments('enrolments');
  expect(enrolments.filter(({ endDate }) => endDate === '2029-06-30')).toHaveLength(4);
});

it('returns to the first step on Back from the preview', async () => {
  await renderImport();
  await pressButton('Choose file');
  await screen.findByText('Check the rows');
  await pressButton('Back');
  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});

it('names the size limit without sending a larger file', async () => {
  const { services, goOffline } = await renderImport();
  await goOffline();
  services.filePicker.nextFiles = [
    { name: 'list.csv', bytes: new Uint8Array(MAX_IMPORT_FILE_BYTES + 1) },
  ];
  await pressButton('Choose file');
  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

it('asks before leaving an unfinished import', async () => {
  const { goOffline } = await renderImport();
  await pressButton('Choose file');
  await screen.findByText('Check the rows');
  await goOffline();
  await pressButton('Import 4 apprentices');
  await pressButton('Back');
  expect(await screen.findByText('Stop the import?')).toBeOnTheScreen();
});
