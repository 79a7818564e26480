import type { FileDirectory } from './FileServices';

/** Where Expo's modules write the files that they return. None of them deletes its own. */
const MODULE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
// A newer file may be the result of an interrupted pick, which has yet to be recovered.
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes the originals of earlier picks, which are large and can hold a photo's location. */
export async function deleteTemporaryFiles(
  cacheDirectory: FileDirectory,
  now: Date,
): Promise<void> {
  for (const directoryName of MODULE_DIRECTORY_NAMES) {
    const directory = cacheDirectory.getSubdirectory(directoryName);
    for (const { name, modifiedAt } of await directory.listFiles()) {
      if (now.getTime() - modifiedAt > MAX_AGE_MS) {
        await directory.deleteFile(name);
      }
    }
  }
}
