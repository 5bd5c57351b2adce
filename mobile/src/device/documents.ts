export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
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
