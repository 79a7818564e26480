import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { MAX_MODULES_PER_PROGRAMME } from '@/domain/authoring/schemas';
import { createTestServer } from '@/tests/support/testServer';

function importCodes(server, moduleCodes: string[]) {
  const rows = moduleCodes.map((moduleCode, index) => ({
    rowNumber: index + 2,
    record: { moduleCode, title: 'Wiring', kind: 'practical', credits: 8 },
  }));
  return server.runCommand(sampleUserByRole.admin, 'importModules', {
    programmeId: sampleProgramme.id,
    rows,
  });
}

it("appends drafts in the file's order", async () => {
  const server = await createTestServer();
  await importCodes(server, ['PM-92', 'PM-91']);
  const modules = await server.database.listDocuments(
    buildProgrammeModulesQuery(sampleProgramme.id),
  );
  expect(modules.slice(-2)).toMatchObject([
    { moduleCode: 'PM-92', status: 'draft' },
    { moduleCode: 'PM-91', status: 'draft' },
  ]);
});

it('skips a code that the programme has in any letter case', async () => {
  const server = await createTestServer();
  await importCodes(server, ['PM-91']);
  expect(await importCodes(server, ['pm-91', 'PM-92'])).toMatchObject({
    importedCount: 1,
    skippedCount: 1,
  });
});

it('refuses a list that takes the programme past its module limit', async () => {
  const moduleCodes = Array.from({ length: MAX_MODULES_PER_PROGRAMME }, (_, index) => `X-${index}`);
  await expect(importCodes(await createTestServer(), moduleCodes)).rejects.toMatchObject({
    code: 'authoring.too_many_modules',
  });
});
