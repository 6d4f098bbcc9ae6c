export interface LocalFile {
  uri: string;
  fileName: string;
  contentType: string;
}

/** A `localPath` is relative to the document directory, which moves between iOS installs. */
export interface FileSystem {
  /** Copies `sourceUri` to `localPath`, and returns its size in bytes. */
  importFile: (sourceUri: string, localPath: string) => Promise<number>;
  /** Writes the whole file or none of it. */
  writeFile: (localPath: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null when no file is at `localPath`. */
  findUri: (localPath: string) => Promise<string | null>;
  deleteFile: (localPath: string) => Promise<void>;
  readBase64: (uri: string) => Promise<string>;
  /** Writes to the cache directory, and returns the file's URI. */
  writeTemporaryFile: (
    fileName: string,
    content: string | Uint8Array<ArrayBuffer>,
  ) => Promise<string>;
  /** Returns a multipart body that has `file` in the field named `file`. */
  createUploadBody: (file: LocalFile) => Promise<FormData>;
}
