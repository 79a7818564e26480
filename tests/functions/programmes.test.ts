import { setDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { sendCommand } from './support/callables';
import { getIdToken } from './support/idTokens';
import { createTestProvider } from './support/testProvider';

const ENROLMENT_COUNT = 600;

describe('saveProgramme', () => {
  it(`copies a new title to ${ENROLMENT_COUNT} enrolments in one transaction`, async () => {
    const provider = await createTestProvider();
    const adminToken = await getIdToken(await provider.addUser('admin'));
    const { enrolment } = await provider.enrolLearner();
    await database.commitWrites(
      Array.from({ length: ENROLMENT_COUNT - 1 }, (_, index) =>
        setDocument('enrolments', { ...enrolment, id: `${enrolment.id}-${index}` }),
      ),
    );

    await sendCommand(adminToken, 'saveProgramme', {
      ...provider.programme,
      title: 'Diesel Fitter',
    });

    const enrolments = await provider.listDocuments('enrolments');
    expect(
      enrolments.filter(({ programmeTitle }) => programmeTitle === 'Diesel Fitter'),
    ).toHaveLength(ENROLMENT_COUNT);
  });
});
