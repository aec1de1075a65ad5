import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFiles } from './files';

// jest-expo replaces the native file system with one in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createExpoFiles();
const BACKUP = { name: 'backup.json', mimeType: 'application/json', content: '{}' };

function createPickerCopy(bytes = [0x7b, 0x7d]) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size: null }] });
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('resolves to null if the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('allows every MIME type in the picker', async () => {
  createPickerCopy();

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('measures the file although the picker reports no size', async () => {
  createPickerCopy([1, 2, 3]);

  expect((await files.pickFile()).byteCount).toBe(3);
});

test('returns the undecoded bytes, including a byte order mark', async () => {
  createPickerCopy([0xef, 0xbb, 0xbf, 0x31]);

  const pickedFile = await files.pickFile();

  expect([...(await pickedFile.readBytes())]).toEqual([0xef, 0xbb, 0xbf, 0x31]);
});

test('deletes the copy on release', async () => {
  const copy = createPickerCopy();

  (await files.pickFile()).release();

  expect(copy.exists).toBe(false);
});

test('ignores a release after the cache was cleared', async () => {
  createPickerCopy();
  const pickedFile = await files.pickFile();

  await files.clearCache();

  expect(pickedFile.release).not.toThrow();
});

test('shares a file under its name and MIME type', async () => {
  await files.shareFile(BACKUP);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
    mimeType: 'application/json',
  });
});

test('replaces an earlier export of the same name', async () => {
  await files.shareFile(BACKUP);

  await files.shareFile({ ...BACKUP, content: '[]' });

  expect(await getSharedFile().text()).toBe('[]');
});

test('clears exported and picked files from the cache', async () => {
  const copy = createPickerCopy();
  await files.shareFile(BACKUP);

  await files.clearCache();

  expect([copy.exists, getSharedFile().exists]).toEqual([false, false]);
});
