import { screen } from '@testing-library/react-native';

import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
import { firestore } from '@/functions/src/common/firebase';
import { startPhone } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import { startDemo } from '@/tests/support/pages/account';
import { findEntryRow, sendNewEntry } from '@/tests/support/pages/logbook';
import { openTab } from '@/tests/support/renderApp';

const TASK = 'Windscreen replacement';

async function logHoursInDemoAndExit() {
  await startDemo();
  await sendNewEntry({ task: TASK, startTime: '00:00', endTime: '01:00' });
  await findEntryRow(TASK, 'Pending');
  await pressButton('Exit');
}

async function listSampleDocumentPaths() {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) =>
      collection.where('providerId', '==', SAMPLE_PROVIDER_ID).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.ref.path));
}

describe('Demo isolation', () => {
  it('leaves no demo record on the server and returns to sign-in on exit', async () => {
    await startPhone();
    await logHoursInDemoAndExit();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await listSampleDocumentPaths()).toEqual([]);
  });

  it('sends no byte to Auth, Firestore or the functions', async () => {
    const phone = await startPhone();
    await logHoursInDemoAndExit();
    expect(Object.values(phone.proxies).map((proxy) => proxy.sentByteCount)).toEqual([0, 0, 0]);
  });

  it("writes nothing to the phone's storage", async () => {
    const phone = await startPhone();
    await logHoursInDemoAndExit();
    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });

  it('starts from the sample data again after an exit', async () => {
    await startPhone();
    await logHoursInDemoAndExit();
    await startDemo();
    await openTab('Logbook');
    await screen.findAllByRole('button', { name: /\d\d:\d\d.*(Pending|Approved)/ });
    expect(screen.queryByText(TASK)).not.toBeOnTheScreen();
  });
});
