import { defineCommand } from '@/domain/commands/defineCommand';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { createProviderAuditEntry } from './auditEntries';
import { providerDetailsSchema } from './schemas';

export const updateProvider = defineCommand({
  roles: ['admin'],
  inputSchema: providerDetailsSchema,
  async execute(details, { actor, reader }) {
    const provider = await requireDocument(reader, 'providers', actor.providerId);
    return {
      writes: [updateDocument('providers', provider.id, details)],
      auditEntries: [
        createProviderAuditEntry('people.provider_updated', { ...provider, ...details }),
      ],
    };
  },
});
