import { Paths } from 'expo-file-system';
import { ExpoFileDirectory } from './ExpoFileDirectory';
import { expoFilePicker } from './expoFilePicker';
import { expoFileViewer } from './expoFileViewer';
import { expoImageEncoder } from './expoImageEncoder';
import type { FileServices } from './FileServices';

export const expoFileServices: FileServices = {
  documentDirectory: new ExpoFileDirectory(() => Paths.document),
  cacheDirectory: new ExpoFileDirectory(() => Paths.cache),
  filePicker: expoFilePicker,
  fileViewer: expoFileViewer,
  imageEncoder: expoImageEncoder,
};
