import * as z from 'zod/mini';

export const MAX_NAME_LENGTH = 160;
export const MAX_COMMENT_LENGTH = 1000;

/** Excludes `/` and the reserved `__name__` form, so an id is always one valid path segment. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,199}$/));
export const calendarDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.minLength(1), z.maxLength(254)),
  z.email(),
);

/** Trims the text and accepts an empty result. */
export function createOptionalTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.maxLength(maxLength));
}

export function createRequiredTextSchema(maxLength: number): z.ZodMiniString<string> {
  return createOptionalTextSchema(maxLength).check(z.minLength(1));
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const reasonSchema = createRequiredTextSchema(MAX_COMMENT_LENGTH);
