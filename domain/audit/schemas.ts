import * as z from 'zod/mini';
import { idSchema } from '@/domain/common/schemas';

/** Accepts capitals, and the spaces and line breaks that copying from an email can add. */
const hashSchema = z.string().check(
  z.overwrite((text) => text.replace(/\s/g, '').toLowerCase()),
  z.refine((text) => /^[0-9a-f]{64}$/.test(text), 'audit.invalid_hash'),
);

export const checkpointSchema = z.object({
  sequenceNumber: z.int().check(z.minimum(1)),
  hash: hashSchema,
});

const chainCursorSchema = z.extend(checkpointSchema, { id: idSchema });

export const verificationRequestSchema = z.object({
  /** The cursor of the previous response; null starts at the first event. */
  cursor: z.nullable(chainCursorSchema),
  /** An emailed checkpoint that the chain must contain. */
  checkpoint: z.nullable(checkpointSchema),
});

export type VerificationRequest = z.infer<typeof verificationRequestSchema>;
