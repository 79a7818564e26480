import { File } from 'expo-file-system';
import { AppError } from '@/domain/common/errors';
import type { FileViewer } from './FileServices';

/** Uses Quick Look on iOS, and an installed app on Android. */
export const expoFileViewer: FileViewer = {
  async openFile(uri, { name, contentType }) {
    const file = new File(uri);
    if (!(await file.canPreview({ mimeType: contentType }))) {
      throw new AppError('media.no_viewer', `no installed app opens contentType ${contentType}`);
    }
    await file.preview({ title: name, mimeType: contentType });
  },
};
