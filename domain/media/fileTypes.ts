export type FileKind = 'photo' | 'video' | 'pdf' | 'office';

interface FileType {
  extension: string;
  contentType: string;
}

const OFFICE_OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

export const JPEG_CONTENT_TYPE = 'image/jpeg';

/** The types that can be uploaded. None of them runs as a web page. */
export const FILE_TYPES: readonly FileType[] = [
  { extension: 'jpg', contentType: JPEG_CONTENT_TYPE },
  { extension: 'png', contentType: 'image/png' },
  { extension: 'mp4', contentType: 'video/mp4' },
  { extension: 'm4v', contentType: 'video/x-m4v' },
  { extension: 'mov', contentType: 'video/quicktime' },
  { extension: '3gp', contentType: 'video/3gpp' },
  { extension: 'pdf', contentType: 'application/pdf' },
  { extension: 'docx', contentType: `${OFFICE_OPEN_XML}.wordprocessingml.document` },
  { extension: 'xlsx', contentType: `${OFFICE_OPEN_XML}.spreadsheetml.sheet` },
  { extension: 'pptx', contentType: `${OFFICE_OPEN_XML}.presentationml.presentation` },
  { extension: 'odt', contentType: `${OPEN_DOCUMENT}.text` },
  { extension: 'ods', contentType: `${OPEN_DOCUMENT}.spreadsheet` },
  { extension: 'odp', contentType: `${OPEN_DOCUMENT}.presentation` },
];

export function findFileType(contentType: string | undefined): FileType | undefined {
  return FILE_TYPES.find((fileType) => fileType.contentType === contentType);
}

const EXTENSION_PATTERN = /\.(\w+)$/;

/** Returns the extension in lower case without its dot; empty when fileName has none. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

export function findFileTypeByName(fileName: string): FileType | undefined {
  return FILE_TYPES.find((fileType) => fileType.extension === getFileExtension(fileName));
}

export function getFileKind({ contentType }: { contentType: string }): FileKind {
  if (contentType.startsWith('image/')) {
    return 'photo';
  }
  if (contentType.startsWith('video/')) {
    return 'video';
  }
  return contentType === 'application/pdf' ? 'pdf' : 'office';
}

export function isPhoto(file: { contentType: string }): boolean {
  return getFileKind(file) === 'photo';
}

export function isPhotoOrVideo(file: { contentType: string }): boolean {
  return isPhoto(file) || getFileKind(file) === 'video';
}
