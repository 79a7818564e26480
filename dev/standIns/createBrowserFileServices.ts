import { createSampleFile, type SampleFileName } from '@/demo/sampleData/media';
import { createFakeFileServices, type FakeFileServices } from '@/dev/fakes/createFakeFileServices';
import { FakeFilePicker, type FakeFile } from '@/dev/fakes/FakeFilePicker';
import { MemoryFileSystem } from '@/dev/fakes/MemoryFileDirectory';
import { findFileTypeByName } from '@/domain/media/fileTypes';
import { expoImageEncoder } from '@/services/files/expoImageEncoder';

const PHOTO_NAMES: SampleFileName[] = ['brakeDisc', 'brakePads', 'wrench', 'gauge', 'engine'];

/** Gives its files object URLs, which a browser can display. */
class BrowserFileSystem extends MemoryFileSystem {
  private readonly urlByBytes = new WeakMap<Uint8Array, string>();

  override getUri(path: string): string {
    const bytes = this.files.get(path)?.bytes ?? new Uint8Array();
    // The sample pictures are the only files whose type cannot be uploaded.
    const type = findFileTypeByName(path)?.contentType ?? 'image/svg+xml';
    const url =
      this.urlByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
    this.urlByBytes.set(bytes, url);
    return url;
  }

  override async readUri(uri: string): Promise<Uint8Array> {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** Answers each pick with one of the sample files. */
class SampleFilePicker extends FakeFilePicker {
  protected override getDefaultPhoto(): FakeFile {
    return createSampleFile(PHOTO_NAMES[this.pickedCount % PHOTO_NAMES.length] ?? 'brakeDisc');
  }

  protected override getDefaultDocument(): FakeFile {
    return createSampleFile('checklist');
  }
}

/** Files stay in memory, so a reload loses those that were not uploaded. */
export function createBrowserFileServices(): FakeFileServices {
  const fileSystem = new BrowserFileSystem();
  return {
    ...createFakeFileServices(fileSystem),
    filePicker: new SampleFilePicker(fileSystem),
    imageEncoder: expoImageEncoder,
    fileViewer: { openFile: async (uri) => void window.open(uri) },
  };
}
