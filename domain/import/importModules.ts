import { createModuleAuditEntry } from '@/domain/authoring/auditEntries';
import { assertModuleCount, createModule, findModuleByCode } from '@/domain/authoring/createModule';
import { getNextOrder } from '@/domain/authoring/ordering';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandOutcome } from '@/domain/commands/types';
import { createId } from '@/domain/common/random';
import { requireDocument } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import type { Module } from '@/domain/learning/types';
import { moduleBatchSchema } from './schemas';
import type { BatchResult } from './types';

/** Appends the rows as draft modules, except those whose code the programme already has. */
export const importModules = defineCommand({
  roles: ['admin'],
  inputSchema: moduleBatchSchema,
  async execute(
    { programmeId, rows },
    { actor, random, reader },
  ): Promise<CommandOutcome<BatchResult>> {
    await requireDocument(reader, 'programmes', programmeId);
    const storedModules = await reader.listDocuments(buildProgrammeModulesQuery(programmeId));
    const newModules: Module[] = [];
    for (const { record } of rows) {
      const modules = [...storedModules, ...newModules];
      if (!findModuleByCode(modules, record.moduleCode)) {
        const input = { ...record, id: createId(random), programmeId, tasks: [] };
        newModules.push(createModule(input, actor, getNextOrder(modules)));
      }
    }
    assertModuleCount(storedModules.length + newModules.length);
    return {
      writes: newModules.map((module) => setDocument('modules', module)),
      auditEntries: newModules.map((module) =>
        createModuleAuditEntry('authoring.module_created', module),
      ),
      result: {
        importedCount: newModules.length,
        skippedCount: rows.length - newModules.length,
        errors: [],
      },
    };
  },
});
