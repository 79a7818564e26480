import { i18n } from '@/config/i18n';

import { createFormatters } from './useFormatters';

const formatters = createFormatters(i18n.t);
/** 01:00 on Saturday 9 January in South Africa. */
const NOW = new Date('2027-01-08T23:00:00.000Z');

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formatRelativeDay formats %s as %s', (date, expected) => {
  expect(formatters.formatRelativeDay(date, NOW)).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-04', '4 Jan'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
  ['2026-01-05', '2027-01-03', '5 Jan 2026 – 3 Jan 2027'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatters.formatDateRange(startDate, endDate)).toBe(expected);
});

it('formatTimestamp uses the South African date and time', () => {
  expect(formatters.formatTimestamp('2026-12-31T22:30:00.000Z')).toBe('1 Jan 2027, 00:30');
});

it.each([
  ['2027-01-08T23:02:00.000Z', 'just now'],
  ['2027-01-08T22:55:00.000Z', '5 min ago'],
  ['2027-01-08T21:30:00.000Z', '1 hour ago'],
  ['2027-01-07T10:00:00.000Z', '2 days ago'],
  ['2026-11-02T10:00:00.000Z', '2 Nov 2026'],
])('formatTimeAgo formats %s as %s', (timestamp, expected) => {
  expect(formatters.formatTimeAgo(timestamp, NOW)).toBe(expected);
});

it.each([
  [0, '0 h'],
  [45, '45 min'],
  [425, '7 h 05'],
  [450, '7 h 30'],
  [71_040, '1 184 h'],
])('formatDuration formats %i minutes as %s, with no-break spaces', (minutes, expected) => {
  expect(formatters.formatDuration(minutes)).toBe(expected.replaceAll(' ', '\u00a0'));
});

it('formatHours rounds down', () => {
  expect(formatters.formatHours(2740 * 60 - 1)).toBe('2\u00a0739.9');
});

it.each([
  [62, 0, '62%'],
  [75, 1, '75.0%'],
  [null, 1, '—'],
])('formatPercent formats %s with %i decimals as %s', (percent, fractionDigits, expected) => {
  expect(formatters.formatPercent(percent, fractionDigits)).toBe(expected);
});

it.each([
  [1, '1 KB'],
  [1_258_291, '1.2 MB'],
  [52_428_800, '50 MB'],
])('formatFileSize formats %i bytes as %s', (byteCount, expected) => {
  expect(formatters.formatFileSize(byteCount)).toBe(expected);
});
