import type { Files, PickedFile, TextFile } from '@/device/files';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { byteCount: bytes.length, readBytes: async () => bytes, release: () => {} };
}

export function createFakeFiles() {
  const files = {
    /** The result of the next picker. `null` cancels it. */
    fileToPick: null as PickedFile | null,
    /** The exported files, which stay in the cache until it is cleared. */
    cachedFiles: [] as TextFile[],
    isShareFailing: false,

    pickFile: async (): Promise<PickedFile | null> => files.fileToPick,
    async shareFile(file: TextFile) {
      if (files.isShareFailing) throw new Error('Sharing is not available');
      files.cachedFiles.push(file);
    },
    async clearCache() {
      files.cachedFiles = [];
    },
  };
  return files satisfies Files;
}
