import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { LocalFile } from '../fileSystem';
import type { Sharing } from '../sharing';
import { allocateTemporaryFile } from './fileSystem';

/** Other apps show the name that a file has on disk. */
async function copyWithFileName({ uri, fileName }: LocalFile): Promise<File> {
  const namedFile = allocateTemporaryFile(fileName);
  await new File(uri).copy(namedFile);
  return namedFile;
}

export const nativeSharing: Sharing = {
  shareFile: async (file) =>
    shareAsync((await copyWithFileName(file)).uri, { mimeType: file.contentType }),
  previewFile: async (file) => (await copyWithFileName(file)).preview(),
  shareText: async (message) => {
    await Share.share({ message });
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
