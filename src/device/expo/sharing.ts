import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../types';
import { detectFullStorage, resolveExistingFile } from './fileAccess';

/** A file name is limited to 255 bytes, and a character takes up to 4. */
const MAX_STEM_LENGTH = 58;

/** Makes a name chosen by another user safe as one segment of a file URI. */
export function sanitiseFileName(fileName: string): string {
  const safeName = fileName.replace(/[\x00-\x1f"#%*/:<>?[\\\]^`{|}]/g, '_').replace(/^[.\s]+/, '');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stem = [...safeName.slice(0, safeName.length - extension.length)];
  return (stem.slice(0, MAX_STEM_LENGTH).join('') || 'File') + extension;
}

/**
 * The share sheet shows the name of the file on disk. The copy stays until the next share,
 * because on Android the receiving app may read it after the sheet has closed.
 */
async function createNamedCopy(path: string, fileName: string): Promise<File> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, sanitiseFileName(fileName));
  await resolveExistingFile(path).copy(copy);
  return copy;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ path, fileName, mimeType }) {
    const copy = await detectFullStorage(() => createNamedCopy(path, fileName));
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
