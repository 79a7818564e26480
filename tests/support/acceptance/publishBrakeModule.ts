import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken } from '@/tests/functions/support/idTokens';
import { buildModuleInput } from '../builders/learning';

/** Publishes PM-10 Brake systems. The returned runCommand acts as the module's author. */
export async function publishBrakeModule(provider) {
  const idToken = await getIdToken(await provider.addUser('facilitator'));
  const runCommand = (name, input) => sendCommand(idToken, name, input);
  const module = buildModuleInput({
    programmeId: provider.programme.id,
    moduleCode: 'PM-10',
    title: 'Brake systems',
    tasks: ['Replace brake pads'],
  });
  await runCommand('saveModule', module);
  await runCommand('setModuleStatus', { moduleId: module.id, status: 'published' });
  return { moduleId: module.id, runCommand };
}
