import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { findFileTypeByName, JPEG_CONTENT_TYPE } from '@/domain/media/fileTypes';
import { ExpoFileDirectory } from './ExpoFileDirectory';
import {
  MediaPermissionError,
  type FilePicker,
  type MediaPermission,
  type PickedFile,
} from './FileServices';

const ANDROID_9_API_LEVEL = 28;

/** expo-image-picker's CACHE_DIR_NAME on Android, to which the camera app writes directly. */
const CAMERA_OUTPUT_DIRECTORY = 'ImagePicker';

const PERMISSION_REQUESTS: Record<MediaPermission, () => Promise<{ granted: boolean }>> = {
  camera: () => requestCameraPermissionsAsync(),
  library: () => requestMediaLibraryPermissionsAsync(),
  microphone: () => Camera.requestMicrophonePermissionsAsync(),
};

function listPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, type, fileName, mimeType, fileSize, duration }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    contentType: mimeType ?? (type === 'video' ? 'video/mp4' : JPEG_CONTENT_TYPE),
    sizeBytes: fileSize ?? null,
    durationMs: duration ?? null,
  }));
}

/** Returns at most one photo. The output file stays empty when no photo is taken. */
async function recoverCameraOutput(cameraOpenedAt: number): Promise<PickedFile[]> {
  const directory = new ExpoFileDirectory(() => Paths.cache).getSubdirectory(
    CAMERA_OUTPUT_DIRECTORY,
  );
  const files = await directory.listFiles();
  return files
    .filter(({ sizeBytes, modifiedAt }) => sizeBytes > 0 && modifiedAt >= cameraOpenedAt)
    .sort((left, right) => right.modifiedAt - left.modifiedAt)
    .slice(0, 1)
    .map(({ name, sizeBytes }) => ({
      uri: directory.getUri(name),
      name,
      contentType: JPEG_CONTENT_TYPE,
      sizeBytes,
      durationMs: null,
    }));
}

export const expoFilePicker: FilePicker = {
  async requestPermission(permission) {
    const { granted } = await PERMISSION_REQUESTS[permission]();
    return granted;
  },

  async takePhoto() {
    const needsStorage = Platform.OS === 'android' && Platform.Version <= ANDROID_9_API_LEVEL;
    if (needsStorage && !(await requestMediaLibraryPermissionsAsync()).granted) {
      throw new MediaPermissionError('library');
    }
    return listPickedFiles(await launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async pickFromLibrary({ allowsVideo, maxCount }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return listPickedFiles(result);
  },

  async pickDocuments({ contentTypes, maxCount }) {
    const { assets } = await getDocumentAsync({ type: contentTypes, multiple: maxCount > 1 });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      contentType: findFileTypeByName(name)?.contentType ?? mimeType ?? 'application/octet-stream',
      sizeBytes: size ?? null,
      durationMs: null,
    }));
  },

  async recoverPendingFiles(cameraOpenedAt) {
    const result = await getPendingResultAsync();
    if (result && 'assets' in result) {
      return listPickedFiles(result);
    }
    // The pending result is held in memory, so it does not survive the end of the process.
    return cameraOpenedAt === null ? [] : recoverCameraOutput(cameraOpenedAt);
  },
};
