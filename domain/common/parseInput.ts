import type * as z from 'zod/mini';
import { AppError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Throws `common.invalid_input`, naming the invalid fields but not their values. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parseResult = schema.safeParse(input);
  if (parseResult.success) {
    return parseResult.data;
  }
  const descriptions = parseResult.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.code}`);
  throw new AppError('common.invalid_input', `invalid input (${descriptions.join('; ')})`);
}
