import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_DOCUMENT = { fileName: 'catches.csv', mimeType: 'text/csv', text: 'Date,Notes' };

function stubPickedFile(text) {
  const file = new File(Paths.cache, 'picked-copy.csv');
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'My log.csv', uri: file.uri }],
  });
}

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

describe('pickCsvDocument', () => {
  test('resolves to undefined when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickCsvDocument()).toBeUndefined();
  });

  test('measures a file whose provider reports no size', async () => {
    stubPickedFile('Date,Notes');

    expect(await documents.pickCsvDocument()).toMatchObject({
      fileName: 'My log.csv',
      sizeBytes: 10,
    });
  });

  test('reads the text of the picked file', async () => {
    stubPickedFile('18 ½ in');

    const document = await documents.pickCsvDocument();

    expect(await document.readText()).toBe('18 ½ in');
  });
});

describe('shareDocument', () => {
  test('shares a file with the given name, type and text', async () => {
    await documents.shareDocument(CSV_DOCUMENT);

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/catches\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
    expect(await getSharedFile().text()).toBe('Date,Notes');
  });

  test('deletes the previous export', async () => {
    await documents.shareDocument(CSV_DOCUMENT);
    const previousFile = getSharedFile();

    await documents.shareDocument({ ...CSV_DOCUMENT, fileName: 'waypoints.gpx' });

    expect(previousFile.exists).toBe(false);
  });
});
