import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from './formatters/dateFormatters';
import { createNumberFormatters, type NumberFormatters } from './formatters/numberFormatters';

export type Formatters = DateFormatters & NumberFormatters;

export function createFormatters(t: TFunction): Formatters {
  return { ...createDateFormatters(t), ...createNumberFormatters(t) };
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return createFormatters(t);
}
