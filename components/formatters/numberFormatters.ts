import type { TFunction } from 'i18next';

export interface NumberFormatters {
  /** 1 184 or 7.5: at most one decimal, and a no-break space between thousands */
  formatNumber: (value: number) => string;
  /** 62%, 75.0% with fractionDigits 1, or — for null */
  formatPercent: (percent: number | null, fractionDigits?: number) => string;
  /** 45 min, 8 h or 7 h 30 */
  formatDuration: (minutes: number) => string;
  /** 1 184 or 7.5, without a unit; rounded down so that a total is never overstated */
  formatHours: (minutes: number) => string;
  /** 320 KB or 1.2 MB */
  formatFileSize: (byteCount: number) => string;
}

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatNumber(value: number): string {
  return String(Math.round(value * 10) / 10).replace(/\B(?=(\d{3})+(?!\d))/g, '\u00a0');
}

export function createNumberFormatters(t: TFunction): NumberFormatters {
  function formatDuration(minutes: number): string {
    const hours = formatNumber(Math.floor(minutes / 60));
    const remainder = minutes % 60;
    if (remainder === 0) return t('common.units.hours', { hours });
    if (minutes < 60) return t('common.units.minutes', { minutes });
    return t('common.units.hoursAndMinutes', {
      hours,
      minutes: String(remainder).padStart(2, '0'),
    });
  }

  function formatFileSize(byteCount: number): string {
    return byteCount < MEGABYTE
      ? t('common.units.kilobytes', { size: formatNumber(Math.ceil(byteCount / KILOBYTE)) })
      : t('common.units.megabytes', { size: formatNumber(byteCount / MEGABYTE) });
  }

  return {
    formatNumber,
    formatPercent: (percent, fractionDigits = 0) =>
      percent === null ? '—' : `${percent.toFixed(fractionDigits)}%`,
    formatDuration,
    formatHours: (minutes) => formatNumber(Math.floor((minutes * 10) / 60) / 10),
    formatFileSize,
  };
}
