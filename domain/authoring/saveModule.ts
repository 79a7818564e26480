import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { hasDocuments, requireDocument } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import type { Module } from '@/domain/learning/types';
import { createModuleAuditEntry } from './auditEntries';
import { assertModuleCount, createModule, findModuleByCode } from './createModule';
import { getNextOrder } from './ordering';
import { assertCanEditContent, AUTHOR_ROLES } from './permissions';
import { buildModuleRecordsQuery, buildProgrammeModulesQuery } from './queries';
import { moduleInputSchema, type ModuleInput } from './schemas';

async function assertUpdateAllowed(
  storedModule: Module,
  input: ModuleInput,
  { actor, reader }: CommandContext,
): Promise<void> {
  assertCanEditContent(actor, storedModule);
  if (input.programmeId !== storedModule.programmeId) {
    throw new AppError(
      'common.invalid_input',
      `programmeId ${input.programmeId} does not match stored programmeId ${storedModule.programmeId}`,
    );
  }
  // Enrolments and statements hold sums of these credits.
  if (
    input.credits !== storedModule.credits &&
    (await hasDocuments(reader, buildModuleRecordsQuery('moduleResults', input.id)))
  ) {
    throw new AppError('authoring.credits_locked', `moduleId ${input.id} has moduleResults`, {
      credits: storedModule.credits,
    });
  }
}

/** Creates a draft module at the end of its programme, or updates an existing one. */
export const saveModule = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: moduleInputSchema,
  async execute(input, context) {
    const { actor, reader } = context;
    const [storedModule, modules] = await Promise.all([
      reader.getDocument('modules', input.id),
      reader.listDocuments(buildProgrammeModulesQuery(input.programmeId)),
      requireDocument(reader, 'programmes', input.programmeId),
    ]);
    if (storedModule) {
      await assertUpdateAllowed(storedModule, input, context);
    }
    const otherModules = modules.filter(({ id }) => id !== input.id);
    assertModuleCount(otherModules.length + 1);
    if (findModuleByCode(otherModules, input.moduleCode)) {
      throw new AppError('authoring.duplicate_code', `moduleCode ${input.moduleCode} is in use`, {
        moduleCode: input.moduleCode,
      });
    }

    const fields = { ...input, tasks: removeDuplicates(input.tasks) };
    const module = storedModule
      ? { ...storedModule, ...fields }
      : createModule(fields, actor, getNextOrder(modules));
    const action = storedModule ? 'authoring.module_updated' : 'authoring.module_created';
    return {
      writes: [setDocument('modules', module)],
      auditEntries: [createModuleAuditEntry(action, module)],
    };
  },
});
