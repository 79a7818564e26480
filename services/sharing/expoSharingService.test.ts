import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { expoSharingService } from './expoSharingService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function* createChunks(...bytes: number[]) {
  yield* bytes.map((byte) => Uint8Array.of(byte));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const printedFile = new File(Paths.cache, 'random-name.pdf');
    await printedFile.write(html);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

describe('expoSharingService', () => {
  it('shares a printed PDF under its fileName', async () => {
    const file = await expoSharingService.createPdfFile('logbook.pdf', '<p>Hours</p>');
    await expoSharingService.openShareSheet(file);
    expect(await new File(file.uri).text()).toBe('<p>Hours</p>');
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/logbook\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    );
  });

  it('keeps the chunks of two concurrent files with one fileName apart and in order', async () => {
    const [{ uri }] = await Promise.all([
      expoSharingService.createCsvFile('hours.csv', createChunks(1, 2, 3)),
      expoSharingService.createCsvFile('hours.csv', createChunks(8, 9)),
    ]);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('deletes the files that it created', async () => {
    const { uri } = await expoSharingService.createCsvFile('hours.csv', createChunks(1));
    await expoSharingService.deleteFiles();
    expect(new File(uri).exists).toBe(false);
  });
});
