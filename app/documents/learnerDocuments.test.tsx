import { screen } from '@testing-library/react-native';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  addVerifiedDocument,
  createServerWithDocumentTypes,
  uploadTestDocument,
} from '@/tests/support/builders/documents';
import { pressButton, pressDialogButton } from '@/tests/support/formActions';
import { findDocumentRow, openDocuments, sendDocumentPhoto } from '@/tests/support/pages/documents';
import { takePhoto } from '@/tests/support/pages/media';
import { renderApp } from '@/tests/support/renderApp';

const { admin, learner } = sampleUserByRole;
const MEDICAL = 'Medical certificate';
let server;

beforeEach(async () => {
  server = await createServerWithDocumentTypes();
});

async function renderDocuments() {
  const app = await renderApp({ user: learner, server });
  await openDocuments();
  return app;
}

describe('Home', () => {
  beforeEach(async () => {
    await addVerifiedDocument(server, null, { typeId: 'agreement' });
    await addVerifiedDocument(server, '2027-01-20', { typeId: 'identity' });
  });

  it('names the outstanding documents', async () => {
    await renderApp({ user: learner, server });
    const card = await findDocumentRow('1 document outstanding');
    expect(card.getByText(MEDICAL)).toBeOnTheScreen();
  });

  it('names the documents to renew once none is outstanding', async () => {
    await uploadTestDocument(server);
    await renderApp({ user: learner, server });
    const card = await findDocumentRow('1 document expires soon');
    expect(card.getByText('Certified ID copy')).toBeOnTheScreen();
  });
});

it('shows a verified copy as Expired after its expiry date', async () => {
  await addVerifiedDocument(server, '2027-01-08');
  server.now = new Date('2027-01-09T00:00:00+02:00');
  await renderDocuments();
  expect((await findDocumentRow(MEDICAL)).getByText('Expired')).toBeOnTheScreen();
});

it('stays Verified while a renewal awaits review', async () => {
  await addVerifiedDocument(server, '2027-01-20');
  await renderDocuments();
  await sendDocumentPhoto(MEDICAL);
  await screen.findByText('Valid until 20 Jan 2027 · Renewal awaiting review');
  expect((await findDocumentRow(MEDICAL)).getByText('Verified')).toBeOnTheScreen();
});

it('shows why a document was rejected', async () => {
  const documentId = await uploadTestDocument(server);
  await server.runCommand(admin, 'rejectDocument', { documentId, note: 'The stamp is missing.' });
  await renderDocuments();
  await pressButton(/Medical certificate/);
  expect(await screen.findByText('The stamp is missing.')).toBeOnTheScreen();
});

it('sends an offline upload after a restart and a reconnection', async () => {
  const { goOffline, goOnline, restart } = await renderDocuments();
  await goOffline();
  await sendDocumentPhoto(MEDICAL);
  await screen.findByText('Waiting to sync');
  await restart();
  await openDocuments();
  await goOnline();
  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('does not count a document whose upload is waiting to sync as outstanding', async () => {
  const { goOffline } = await renderDocuments();
  await goOffline();
  await sendDocumentPhoto(MEDICAL);
  expect(await screen.findByText('2 documents outstanding')).toBeOnTheScreen();
});

it('discards a waiting upload after a confirmation', async () => {
  const { goOffline } = await renderDocuments();
  await goOffline();
  await sendDocumentPhoto(MEDICAL);
  await pressButton(/Waiting to sync/);
  await pressButton('Discard upload');
  await pressDialogButton('Discard');
  expect(await screen.findByText('Outstanding')).toBeOnTheScreen();
});

it('shows why an upload was refused and sends it on Retry', async () => {
  const setStatus = (status) =>
    server.updateDocument('enrolments', getSampleEnrolmentId(learner), { status });
  await renderDocuments();
  await setStatus('suspended');
  await sendDocumentPhoto(MEDICAL);
  await pressButton(/Failed to sync/);
  await screen.findByText('We couldn’t upload this document');
  await setStatus('active');
  await pressButton('Retry');
  expect(await screen.findByText('Copy awaiting review')).toBeOnTheScreen();
});

it('asks before an unsent photo is lost', async () => {
  await renderDocuments();
  await pressButton(/Medical certificate/);
  await takePhoto();
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
