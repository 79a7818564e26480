import { createFormatters } from '@/components/useFormatters';
import { i18n } from '@/config/i18n';
import type { StatusChange } from '@/domain/attendance/counts';

/** Exports are records for employers and monitors, so they are in English in every app language. */
export const translateToEnglish = i18n.getFixedT('en');

export const englishFormatters = createFormatters(translateToEnglish);

export function describeStatusChange({ previousStatus, status }: StatusChange): string {
  return [previousStatus, status]
    .map((value) => (value ? translateToEnglish(`attendance.statuses.${value}`) : 'Not marked'))
    .join(' to ');
}
