import { countAddableFiles, FILE_RULES } from '@/domain/media/fileRules';
import { FILE_TYPES, getFileKind } from '@/domain/media/fileTypes';
import type { AnyFile, MediaPurpose } from '@/domain/media/types';
import type { FilePicker, MediaPermission, PickedFile } from '@/services/files/FileServices';

export type FileSource = 'camera' | 'recorder' | 'library' | 'documents';

const SOURCES_BY_PURPOSE: Record<MediaPurpose, FileSource[]> = {
  evidence: ['camera', 'recorder', 'library'],
  document: ['camera', 'library', 'documents'],
  attachment: ['documents', 'library', 'camera'],
};

const PERMISSIONS_BY_SOURCE: Record<FileSource, MediaPermission[]> = {
  camera: ['camera'],
  recorder: ['camera', 'microphone'],
  library: ['library'],
  documents: [],
};

function canAddVideo(purpose: MediaPurpose, files: readonly AnyFile[]): boolean {
  return purpose === 'evidence' ? files.length === 0 : FILE_RULES[purpose].kinds.includes('video');
}

/** Returns the sources from which a record that holds files can take another. */
export function listAvailableSources(
  purpose: MediaPurpose,
  files: readonly AnyFile[],
): FileSource[] {
  const sources = countAddableFiles(purpose, files) > 0 ? SOURCES_BY_PURPOSE[purpose] : [];
  return sources.filter((source) => source !== 'recorder' || canAddVideo(purpose, files));
}

/** Asks for the permissions that source needs, and resolves to the first that is denied. */
export async function findDeniedPermission(
  filePicker: FilePicker,
  source: FileSource,
): Promise<MediaPermission | null> {
  for (const permission of PERMISSIONS_BY_SOURCE[source]) {
    if (!(await filePicker.requestPermission(permission))) {
      return permission;
    }
  }
  return null;
}

/** Not every system picker honours its limits, so the result must still be checked. */
export function pickFiles(
  filePicker: FilePicker,
  source: Exclude<FileSource, 'recorder'>,
  purpose: MediaPurpose,
  files: readonly AnyFile[],
): Promise<PickedFile[]> {
  const maxCount = countAddableFiles(purpose, files);
  switch (source) {
    case 'camera':
      return filePicker.takePhoto();
    case 'library':
      return filePicker.pickFromLibrary({ allowsVideo: canAddVideo(purpose, files), maxCount });
    case 'documents': {
      const { kinds } = FILE_RULES[purpose];
      const fileTypes = FILE_TYPES.filter((fileType) => kinds.includes(getFileKind(fileType)));
      const contentTypes = fileTypes.map((fileType) => fileType.contentType);
      return filePicker.pickDocuments({ contentTypes, maxCount });
    }
  }
}
