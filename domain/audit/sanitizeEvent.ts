import * as z from 'zod/mini';
import { timestampSchema } from '@/domain/common/schemas';
import type { AuditEvent } from './types';

const textSchema = z.catch(z.string(), '');

const payloadSchema = z.object({
  actorName: textSchema,
  label: textSchema,
  subject: z.catch(z.nullable(z.object({ id: textSchema, fullName: textSchema })), null),
  reason: z.nullable(textSchema),
  details: z.catch(z.record(z.string(), z.json()), {}),
});

const displayedFieldsSchema = z.object({
  action: z.catch(z.templateLiteral([z.string(), '.', z.string()]), '.'),
  entity: textSchema,
  at: z.catch(timestampSchema, new Date(0).toISOString()),
  payload: z.catch(payloadSchema, () => payloadSchema.parse({})),
  hash: textSchema,
});

/** Gives malformed fields empty values, so that the app can still show a tampered event. */
export function sanitizeEvent(storedEvent: AuditEvent): AuditEvent {
  return { ...storedEvent, ...displayedFieldsSchema.parse(storedEvent) };
}
