import { createSheets } from '@/demo/sampleData/import';
import { SAMPLE_PROVIDER_ID, sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createUser } from '@/domain/people/createUser';
import { createTestServer, type TestServer } from '@/tests/support/testServer';
import { previewLearners } from './previews';

const { admin, facilitator, learner, mentor } = sampleUserByRole;
const intake = { cohortId: sampleCohort.id, startDate: '2027-02-01', endDate: '2030-01-31' };
const zanele = {
  fullName: 'Zanele Dube',
  email: 'zanele@example.org',
  identityNumber: '0101015009083',
  startDate: null,
};

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

function importRecords(records, actor = admin) {
  const rows = records.map((record, index) => ({ rowNumber: index + 2, record }));
  return server.runCommand(actor, 'importLearners', { intake, rows });
}

function previewRecord({ fullName, email, startDate }) {
  const sheets = createSheets(['Name', 'Email', 'Start date'], [fullName, email, startDate ?? '']);
  return previewLearners(sheets, intake, {
    database: server.database,
    providerId: SAMPLE_PROVIDER_ID,
  });
}

function storeAccountOfZanele(providerId = SAMPLE_PROVIDER_ID) {
  const { fullName, email } = zanele;
  return server.setDocument(
    'users',
    createUser({ id: 'zanele', providerId, role: 'learner', fullName, email }),
  );
}

async function listEnrolmentsOfZanele() {
  const enrolments = await server.listDocuments('enrolments');
  return enrolments.filter(({ learnerName }) => learnerName === zanele.fullName);
}

it("enrols a new learner with the intake's dates", async () => {
  await importRecords([zanele]);
  expect(await listEnrolmentsOfZanele()).toMatchObject([{ ...intake, status: 'active' }]);
});

it("prefers a row's start date to the intake's", async () => {
  await importRecords([{ ...zanele, startDate: '2027-03-15' }]);
  expect(await listEnrolmentsOfZanele()).toMatchObject([{ startDate: '2027-03-15' }]);
});

it('stores the identity number in userIdentities and nowhere else', async () => {
  await importRecords([zanele]);
  const writes = server.database
    .exportWrites()
    .filter((write) => JSON.stringify(write).includes(zanele.identityNumber));
  expect(writes.map(({ collection }) => collection)).toEqual(['userIdentities']);
});

it('enrols an existing account instead of creating another', async () => {
  await storeAccountOfZanele();
  await importRecords([zanele]);
  expect(await listEnrolmentsOfZanele()).toMatchObject([{ learnerId: 'zanele' }]);
});

it('skips a row that is imported again', async () => {
  await importRecords([zanele]);
  expect(await importRecords([zanele])).toEqual({ importedCount: 0, skippedCount: 1, errors: [] });
});

it('refuses a row whose identity number was imported with another email', async () => {
  await importRecords([zanele]);
  expect(await importRecords([{ ...zanele, email: 'z.dube@example.org' }])).toMatchObject({
    importedCount: 0,
    errors: [{ rowNumber: 2, code: 'import.identity_number_in_use' }],
  });
});

it('accepts an identity number that only another provider has', async () => {
  const { identityNumber } = zanele;
  await server.setDocument('userIdentities', {
    id: 'zanele',
    providerId: 'another-provider',
    identityNumber,
  });
  expect((await importRecords([zanele])).importedCount).toBe(1);
});

it('does not enrol again a learner who withdrew after the first import', async () => {
  await importRecords([zanele]);
  const [enrolment] = await listEnrolmentsOfZanele();
  await server.updateDocument('enrolments', enrolment.id, { status: 'withdrawn' });
  await importRecords([zanele]);
  expect(await listEnrolmentsOfZanele()).toHaveLength(1);
});

it('imports the other rows of a batch that has a refused row', async () => {
  const result = await importRecords([{ ...zanele, email: mentor.email }, zanele]);
  expect(result).toMatchObject({ importedCount: 1, errors: [{ rowNumber: 2 }] });
});

it('refuses a batch that repeats an email address', async () => {
  await expect(importRecords([zanele, zanele])).rejects.toMatchObject({
    code: 'common.invalid_input',
  });
});

it('refuses an actor who is not an admin', async () => {
  await expect(importRecords([zanele], facilitator)).rejects.toMatchObject({
    code: 'common.permission_denied',
  });
});

it('writes nothing in a preview', async () => {
  const writesBefore = server.database.exportWrites();
  await previewRecord(zanele);
  expect(server.database.exportWrites()).toEqual(writesBefore);
});

it.each([
  ['enrolments.not_learner', { fullName: mentor.fullName, email: mentor.email }],
  ['import.email_of_other_person', { email: learner.email }],
  ['import.start_after_end', { email: 'new@example.org', startDate: intake.endDate }],
  ['people.email_in_use', {}],
])('reports %s in both the preview and the import', async (code, fields) => {
  await storeAccountOfZanele('another-provider');
  const record = { ...zanele, ...fields };
  expect((await previewRecord(record)).errors).toMatchObject([{ rowNumber: 2, code }]);
  expect((await importRecords([record])).errors).toMatchObject([{ rowNumber: 2, code }]);
});
