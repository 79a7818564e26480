import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { ExpoFileDirectory } from './ExpoFileDirectory';
import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-camera', () => ({
  Camera: { requestMicrophonePermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const PHOTO_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/1.jpg', type: 'image', fileName: null, duration: null }],
};

it('reports each permission separately', async () => {
  expect(await expoFilePicker.requestPermission('camera')).toBe(true);
  expect(await expoFilePicker.requestPermission('microphone')).toBe(false);
});

it('resolves to no files when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await expoFilePicker.takePhoto()).toEqual([]);
});

it('describes a photo that has no name, type or size', async () => {
  launchCameraAsync.mockResolvedValue(PHOTO_RESULT);
  expect(await expoFilePicker.takePhoto()).toEqual([
    {
      uri: 'file:///cache/1.jpg',
      name: '1.jpg',
      contentType: 'image/jpeg',
      sizeBytes: null,
      durationMs: null,
    },
  ]);
});

it('reports the duration and size of a library video', async () => {
  const video = {
    uri: 'file:///cache/2.mov',
    type: 'video',
    mimeType: 'video/quicktime',
    fileSize: 900,
    duration: 121_000,
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [video] });
  expect(await expoFilePicker.pickFromLibrary({ allowsVideo: true, maxCount: 10 })).toMatchObject([
    { contentType: 'video/quicktime', sizeBytes: 900, durationMs: 121_000 },
  ]);
});

it('passes the limits to the library', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  await expoFilePicker.pickFromLibrary({ allowsVideo: false, maxCount: 3 });
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    }),
  );
});

it('recognises a PDF that its source reports as binary data', async () => {
  const asset = { uri: 'file:///cache/3', name: 'SCAN.PDF', mimeType: 'application/octet-stream' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await expoFilePicker.pickDocuments({ contentTypes: [], maxCount: 1 })).toMatchObject([
    { contentType: 'application/pdf' },
  ]);
});

it.each([
  ['a photo', PHOTO_RESULT, 1],
  ['an error', { code: 'ERR', message: 'failed' }, 0],
  ['null', null, 0],
])('recovers the files of a pending result that is %s', async (_, result, expectedCount) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await expoFilePicker.recoverPendingFiles(null)).toHaveLength(expectedCount);
});

describe('after the process was killed during a pick', () => {
  const OPENED_AT = 1000;
  const photo = { name: 'photo.jpeg', sizeBytes: 900, modifiedAt: OPENED_AT + 2 };

  function recoverFrom(storedFiles, cameraOpenedAt) {
    getPendingResultAsync.mockResolvedValue(null);
    jest.spyOn(ExpoFileDirectory.prototype, 'listFiles').mockResolvedValue(storedFiles);
    return expoFilePicker.recoverPendingFiles(cameraOpenedAt);
  }

  it('recovers the newest photo from the output directory of the camera', async () => {
    const earlierPhoto = { ...photo, name: 'earlier.jpeg', modifiedAt: OPENED_AT + 1 };
    expect(await recoverFrom([earlierPhoto, photo], OPENED_AT)).toMatchObject([
      { uri: expect.stringMatching(/\/ImagePicker\/photo\.jpeg$/), contentType: 'image/jpeg' },
    ]);
  });

  it.each([
    ['a file older than cameraOpenedAt', { ...photo, modifiedAt: OPENED_AT - 1 }, OPENED_AT],
    ['an empty file', { ...photo, sizeBytes: 0 }, OPENED_AT],
    ['every file when cameraOpenedAt is null', photo, null],
  ])('ignores %s', async (_, storedFile, cameraOpenedAt) => {
    expect(await recoverFrom([storedFile], cameraOpenedAt)).toEqual([]);
  });
});

it('reports the storage permission that the camera needs up to Android 9', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(28);
  await expect(expoFilePicker.takePhoto()).rejects.toMatchObject({ permission: 'library' });
});
