import type { FileServices } from '@/services/files/FileServices';
import { FakeFilePicker } from './FakeFilePicker';
import { MemoryFileDirectory, MemoryFileSystem } from './MemoryFileDirectory';

// Gives a photo 32 KB and its thumbnail 7 KB.
const ENCODED_BYTES_PER_PIXEL_OF_SIDE = 20;

export interface FakeFileServices extends FileServices {
  fileSystem: MemoryFileSystem;
  filePicker: FakeFilePicker;
  /** The files that fileViewer has opened, oldest first. */
  openedFileNames: string[];
}

export function createFakeFileServices(fileSystem = new MemoryFileSystem()): FakeFileServices {
  const filePicker = new FakeFilePicker(fileSystem);
  const openedFileNames: string[] = [];

  async function encodeJpeg(uri: string, maxSide: number): Promise<string> {
    await fileSystem.readUri(uri);
    const sizeBytes = maxSide * ENCODED_BYTES_PER_PIXEL_OF_SIDE;
    return filePicker.createPickedFile({ name: 'encoded.jpg', sizeBytes }).uri;
  }

  return {
    fileSystem,
    filePicker,
    openedFileNames,
    documentDirectory: new MemoryFileDirectory(fileSystem, '/documents/'),
    cacheDirectory: new MemoryFileDirectory(fileSystem, '/cache/'),
    imageEncoder: { encodePhoto: encodeJpeg, encodeVideoFrame: encodeJpeg },
    fileViewer: {
      async openFile(uri, { name }) {
        await fileSystem.readUri(uri);
        openedFileNames.push(name);
      },
    },
  };
}
