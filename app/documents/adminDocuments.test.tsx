import { screen, waitFor } from '@testing-library/react-native';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import {
  createServerWithDocumentTypes,
  uploadTestDocument,
} from '@/tests/support/builders/documents';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
  pressDialogButton,
  pressMenuItem,
} from '@/tests/support/formActions';
import { openDocumentReview } from '@/tests/support/pages/documents';
import { renderApp } from '@/tests/support/renderApp';

const { admin, learner } = sampleUserByRole;
let server, documentId;

beforeEach(async () => {
  server = await createServerWithDocumentTypes();
  documentId = await uploadTestDocument(server);
  await renderApp({ user: admin, server });
});

const getDocument = () => server.getDocument('learnerDocuments', documentId);

describe('reviewing a document', () => {
  beforeEach(() => openDocumentReview(learner.fullName));

  it('verifies with an expiry date derived from the issue date', async () => {
    await pickDateTime('Date issued or certified', '2026-12-14');
    await pressButton('Verify document');
    await screen.findByText('No documents to verify');
    expect(await getDocument()).toMatchObject({ status: 'verified', expiresOn: '2027-12-14' });
  });

  it('asks for a missing date under the field and in the snackbar', async () => {
    await pressButton('Verify document');
    await waitFor(() =>
      expect(screen.getAllByText(/Choose the date it was issued/)).toHaveLength(2),
    );
  });

  it('says when the issue date makes the document expired', async () => {
    await pickDateTime('Date issued or certified', '2026-01-07');
    expect(await screen.findByText(/This document has expired/)).toBeOnTheScreen();
  });

  it('blocks a rejection without a note', async () => {
    await chooseOption('Reject');
    await pressButton('Reject document');
    await screen.findByText('This is required.');
    expect((await getDocument()).status).toBe('uploaded');
  });

  it('opens the next document after a rejection', async () => {
    await uploadTestDocument(server, { learner: sampleLearners.riaan });
    await chooseOption('Reject');
    await fillField('What must the learner fix?', 'The stamp is missing.');
    await pressButton('Reject and open next');
    await screen.findByText(/^Riaan Fourie ·/);
    expect(await getDocument()).toMatchObject({
      status: 'rejected',
      note: 'The stamp is missing.',
    });
  });

  it('says when the learner replaces the document during the review', async () => {
    await screen.findByText('Verify document');
    await uploadTestDocument(server);
    expect(await screen.findByText('The learner has uploaded a newer copy.')).toBeOnTheScreen();
  });
});

describe('document types', () => {
  const MENU_NAME = 'Options for Medical certificate';

  beforeEach(async () => {
    await pressButton(/Documents to verify/);
    await pressButton('Document types');
  });

  it('adds a type', async () => {
    await pressButton('Add type');
    await fillField('Name', 'Proof of address');
    await fillField('Valid for (months)', '3');
    await pressButton('Save');
    expect(await screen.findByText('Valid for 3 months')).toBeOnTheScreen();
  });

  it('edits a type', async () => {
    await pressButton(/Valid for 12 months/);
    await fillField('Valid for (months)', '24');
    await pressButton('Save');
    await screen.findByText('Valid for 24 months');
    expect(await server.getDocument('documentTypes', 'medical')).toMatchObject({
      name: 'Medical certificate',
      validityMonths: 24,
    });
  });

  it('explains that a type with documents cannot be deleted', async () => {
    await pressMenuItem('Delete', MENU_NAME);
    await pressDialogButton('Delete');
    expect(await screen.findByText(/Archive it instead/)).toBeOnTheScreen();
  });

  it('moves an archived type to its own section', async () => {
    await pressMenuItem('Archive', MENU_NAME);
    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });
});
