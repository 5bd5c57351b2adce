import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentExchange } from '../documents';
import { EXPORT_DIRECTORY_NAME } from './files';

// Android's document providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documents: DocumentExchange = {
  async pickCsvDocument() {
    const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return undefined;
    }
    // Some providers omit asset.size; the cached copy always has one.
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareDocument({ fileName, mimeType, text }) {
    // On Android the receiving app may read the file after shareAsync resolves, so each export
    // deletes the previous one instead of its own.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
