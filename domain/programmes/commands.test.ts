import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { addTestCohort, buildProgrammeInput } from '@/tests/support/builders/programmes';
import { createTestServerWithHistory } from '@/tests/support/testServer';
import { buildProgrammeCohortsQuery } from './queries';

const { admin, learner } = sampleUserByRole;
const enrolmentId = getSampleEnrolmentId(learner);
let server;

beforeEach(async () => {
  server = await createTestServerWithHistory();
  await runAdminCommand('saveProgramme', buildProgrammeInput({ id: 'welder' }));
});

function runAdminCommand(name, input) {
  return server.runCommand(admin, name, input);
}

function listWelderCohorts() {
  return server.database.listDocuments(buildProgrammeCohortsQuery('welder'));
}

describe('saveProgramme', () => {
  it('gives a new programme a default cohort', async () => {
    expect(await listWelderCohorts()).toMatchObject([{ name: 'Welder 2027' }]);
  });

  it.each([
    ['cohorts', sampleCohort.id],
    ['enrolments', enrolmentId],
  ])('copies a new title to %s', async (collection, id) => {
    await runAdminCommand('saveProgramme', { ...sampleProgramme, title: 'Diesel Fitter' });
    expect((await server.getDocument(collection, id)).programmeTitle).toBe('Diesel Fitter');
  });

  it('keeps publishedLessonIds on an edit', async () => {
    await server.updateDocument('programmes', 'welder', { publishedLessonIds: ['lesson-1'] });
    await runAdminCommand('saveProgramme', buildProgrammeInput({ id: 'welder', nqfLevel: 3 }));
    expect(await server.getDocument('programmes', 'welder')).toMatchObject({
      nqfLevel: 3,
      publishedLessonIds: ['lesson-1'],
    });
  });
});

describe('deleteProgramme', () => {
  it('deletes an unused programme with its cohorts', async () => {
    await runAdminCommand('deleteProgramme', { programmeId: 'welder' });
    expect(await server.database.getDocument('programmes', 'welder')).toBeNull();
    expect(await listWelderCohorts()).toEqual([]);
  });

  it.each(['enrolments', 'modules', 'sessions'])(
    'refuses a programme that has %s',
    async (collection) => {
      const [record] = await server.listDocuments(collection);
      await server.updateDocument(collection, record.id, { programmeId: 'welder' });
      await expect(
        runAdminCommand('deleteProgramme', { programmeId: 'welder' }),
      ).rejects.toMatchObject({ code: 'programmes.has_records' });
    },
  );
});

describe('saveCohort', () => {
  it.each(['enrolments', 'progressSummaries'])('copies a new name to %s', async (collection) => {
    await runAdminCommand('saveCohort', { ...sampleCohort, name: 'Morning class' });
    expect((await server.getDocument(collection, enrolmentId)).cohortName).toBe('Morning class');
  });

  it('copies a new name to future sessions only', async () => {
    await runAdminCommand('saveCohort', { ...sampleCohort, name: 'Morning class' });
    const sessions = await server.database.listDocuments({
      collection: 'sessions',
      filters: [],
      orderBy: [['start', 'asc']],
    });
    expect([sessions[0].cohortName, sessions.at(-1).cohortName]).toEqual([
      sampleCohort.name,
      'Morning class',
    ]);
  });

  it('refuses a name that the programme has in another letter case', async () => {
    await expect(
      addTestCohort(server, { name: sampleCohort.name.toUpperCase() }),
    ).rejects.toMatchObject({ code: 'programmes.cohort_name_in_use' });
  });
});

describe('deleteCohort', () => {
  it('deletes an unused cohort', async () => {
    const { id: cohortId } = await addTestCohort(server);
    await runAdminCommand('deleteCohort', { cohortId });
    expect(await server.database.getDocument('cohorts', cohortId)).toBeNull();
  });

  it('refuses a cohort that a learner has left', async () => {
    const { id: cohortId } = await addTestCohort(server);
    await server.updateDocument('enrolments', enrolmentId, {
      cohortIds: [cohortId, sampleCohort.id],
    });
    await expect(runAdminCommand('deleteCohort', { cohortId })).rejects.toMatchObject({
      code: 'programmes.cohort_has_records',
    });
  });

  it('refuses the only cohort of a programme', async () => {
    const [{ id: cohortId }] = await listWelderCohorts();
    await expect(runAdminCommand('deleteCohort', { cohortId })).rejects.toMatchObject({
      code: 'programmes.last_cohort',
    });
  });
});
