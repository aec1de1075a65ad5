export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made in the cache. */
  release(): void;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

export interface Files {
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. It resolves identically whether the user saves or cancels. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes every exported or picked file in the cache. */
  clearCache(): Promise<void>;
}
