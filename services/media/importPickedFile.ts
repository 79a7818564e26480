import { AppError } from '@/domain/common/errors';
import { createId, type RandomSource } from '@/domain/common/random';
import { assertFileSize, createUnsupportedTypeError } from '@/domain/media/fileRules';
import {
  findFileType,
  getFileKind,
  JPEG_CONTENT_TYPE,
  removeFileExtension,
} from '@/domain/media/fileTypes';
import type { LocalFile } from '@/domain/media/types';
import type { FileDirectory, ImageEncoder, PickedFile } from '@/services/files/FileServices';

const PHOTO_MAX_SIDE = 1600;
const THUMBNAIL_MAX_SIDE = 360;
const MAX_BASE_NAME_LENGTH = 120;

interface ImportEnvironment {
  directory: FileDirectory;
  imageEncoder: ImageEncoder;
  random: RandomSource;
}

interface PreparedFile {
  uri: string;
  contentType: string;
  thumbnailUri: string | null;
}

/** Re-encoding also converts HEIC and removes the location that a camera records in EXIF. */
async function preparePhoto(sourceUri: string, encoder: ImageEncoder): Promise<PreparedFile> {
  try {
    const uri = await encoder.encodePhoto(sourceUri, PHOTO_MAX_SIDE);
    const thumbnailUri = await encoder.encodePhoto(uri, THUMBNAIL_MAX_SIDE);
    return { uri, contentType: JPEG_CONTENT_TYPE, thumbnailUri };
  } catch (error) {
    throw new AppError('media.photo_unreadable', `cannot encode uri ${sourceUri}: ${error}`);
  }
}

async function prepareFile(file: PickedFile, encoder: ImageEncoder): Promise<PreparedFile> {
  const { uri, contentType, sizeBytes } = file;
  const kind = getFileKind(file);
  if (kind === 'photo') {
    return preparePhoto(uri, encoder);
  }
  if (sizeBytes !== null) {
    assertFileSize(sizeBytes);
  }
  // A recording cannot be repeated, so a video is kept even when no frame can be read from it.
  const thumbnailUri =
    kind === 'video'
      ? await encoder.encodeVideoFrame(uri, THUMBNAIL_MAX_SIDE).catch(() => null)
      : null;
  return { uri, contentType, thumbnailUri };
}

/** Copies a picked file into directory, ready for upload. */
export async function importPickedFile(
  pickedFile: PickedFile,
  { directory, imageEncoder, random }: ImportEnvironment,
): Promise<LocalFile> {
  const { uri, contentType, thumbnailUri } = await prepareFile(pickedFile, imageEncoder);
  const extension = findFileType(contentType)?.extension;
  if (!extension) {
    throw createUnsupportedTypeError(contentType);
  }

  const fileId = createId(random);
  const path = `${fileId}.${extension}`;
  const sizeBytes = await directory.copyFile(uri, path);
  assertFileSize(sizeBytes);
  const thumbnailPath = `${fileId}-thumbnail.jpg`;
  if (thumbnailUri) {
    await directory.copyFile(thumbnailUri, thumbnailPath);
  }

  const baseName = removeFileExtension(pickedFile.name).slice(0, MAX_BASE_NAME_LENGTH);
  return {
    path,
    name: `${baseName}.${extension}`,
    contentType,
    sizeBytes,
    thumbnailPath: thumbnailUri ? thumbnailPath : null,
  };
}
