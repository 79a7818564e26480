import { RECORD_TYPES } from '@/app/audit/recordTypes';
import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import { commands } from '@/domain/commands/registry';
import { englishMessages } from '@/locales/en';
import { createTestServer } from '@/tests/support/testServer';
import { STEPS_BY_COMMAND_NAME } from './support/commandExamples';

/** Returns the chained events of the last command that the example of commandName sends. */
async function listExampleEvents(commandName) {
  const server = await createTestServer();
  const executeCommand = jest.spyOn(server, 'executeCommand');
  for (const runStep of STEPS_BY_COMMAND_NAME[commandName]) {
    await runStep(server);
  }
  const [actorId, { commandId, name }] = executeCommand.mock.lastCall;
  expect(name).toBe(commandName);
  await appendPendingEvents(server.database, SAMPLE_PROVIDER_ID);
  const events = await server.listDocuments('auditEvents');
  return events.filter(({ id }) => id.startsWith(`${actorId}_${commandId}_`));
}

it('has an example of every command', () => {
  expect(Object.keys(STEPS_BY_COMMAND_NAME).sort()).toEqual(Object.keys(commands).sort());
});

it.each(Object.keys(commands))('%s appends events that the audit log can show', async (name) => {
  const events = await listExampleEvents(name);
  expect(events).not.toEqual([]);
  for (const { action, entity } of events) {
    const [area, actionName] = action.split('.');
    expect(englishMessages).toHaveProperty([area, 'auditActions', actionName]);
    expect(RECORD_TYPES).toContain(entity);
  }
});
