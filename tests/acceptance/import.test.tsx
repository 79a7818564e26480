import { screen } from '@testing-library/react-native';

import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import { readEmails } from '@/tests/support/mailbox';
import { openLearnerImport } from '@/tests/support/pages/import';

describe('Learner import', () => {
  it('invites and enrols each learner of two batches once, although a response is lost', async () => {
    const provider = await createTestProvider();
    const emails = Array.from({ length: 20 }, (_, index) => `${index}.${provider.id}@example.org`);
    const csv = ['Name;Email', ...emails.map((email) => `Renée Botha;${email}`)].join('\r\n');
    const phone = await startPhoneAs(await provider.addUser('admin'));
    phone.device.filePicker.nextFiles = [{ name: 'intake.csv', bytes: Buffer.from(csv, 'latin1') }];
    await openLearnerImport();
    await pressButton('Choose file');
    await screen.findByText('Check the rows');

    phone.proxies.functions.setMode('responsesLost');
    await pressButton('Import 20 apprentices');
    await screen.findByText('We couldn’t finish the import');
    phone.proxies.functions.setMode('open');
    await pressButton('Retry');
    await screen.findByText('20 apprentices enrolled');

    const enrolments = await provider.listDocuments('enrolments');
    expect(enrolments.map(({ learnerName }) => learnerName)).toEqual(Array(20).fill('Renée Botha'));
    expect((await Promise.all(emails.map(readEmails))).flat()).toHaveLength(20);
  });
});
