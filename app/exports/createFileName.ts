import { normalizeSearchText } from '@/domain/common/search';
import { getCalendarDate } from '@/domain/common/time';
import type { ExportContext } from './ExportTask';

const MAX_TITLE_LENGTH = 80;

/** Returns a name that every file system accepts, such as `logbook-thandi-mokoena-2027-01-08.pdf`. */
export function createFileName(
  title: string,
  extension: 'pdf' | 'csv',
  { now, isDemo }: Pick<ExportContext, 'now' | 'isDemo'>,
): string {
  const text = normalizeSearchText(isDemo ? `demo ${title}` : title).slice(0, MAX_TITLE_LENGTH);
  const words = text.match(/[a-z0-9]+/g) ?? [];
  return `${[...words, getCalendarDate(now)].join('-')}.${extension}`;
}
