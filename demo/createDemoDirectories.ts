import type { FileDirectories } from '@/services/files/FileServices';

const DEMO_DIRECTORY_NAME = 'demo';

export function deleteDemoFiles({ cacheDirectory }: FileDirectories): Promise<void> {
  return cacheDirectory.getSubdirectory(DEMO_DIRECTORY_NAME).deleteAllFiles();
}

/** The video player and the PDF viewer need real files, so a demo gets empty directories of its own. */
export async function createDemoDirectories(device: FileDirectories): Promise<FileDirectories> {
  await deleteDemoFiles(device);
  const demoDirectory = device.cacheDirectory.getSubdirectory(DEMO_DIRECTORY_NAME);
  return {
    documentDirectory: demoDirectory.getSubdirectory('documents'),
    cacheDirectory: demoDirectory.getSubdirectory('cache'),
  };
}
