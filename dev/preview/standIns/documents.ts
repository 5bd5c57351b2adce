import type { DocumentExchange } from '@/device/documents';

import { chooseFile } from './chooseFile';

/** A file input stands in for the document picker, and a download for the share sheet. */
export const documents: DocumentExchange = {
  async pickCsvDocument() {
    const file = await chooseFile('.csv,.tsv,.txt');
    return file && { fileName: file.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareDocument({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
