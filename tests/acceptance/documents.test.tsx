import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken } from '@/tests/functions/support/idTokens';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import {
  findDocumentRow,
  openDocumentReview,
  openDocuments,
  sendDocumentPhoto,
} from '@/tests/support/pages/documents';

const TYPE_NAMES = ['Certified ID copy', 'Learner agreement', 'Medical certificate'];

describe('Outstanding documents', () => {
  let admin, learner;

  beforeEach(async () => {
    const provider = await createTestProvider();
    admin = await provider.addUser('admin');
    ({ learner } = await provider.enrolLearner());
    const idToken = await getIdToken(admin);
    for (const name of TYPE_NAMES) {
      await sendCommand(idToken, 'saveDocumentType', {
        id: randomUUID(),
        name,
        required: true,
        validityMonths: null,
      });
    }
  });

  it('shows all 3 required types as Outstanding when none is uploaded', async () => {
    await startPhoneAs(learner);
    await openDocuments();
    expect(screen.getAllByText('Outstanding')).toHaveLength(3);
  });

  it('leaves 2 outstanding after one upload is verified', async () => {
    await startPhoneAs(learner);
    await openDocuments();
    await sendDocumentPhoto('Learner agreement');
    await screen.findByText('Uploaded');

    await startPhoneAs(admin);
    await openDocumentReview(learner.fullName);
    await screen.findByRole('button', { name: 'View full screen' });
    await pressButton('Verify document');
    await screen.findByText('No documents to verify');

    await startPhoneAs(learner);
    await openDocuments();
    expect((await findDocumentRow('Learner agreement')).getByText('Verified')).toBeOnTheScreen();
    expect(screen.getAllByText('Outstanding')).toHaveLength(2);
  });
});
