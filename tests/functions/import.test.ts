import { callFunction } from './support/callables';
import { getIdToken } from './support/idTokens';
import { createTestProvider } from './support/testProvider';

const file = { name: 'modules.csv', base64Content: btoa('Code;Title;Credits\nKM-01;Safety;4') };

async function previewModules(user, programme) {
  return callFunction(
    'previewModuleImport',
    { file, programmeId: programme.id },
    await getIdToken(user),
  );
}

it('previews a module list for an admin', async () => {
  const provider = await createTestProvider();
  const { result } = await previewModules(await provider.addUser('admin'), provider.programme);
  expect(result.rows).toMatchObject([{ rowNumber: 2, action: 'create', record: { credits: 4 } }]);
});

it('refuses a facilitator', async () => {
  const provider = await createTestProvider();
  const { error } = await previewModules(await provider.addUser('facilitator'), provider.programme);
  expect(error.code).toBe('common.permission_denied');
});

it("refuses another provider's programme", async () => {
  const [provider, otherProvider] = await Promise.all([createTestProvider(), createTestProvider()]);
  const { error } = await previewModules(await provider.addUser('admin'), otherProvider.programme);
  expect(error.code).toBe('common.not_found');
});
