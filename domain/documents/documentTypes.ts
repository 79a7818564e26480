import * as z from 'zod/mini';
import type { AuditEntry } from '@/domain/audit/types';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandOutcome } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { normalizeSearchText } from '@/domain/common/search';
import { hasDocuments, requireDocument, type DocumentReader } from '@/domain/database/reader';
import { deleteDocument, setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { buildDocumentsOfTypeQuery, buildDocumentTypesQuery } from './queries';
import { documentTypeSchema, MAX_DOCUMENT_TYPE_COUNT } from './schemas';
import { getTypeGroup, sortDocumentTypes } from './typeGroups';
import type { DocumentType } from './types';

async function listOtherTypes(reader: DocumentReader, typeId: string): Promise<DocumentType[]> {
  const documentTypes = await reader.listDocuments(buildDocumentTypesQuery());
  return documentTypes.filter(({ id }) => id !== typeId);
}

function createRequiredTypesWrite(providerId: string, documentTypes: DocumentType[]): Write {
  const requiredDocumentTypes = sortDocumentTypes(documentTypes)
    .filter((documentType) => getTypeGroup(documentType) === 'required')
    .map(({ id, name }) => ({ id, name }));
  return updateDocument('providers', providerId, { requiredDocumentTypes });
}

function createTypeAuditEntry(
  action: AuditEntry['action'],
  { id, name, required, validityMonths }: DocumentType,
): AuditEntry {
  const details = { required, validityMonths };
  return { action, entity: 'documentTypes', entityId: id, label: name, details };
}

function createSaveOutcome(
  action: AuditEntry['action'],
  documentType: DocumentType,
  otherTypes: DocumentType[],
): CommandOutcome {
  return {
    writes: [
      setDocument('documentTypes', documentType),
      createRequiredTypesWrite(documentType.providerId, [...otherTypes, documentType]),
    ],
    auditEntries: [createTypeAuditEntry(action, documentType)],
  };
}

/** Creates or edits a type. A changed validityMonths applies to later verifications only. */
export const saveDocumentType = defineCommand({
  roles: ['admin'],
  inputSchema: documentTypeSchema,
  async execute(input, { actor, reader }) {
    const [storedType, otherTypes] = await Promise.all([
      reader.getDocument('documentTypes', input.id),
      listOtherTypes(reader, input.id),
    ]);
    if (otherTypes.length >= MAX_DOCUMENT_TYPE_COUNT) {
      throw new AppError('documents.too_many_types', `typeCount is ${otherTypes.length}`, {
        maxTypeCount: MAX_DOCUMENT_TYPE_COUNT,
      });
    }
    const normalizedName = normalizeSearchText(input.name);
    if (otherTypes.some(({ name }) => normalizeSearchText(name) === normalizedName)) {
      throw new AppError('documents.duplicate_type', `name ${input.name} is already in use`);
    }
    const archived = storedType?.archived ?? false;
    return createSaveOutcome(
      storedType ? 'documents.type_changed' : 'documents.type_created',
      { ...input, providerId: actor.providerId, archived },
      otherTypes,
    );
  },
});

export const setDocumentTypeArchived = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ typeId: idSchema, archived: z.boolean() }),
  async execute({ typeId, archived }, { reader }) {
    const documentType = await requireDocument(reader, 'documentTypes', typeId);
    return createSaveOutcome(
      archived ? 'documents.type_archived' : 'documents.type_restored',
      { ...documentType, archived },
      await listOtherTypes(reader, typeId),
    );
  },
});

export const deleteDocumentType = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ typeId: idSchema }),
  async execute({ typeId }, { actor, reader }) {
    const documentType = await requireDocument(reader, 'documentTypes', typeId);
    if (await hasDocuments(reader, buildDocumentsOfTypeQuery(typeId))) {
      throw new AppError('documents.type_has_records', `typeId ${typeId} has learnerDocuments`);
    }
    return {
      writes: [
        deleteDocument('documentTypes', typeId),
        createRequiredTypesWrite(actor.providerId, await listOtherTypes(reader, typeId)),
      ],
      auditEntries: [createTypeAuditEntry('documents.type_deleted', documentType)],
    };
  },
});
