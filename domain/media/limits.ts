export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_FILE_COUNT = 10;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_THUMBNAIL_BYTES = 256 * 1024;
export const MAX_VIDEO_SECONDS = 120;

/** Half of Firestore's document size limit. Every chunk but a file's last has this length. */
export const CHUNK_BYTES = 512 * 1024;
/** The length of the longest download response. Cloud Functions allows 10 MB when streaming. */
export const MAX_RANGE_BYTES = 8 * CHUNK_BYTES;

export const UNATTACHED_UPLOAD_LIFETIME_DAYS = 7;
export const MAX_UNATTACHED_UPLOAD_COUNT = 200;
