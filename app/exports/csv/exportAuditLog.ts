import stringifyCanonically from 'fast-json-stable-stringify';
import { buildChainQuery } from '@/domain/audit/queries';
import { sanitizeEvent } from '@/domain/audit/sanitizeEvent';
import type { AuditEvent } from '@/domain/audit/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { readRecordPages } from '../readRecords';
import { createCsv, type CsvColumn, type CsvExportContext } from './createCsv';

/** A tampered event's stored payload can have any shape. */
type AuditRow = AuditEvent & { sanitizedPayload: AuditEvent['payload'] };

/** The headings are the field names of the hash format in docs/audit.md. */
const COLUMNS: CsvColumn<AuditRow>[] = [
  ['sequenceNumber', (event) => event.sequenceNumber],
  ['at', (event) => event.at],
  ['actorName', (event) => event.sanitizedPayload.actorName],
  ['action', (event) => event.action],
  ['label', (event) => event.sanitizedPayload.label],
  ['subjectName', (event) => event.sanitizedPayload.subject?.fullName ?? null],
  ['actorId', (event) => event.actorId],
  ['entity', (event) => event.entity],
  ['entityId', (event) => event.entityId],
  ['payload', (event) => stringifyCanonically(event.payload)],
  ['payloadHash', (event) => event.payloadHash],
  ['prevHash', (event) => event.prevHash],
  ['hash', (event) => event.hash],
];

async function* readAuditRows(context: CsvExportContext): AsyncGenerator<AuditRow[]> {
  for await (const events of readRecordPages([buildChainQuery()], context)) {
    yield events.map((event) => ({ ...event, sanitizedPayload: sanitizeEvent(event).payload }));
  }
}

export function exportAuditLog(context: CsvExportContext): Promise<ShareableFile> {
  const pages = readAuditRows(context);
  return createCsv({ title: 'Audit log', columns: COLUMNS, pages }, context);
}
