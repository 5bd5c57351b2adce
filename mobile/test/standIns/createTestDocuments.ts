import type { DocumentExchange, OutgoingDocument, PickedDocument } from '@/device/documents';

export interface TestDocuments extends DocumentExchange {
  sharedDocuments: OutgoingDocument[];
  /** Sets the file that the picker returns. */
  setPickedText: (text: string, overrides?: Partial<PickedDocument>) => void;
}

export function createTestDocuments(): TestDocuments {
  const sharedDocuments: OutgoingDocument[] = [];
  let pickedDocument: PickedDocument | undefined;
  return {
    sharedDocuments,
    setPickedText(text, overrides) {
      pickedDocument = {
        fileName: 'catches.csv',
        sizeBytes: Buffer.byteLength(text),
        readText: async () => text,
        ...overrides,
      };
    },
    pickCsvDocument: async () => pickedDocument,
    async shareDocument(document) {
      sharedDocuments.push(document);
    },
  };
}
