import { requireOwnActiveEnrolment } from '@/domain/commands/authorization';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { requireDocument } from '@/domain/database/reader';
import { attachUploads } from '@/domain/media/attachUploads';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import { createDocumentAuditEntry, createDocumentWrites } from './documentWrites';
import { createUploadAlertWrites } from './notifications';
import { documentUploadSchema } from './schemas';
import type { LearnerDocument } from './types';

/** Sends a first copy, a replacement or a renewal for review. */
export const uploadDocument = defineCommand({
  roles: ['learner'],
  inputSchema: documentUploadSchema,
  async execute({ id, enrolmentId, typeId, media }, context) {
    const { now, reader } = context;
    const enrolment = await requireOwnActiveEnrolment(enrolmentId, context);
    const [summary, documentType, storedDocument] = await Promise.all([
      requireDocument(reader, 'progressSummaries', enrolmentId),
      reader.getDocument('documentTypes', typeId),
      reader.getDocument('learnerDocuments', id),
    ]);
    if (storedDocument) {
      throw new AppError('common.conflict', `document learnerDocuments/${id} already exists`);
    }
    if (!documentType || documentType.archived) {
      throw new AppError('documents.type_unavailable', `typeId ${typeId} is archived or deleted`);
    }
    const attachment = await attachUploads(
      { purpose: 'document', recordId: id, references: media },
      context,
    );
    const [file] = attachment.files;
    if (!file) {
      throw new AppError('common.invalid_input', 'media is empty');
    }

    const document: LearnerDocument = {
      ...getTrainingRecordFields(enrolment),
      id,
      typeId,
      typeName: documentType.name,
      fileKey: file.key,
      file,
      status: 'uploaded',
      superseded: false,
      uploadedAt: now.toISOString(),
      expiresOn: null,
      reviewerId: null,
      reviewerName: null,
      reviewedAt: null,
      note: null,
    };
    return {
      writes: [
        ...attachment.writes,
        ...createDocumentWrites(document, summary),
        ...(await createUploadAlertWrites(document, reader, now)),
      ],
      auditEntries: [createDocumentAuditEntry(document)],
    };
  },
});
