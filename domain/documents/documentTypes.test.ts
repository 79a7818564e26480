import { sampleDocumentTypes } from '@/demo/sampleData/documents';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  createServerWithDocumentTypes,
  uploadTestDocument,
} from '@/tests/support/builders/documents';
import { MAX_DOCUMENT_TYPE_COUNT } from './schemas';

const { admin } = sampleUserByRole;
const { medicalCertificate } = sampleDocumentTypes;
const typeId = medicalCertificate.id;
let server;

beforeEach(async () => {
  server = await createServerWithDocumentTypes();
});

const saveType = (fields) =>
  server.runCommand(admin, 'saveDocumentType', { ...medicalCertificate, ...fields });
const setArchived = (archived) =>
  server.runCommand(admin, 'setDocumentTypeArchived', { typeId, archived });
const deleteType = () => server.runCommand(admin, 'deleteDocumentType', { typeId });

async function listRequiredNames() {
  const provider = await server.getDocument('providers', admin.providerId);
  return provider.requiredDocumentTypes.map(({ name }) => name);
}

describe('provider.requiredDocumentTypes', () => {
  it('holds the required types by name', async () => {
    await saveType({ name: 'Fitness certificate' });
    expect(await listRequiredNames()).toEqual([
      'Certified ID copy',
      'Fitness certificate',
      'Learner agreement',
    ]);
  });

  it.each([
    ['made optional', () => saveType({ required: false })],
    ['archived', () => setArchived(true)],
    ['deleted', deleteType],
  ])('loses a type that is %s', async (_, changeType) => {
    await changeType();
    expect(await listRequiredNames()).toEqual(['Certified ID copy', 'Learner agreement']);
  });

  it('regains a restored type', async () => {
    await setArchived(true);
    await setArchived(false);
    expect(await listRequiredNames()).toContain(medicalCertificate.name);
  });
});

it('refuses to delete a type that has documents', async () => {
  await uploadTestDocument(server);
  await expect(deleteType()).rejects.toMatchObject({ code: 'documents.type_has_records' });
});

it('keeps a type archived when it is edited', async () => {
  await setArchived(true);
  await saveType({ validityMonths: 24 });
  expect((await server.getDocument('documentTypes', typeId)).archived).toBe(true);
});

it('refuses a name that differs from another only in case', async () => {
  await expect(saveType({ id: 'new', name: 'MEDICAL certificate ' })).rejects.toMatchObject({
    code: 'documents.duplicate_type',
  });
});

it.each([0, 1.5, 121])('refuses validityMonths %s', async (validityMonths) => {
  await expect(saveType({ validityMonths })).rejects.toMatchObject({
    code: 'common.invalid_input',
  });
});

it('never overwrites the type of another provider', async () => {
  await server.updateDocument('documentTypes', typeId, { providerId: 'other' });
  await expect(saveType({})).rejects.toMatchObject({ code: 'common.not_found' });
});

it('limits the number of types', async () => {
  for (
    let count = Object.keys(sampleDocumentTypes).length;
    count < MAX_DOCUMENT_TYPE_COUNT;
    count++
  ) {
    await saveType({ id: `type${count}`, name: `Type ${count}` });
  }
  await expect(saveType({ id: 'extra', name: 'Extra' })).rejects.toMatchObject({
    code: 'documents.too_many_types',
  });
});
