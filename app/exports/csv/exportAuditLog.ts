import stringifyCanonically from 'fast-json-stable-stringify';
import { buildChainQuery } from '@/domain/audit/queries';
import { sanitizeEvent } from '@/domain/audit/sanitizeEvent';
import type { AuditEvent } from '@/domain/audit/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { readRecordPages } from '../readRecords';
import { createCsv, type CsvColumn, type CsvExportContext } from './createCsv';

/** The headings are the field names of the hash format in docs/audit.md. */
const COLUMNS: CsvColumn<AuditEvent>[] = [
  ['sequenceNumber', (event) => event.sequenceNumber],
  ['at', (event) => event.at],
  ['actorName', (event) => sanitizeEvent(event).payload.actorName],
  ['action', (event) => event.action],
  ['label', (event) => sanitizeEvent(event).payload.label],
  ['subjectName', (event) => sanitizeEvent(event).payload.subject?.fullName ?? null],
  ['actorId', (event) => event.actorId],
  ['entity', (event) => event.entity],
  ['entityId', (event) => event.entityId],
  ['payload', (event) => stringifyCanonically(event.payload)],
  ['payloadHash', (event) => event.payloadHash],
  ['prevHash', (event) => event.prevHash],
  ['hash', (event) => event.hash],
];

export function exportAuditLog(context: CsvExportContext): Promise<ShareableFile> {
  const pages = readRecordPages([buildChainQuery()], context);
  return createCsv({ title: 'Audit log', columns: COLUMNS, pages }, context);
}
