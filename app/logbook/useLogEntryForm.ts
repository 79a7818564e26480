import { useEffect, useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { useZodForm } from '@/components/form/useZodForm';
import type { CalendarDate } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { logEntryInputSchema, type LogEntryInput } from '@/domain/logbook/schemas';
import { createViolationError, type LogEntryViolation } from '@/domain/logbook/validateLogEntry';
import { useEntryValidator, type EntryValidator } from './useEntryValidator';

const FIELD_BY_ERROR_CODE: Record<LogEntryViolation['errorCode'], keyof LogEntryInput> = {
  end_not_after_start: 'endTime',
  duration_exceeded: 'endTime',
  invalid_break: 'breakMinutes',
  date_in_future: 'date',
  date_too_old: 'date',
  overlap: 'startTime',
};

interface LogEntryFormState {
  form: UseFormReturn<LogEntryInput>;
  date: CalendarDate;
  changeDate(date: CalendarDate): void;
}

function createFormSchema(validateEntry: EntryValidator): typeof logEntryInputSchema {
  return logEntryInputSchema.check(
    z.superRefine((entry, context) => {
      const violation = validateEntry(entry);
      if (violation) {
        const { code, params } = createViolationError(entry, violation);
        context.addIssue({
          code: 'custom',
          message: code,
          params,
          path: [FIELD_BY_ERROR_CODE[violation.errorCode]],
        });
      }
    }),
  );
}

export function useLogEntryForm(
  enrolment: Enrolment,
  initialValues: LogEntryInput,
): LogEntryFormState {
  // The schema depends on the entries of the form's own date, so the date is mirrored in state.
  const [date, setDate] = useState(initialValues.date);
  const form = useZodForm(createFormSchema(useEntryValidator(enrolment, date)), initialValues);

  const { control, trigger } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const { isSubmitted } = useFormState({ control });

  // A violation shows on one field and can be resolved in another, which the form would not recheck.
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [date, startTime, endTime, isSubmitted, trigger]);

  function changeDate(newDate: CalendarDate): void {
    setDate(newDate);
    form.setValue('date', newDate, { shouldDirty: true });
  }

  return { form, date, changeDate };
}
