import { createFormatters } from '@/components/useFormatters';
import { i18n } from '@/config/i18n';

/** Exports are records for employers and monitors, so they are in English in every app language. */
export const translateToEnglish = i18n.getFixedT('en');

export const englishFormatters = createFormatters(translateToEnglish);
