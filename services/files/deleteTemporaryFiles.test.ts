import { addHours } from 'date-fns/addHours';
import { Paths } from 'expo-file-system';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { ExpoFileDirectory } from './ExpoFileDirectory';

const cacheDirectory = new ExpoFileDirectory(() => Paths.cache);

it.each([
  ['deletes a picked photo after a day', 'ImagePicker', 25, 0],
  ['keeps a recent photo, which may have to be recovered', 'ImagePicker', 23, 1],
  ['keeps the files of the app’s own cache', 'media', 25, 1],
])('%s', async (_, directoryName, ageInHours, expectedFileCount) => {
  const directory = cacheDirectory.getSubdirectory(directoryName);
  await directory.appendChunk('photo.jpg', Uint8Array.of(1));
  const [{ modifiedAt }] = await directory.listFiles();
  await deleteTemporaryFiles(cacheDirectory, addHours(modifiedAt, ageInHours));
  expect(await directory.listFiles()).toHaveLength(expectedFileCount);
});
