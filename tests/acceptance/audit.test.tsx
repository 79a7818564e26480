import { screen } from '@testing-library/react-native';
import { firestore } from '@/functions/src/common/firebase';
import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken } from '@/tests/functions/support/idTokens';
import { buildEnrolmentLogEntry, createTestProvider } from '@/tests/functions/support/testProvider';
import { waitForAuditEvents } from '@/tests/functions/support/waitUntil';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import { runIntegrityCheck } from '@/tests/support/pages/audit';

const ENTRIES = [
  { task: 'Changed the oil', startTime: '08:00', endTime: '09:00' },
  { task: 'Bled the brakes', startTime: '09:00', endTime: '10:00' },
  { task: 'Tested the injectors', startTime: '10:00', endTime: '11:00' },
];

describe('Audit tamper check', () => {
  it('flags the event whose payload was altered directly in the database', async () => {
    const provider = await createTestProvider();
    const { learner, enrolment } = await provider.enrolLearner([await provider.addUser('mentor')]);
    const idToken = await getIdToken(learner);
    for (const entry of ENTRIES) {
      await sendCommand(idToken, 'submitLogEntry', buildEnrolmentLogEntry(enrolment, entry));
    }
    const events = await waitForAuditEvents(provider, ENTRIES.length);
    await startPhoneAs(await provider.addUser('admin', { mfaEnrolled: true }));
    await runIntegrityCheck();
    expect(await screen.findByText('3 events verified')).toBeVisible();

    const { id } = events.find((event) => event.sequenceNumber === 2);
    await firestore.doc(`auditEvents/${id}`).update('payload.details.minutes', 480);
    await pressButton('Check again');
    await pressButton('Open the event');

    expect(await screen.findByText('Bled the brakes')).toBeVisible();
    expect(screen.getByRole('alert', { name: /Event 2 was changed/ })).toBeVisible();
  });
});
