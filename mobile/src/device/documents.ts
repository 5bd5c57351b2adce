export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. On invalid bytes, iOS rejects and Android yields U+FFFD. */
  readText: () => Promise<string>;
}

export interface OutgoingDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Text files that enter through the document picker and leave through the share sheet. */
export interface DocumentExchange {
  /** Resolves to undefined when the picker is cancelled. */
  pickCsvDocument: () => Promise<PickedDocument | undefined>;
  shareDocument: (document: OutgoingDocument) => Promise<void>;
}
