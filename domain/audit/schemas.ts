import * as z from 'zod/mini';

/** Accepts capitals, and the spaces and line breaks that copying from an email can add. */
const hashSchema = z.string().check(
  z.overwrite((text) => text.replace(/\s/g, '').toLowerCase()),
  z.refine((text) => /^[0-9a-f]{64}$/.test(text), 'audit.invalid_hash'),
);

export const checkpointSchema = z.object({
  sequenceNumber: z.int().check(z.minimum(1)),
  hash: hashSchema,
});

/** An event id joins a user id, a commandId and an index, so it can be longer than other ids. */
const eventIdSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,499}$/));
const chainCursorSchema = z.extend(checkpointSchema, { id: eventIdSchema });

export const verificationRequestSchema = z.object({
  /** The cursor of the previous response; null starts at the first event. */
  cursor: z.nullable(chainCursorSchema),
  /** An emailed checkpoint that the chain must contain. */
  checkpoint: z.nullable(checkpointSchema),
});

export type VerificationRequest = z.infer<typeof verificationRequestSchema>;
