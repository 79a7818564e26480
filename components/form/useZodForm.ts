import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useErrorMessage } from '../useErrorMessage';
import { describeIssue } from './describeIssue';

const ERROR_CODE_PATTERN = /^\w+\.\w+$/;

/**
 * A form that schema validates, with translated messages. An issue whose message is an error code,
 * such as 'logbook.overlap', is translated with the issue's params, which zodResolver would drop.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodMiniType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  function getIssueMessage(issue: z.core.$ZodIssue): string {
    if (!ERROR_CODE_PATTERN.test(issue.message)) return describeIssue(issue, t);
    return getErrorMessage({
      code: issue.message,
      params: issue.code === 'custom' ? issue.params : undefined,
    });
  }

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = z.safeParse(schema, values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const path = issue.path.join('.') || 'form';
        errorsByPath[path] = errorsByPath[path] ?? {
          type: issue.code,
          message: getIssueMessage(issue),
        };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });
}
