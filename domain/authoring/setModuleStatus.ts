import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/common/schemas';
import { PUBLICATION_STATUSES, type Module } from '@/domain/learning/types';
import type { User } from '@/domain/people/types';
import { createModuleAuditEntry } from './auditEntries';
import { requireEditableModule } from './editableContent';
import { assertModuleNotArchived, AUTHOR_ROLES, canEditContent } from './permissions';
import { createModuleStatusWrites, isPublished } from './publication';
import { buildProgrammeModulesQuery } from './queries';

export const setModuleStatus = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ moduleId: idSchema, status: z.enum(PUBLICATION_STATUSES) }),
  async execute({ moduleId, status }, context) {
    const module = { ...(await requireEditableModule(moduleId, context)), status };
    assertModuleNotArchived(module);
    const action = isPublished(module)
      ? 'authoring.module_published'
      : 'authoring.module_unpublished';
    return {
      writes: await createModuleStatusWrites(context.reader, module.programmeId, [module]),
      auditEntries: [createModuleAuditEntry(action, module)],
    };
  },
});

/** Archiving also unpublishes the module, and a restored module stays a draft. */
export const setModuleArchived = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ moduleId: idSchema, archived: z.boolean() }),
  async execute({ moduleId, archived }, context) {
    const storedModule = await requireEditableModule(moduleId, context);
    const module = { ...storedModule, archived, status: archived ? 'draft' : storedModule.status };
    const action = archived ? 'authoring.module_archived' : 'authoring.module_restored';
    return {
      writes: await createModuleStatusWrites(context.reader, module.programmeId, [module]),
      auditEntries: [createModuleAuditEntry(action, module)],
    };
  },
});

export function listPublishableModules(modules: readonly Module[], user: User): Module[] {
  return modules.filter(
    (module) => !isPublished(module) && !module.archived && canEditContent(user, module),
  );
}

/** Publishes every draft module of a programme that the actor may edit, as after an import. */
export const publishDraftModules = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ programmeId: idSchema }),
  async execute({ programmeId }, { actor, reader }) {
    const storedModules = await reader.listDocuments(buildProgrammeModulesQuery(programmeId));
    const modules = listPublishableModules(storedModules, actor).map((module): Module => ({
      ...module,
      status: 'published',
    }));
    return {
      writes:
        modules.length > 0 ? await createModuleStatusWrites(reader, programmeId, modules) : [],
      auditEntries: modules.map((module) =>
        createModuleAuditEntry('authoring.module_published', module),
      ),
    };
  },
});
