import type { ComponentType } from 'react';

import type { LocalFile } from './fileSystem';

export interface CameraPermission {
  /** Asks the user when the system still allows it. Resolves to true when access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** Each method resolves to the URIs of the photos, or to none when the user cancels. */
export interface ImagePicker {
  takePhoto: () => Promise<string[]>;
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the photos whose result was not delivered because Android ended the app meanwhile. */
  recoverPhotos: () => Promise<string[]>;
}

export interface PickedDocument extends LocalFile {
  byteCount: number | undefined;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickPdf: () => Promise<PickedDocument | null>;
}

export interface DatePickerProps {
  value: Date;
  onChange: (date: Date) => void;
  onCancel: () => void;
}

/** Shows the system's calendar for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
