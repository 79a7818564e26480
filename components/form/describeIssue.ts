import type { TFunction } from 'i18next';
import type * as z from 'zod/mini';

function isBlank(input: unknown): boolean {
  return (
    input === undefined || input === null || (typeof input === 'string' && input.trim() === '')
  );
}

/** Translates a built-in zod issue. The schema must be parsed with reportInput. */
export function describeIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  if (isBlank(issue.input)) return t('common.form.required');
  switch (issue.code) {
    case 'too_small': {
      const minimum = Number(issue.minimum);
      if (issue.origin === 'string') return t('common.form.tooShort', { minimum });
      if (issue.origin === 'array') return t('common.form.tooFew', { minimum });
      return t(issue.inclusive ? 'common.form.tooSmall' : 'common.form.notAbove', { minimum });
    }
    case 'too_big': {
      const maximum = Number(issue.maximum);
      if (issue.origin === 'string') return t('common.form.tooLong', { maximum });
      return t(issue.origin === 'array' ? 'common.form.tooMany' : 'common.form.tooBig', {
        maximum,
      });
    }
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.form.invalidEmail' : 'common.form.invalid');
    case 'invalid_type':
      return t(
        typeof issue.input === 'number' ? 'common.form.invalidNumber' : 'common.form.invalid',
      );
    default:
      return t('common.form.invalid');
  }
}
