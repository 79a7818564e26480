import type { UseFormReturn } from 'react-hook-form';
import { useZodForm } from '@/components/form/useZodForm';
import { useToday } from '@/contexts/useNow';
import { newEnrolmentSchema, type NewEnrolmentInput } from '@/domain/enrolments/schemas';

type EnrolmentForm = UseFormReturn<NewEnrolmentInput, unknown, NewEnrolmentInput>;

export interface EnrolmentFieldProps {
  control: EnrolmentForm['control'];
}

/** The end date has no default, because the length of a programme is not stored. */
export function useEnrolmentForm({
  cohortId,
  startDate,
  endDate,
  workplace = '',
  mentorIds = [],
}: Partial<NewEnrolmentInput>): EnrolmentForm {
  const today = useToday();
  return useZodForm(newEnrolmentSchema, {
    cohortId,
    startDate: startDate ?? today,
    endDate,
    workplace,
    mentorIds,
  });
}
