import type { LocalFile } from './fileSystem';

/** Passes files, text and addresses to the system and to other apps. */
export interface Sharing {
  /** The recipient sees `file.fileName`. */
  shareFile: (file: LocalFile) => Promise<void>;
  previewFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
