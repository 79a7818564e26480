import * as z from 'zod/mini';
import type { CalendarDate } from '@/domain/common/time';
import { rejectionSchema, verificationSchema } from '@/domain/documents/schemas';
import { validateExpiry } from '@/domain/documents/validateExpiry';

export interface ReviewFormValues {
  decision: 'verified' | 'rejected';
  expiresOn: CalendarDate | null;
  note: string;
}

/** Applies the rules of the command that the decision selects. */
export function createReviewFormSchema(
  validityMonths: number | null,
  today: CalendarDate,
): z.ZodMiniType<ReviewFormValues, ReviewFormValues> {
  const expirySchema = verificationSchema.shape.expiresOn;
  const validExpirySchema = expirySchema.check(
    z.superRefine((expiresOn, context) => {
      const errorCode = validateExpiry(expiresOn, validityMonths, today);
      if (errorCode) {
        context.addIssue({ code: 'custom', message: errorCode });
      }
    }),
  );
  return z.discriminatedUnion('decision', [
    z.object({ decision: z.literal('verified'), expiresOn: validExpirySchema, note: z.string() }),
    z.object({
      decision: z.literal('rejected'),
      expiresOn: expirySchema,
      note: rejectionSchema.shape.note,
    }),
  ]);
}
