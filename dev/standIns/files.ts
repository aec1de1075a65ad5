import type { Files, PickedFile } from '@/device/files';

function toPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => {},
  };
}

const downloadUrls: string[] = [];

/** The browser's file chooser and downloads. */
export const browserFiles: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () =>
        resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null),
      );
      input.click();
    }),
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    downloadUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async clearCache() {
    downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
