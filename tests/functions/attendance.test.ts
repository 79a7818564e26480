import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '@/domain/common/time';
import { buildSessionsInput } from '@/tests/support/builders/schedule';
import { sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { createTestProvider } from './support/testProvider';

it('commits a register of 200 learners in one request', async () => {
  const provider = await createTestProvider();
  const admin = await provider.addUser('admin');
  const facilitator = await provider.addUser('facilitator');
  const members = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      provider.enrolLearner([], { id: randomUUID(), fullName: `Zanele ${index}` }),
    ),
  );
  const sessionId = randomUUID();
  await sendCommand(await getIdToken(admin), 'createSessions', {
    ...buildSessionsInput({
      sessionId,
      facilitatorId: facilitator.id,
      date: getCalendarDate(new Date()),
    }),
    cohortId: provider.cohort.id,
  });

  const marks = members.map(({ enrolment }) => ({ enrolmentId: enrolment.id, status: 'present' }));
  await sendCommand(await getIdToken(facilitator), 'submitRegister', { sessionId, marks });
  expect(await provider.listDocuments('attendanceRecords')).toHaveLength(200);
});
