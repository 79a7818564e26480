import type { IconName } from '@/components/Icon';
import { getFileKind, type FileKind } from '@/domain/media/fileTypes';
import type { FileDescription } from '@/domain/media/types';

const ICON_BY_KIND: Record<FileKind, IconName> = {
  photo: 'image-outline',
  video: 'video-outline',
  pdf: 'file-pdf-box',
  office: 'file-document-outline',
};

export function getFileIcon(file: FileDescription): IconName {
  return ICON_BY_KIND[getFileKind(file)];
}
