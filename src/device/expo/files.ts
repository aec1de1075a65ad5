import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies files, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** `delete` throws if the entry does not exist. */
function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createExpoFiles(): Files {
  return {
    async pickFile() {
      // Android providers can label JSON as `application/octet-stream`, so every type is allowed.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return {
        // `asset.size` can be null on Android.
        byteCount: file.size,
        readBytes: () => file.bytes(),
        release: () => deleteIfExists(file),
      };
    },

    async shareFile({ name, mimeType, content }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      // The file stays in the cache: on Android the receiver can read it after this call resolves.
      await shareAsync(file.uri, { mimeType });
    },

    async clearCache() {
      deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
      deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    },
  };
}
