import type { LocalFile } from '@levelmark/mobile/services/adapters/fileSystem';
import type { Sharing } from '@levelmark/mobile/services/adapters/sharing';

import { readBlob } from './fileSystem';

async function createTypedUrl({ uri, contentType }: LocalFile): Promise<string> {
  return URL.createObjectURL(new Blob([await readBlob(uri)], { type: contentType }));
}

/** A shared file is downloaded, and shared text goes to the clipboard. */
export const browserSharing: Sharing = {
  shareFile: async (file) =>
    Object.assign(document.createElement('a'), {
      href: await createTypedUrl(file),
      download: file.fileName,
    }).click(),
  previewFile: async (file) => void window.open(await createTypedUrl(file)),
  shareText: (text) => navigator.clipboard.writeText(text),
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void window.open(url),
  openSystemSettings: async () => window.alert('A phone opens its settings for Levelmark here.'),
};
