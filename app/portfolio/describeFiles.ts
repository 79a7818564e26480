import type { TFunction } from 'i18next';
import { getFileKind } from '@/domain/media/fileTypes';
import type { AnyFile } from '@/domain/media/types';

/** Evidence holds either photos or one video. */
export function describeFiles(files: readonly AnyFile[], t: TFunction): string {
  if (files.length === 0) {
    return t('portfolio.noFiles');
  }
  return files.some((file) => getFileKind(file) === 'video')
    ? t('portfolio.oneVideo')
    : t('portfolio.photoCount', { count: files.length });
}
