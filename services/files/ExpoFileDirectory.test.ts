import { File, Paths } from 'expo-file-system';
import { createFakeFileServices } from '@/dev/fakes/createFakeFileServices';
import { ExpoFileDirectory } from './ExpoFileDirectory';
import { expoFileViewer } from './expoFileViewer';

// jest-expo backs expo-file-system with the package's own in-memory native module.
const expoDirectory = new ExpoFileDirectory(() => Paths.document);

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ExpoFileDirectory', expoDirectory],
  ['MemoryFileDirectory', createFakeFileServices().documentDirectory],
])('%s', (_, rootDirectory) => {
  const directory = rootDirectory.getSubdirectory('unsent/thandi');
  const readBytes = async (name, offset = 0, length = 9) => [
    ...(await directory.readChunk(name, offset, length)),
  ];

  beforeEach(async () => {
    await directory.deleteAllFiles();
    await directory.appendChunk('a.jpg', Uint8Array.of(1, 2, 3));
  });

  it('appends to a file', async () => {
    await directory.appendChunk('a.jpg', Uint8Array.of(4));
    expect(await readBytes('a.jpg')).toEqual([1, 2, 3, 4]);
  });

  it('reads a chunk from an offset', async () => {
    expect(await readBytes('a.jpg', 1, 1)).toEqual([2]);
  });

  it('copies a file by its URI over an existing one', async () => {
    await directory.appendChunk('b.jpg', Uint8Array.of(9));
    expect(await directory.copyFile(directory.getUri('a.jpg'), 'b.jpg')).toBe(3);
    expect(await readBytes('b.jpg')).toEqual([1, 2, 3]);
  });

  it('renames a file', async () => {
    await directory.renameFile('a.jpg', 'b.jpg');
    expect(await directory.listFiles()).toMatchObject([{ name: 'b.jpg', sizeBytes: 3 }]);
  });

  it('lists neither subdirectories nor their files', async () => {
    expect(await rootDirectory.getSubdirectory('unsent').listFiles()).toEqual([]);
  });

  it('accepts the deletion of a missing file', async () => {
    await directory.deleteFile('a.jpg');
    await directory.deleteFile('a.jpg');
    expect(await directory.getFileSize('a.jpg')).toBeNull();
  });

  it('deletes the files of subdirectories', async () => {
    await rootDirectory.getSubdirectory('unsent').deleteAllFiles();
    expect(await directory.listFiles()).toEqual([]);
  });
});

it('reports a failed write as full storage', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('ENOSPC'));
  await expect(expoDirectory.appendChunk('a.jpg', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'common.storage_full',
  });
});

describe('expoFileViewer', () => {
  const openFile = () =>
    expoFileViewer.openFile(expoDirectory.getUri('key.pdf'), {
      name: 'Manual.pdf',
      contentType: 'application/pdf',
    });

  beforeEach(() => expoDirectory.appendChunk('key.pdf', Uint8Array.of(1)));

  it('previews a file under its name and type', async () => {
    const previewSpy = jest.spyOn(File.prototype, 'preview');
    await openFile();
    expect(previewSpy).toHaveBeenCalledWith({ title: 'Manual.pdf', mimeType: 'application/pdf' });
  });

  it('says when no app opens the type', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);
    await expect(openFile()).rejects.toMatchObject({ code: 'media.no_viewer' });
  });
});
