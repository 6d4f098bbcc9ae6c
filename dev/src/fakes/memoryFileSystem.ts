import type { FileSystem } from '@levelmark/mobile/services/adapters/fileSystem';

type Bytes = Uint8Array<ArrayBuffer>;

export interface MemoryFileSystem extends FileSystem {
  filesByUri: Map<string, Bytes>;
  readBytes: (uri: string) => Bytes;
  /** Gives the document directory a new URI, as an iOS update does. */
  moveDocumentDirectory: () => void;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const filesByUri = new Map<string, Bytes>();
  let installCount = 1;
  let temporaryFileCount = 0;
  const getUri = (localPath: string): string => `memory://documents-${installCount}/${localPath}`;
  const readBytes = (uri: string): Bytes => {
    const bytes = filesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  };

  return {
    filesByUri,
    readBytes,
    moveDocumentDirectory: () => {
      const previousPrefix = getUri('');
      installCount += 1;
      for (const [uri, bytes] of [...filesByUri]) {
        filesByUri.delete(uri);
        filesByUri.set(uri.replace(previousPrefix, getUri('')), bytes);
      }
    },
    importFile: async (sourceUri, localPath) => {
      const bytes = readBytes(sourceUri);
      filesByUri.set(getUri(localPath), bytes);
      return bytes.length;
    },
    writeFile: async (localPath, bytes) => void filesByUri.set(getUri(localPath), bytes),
    findUri: async (localPath) => (filesByUri.has(getUri(localPath)) ? getUri(localPath) : null),
    deleteFile: async (localPath) => void filesByUri.delete(getUri(localPath)),
    readBase64: async (uri) => Buffer.from(readBytes(uri)).toString('base64'),
    writeTemporaryFile: async (fileName, content) => {
      temporaryFileCount += 1;
      const uri = `memory://cache/${temporaryFileCount}/${fileName}`;
      filesByUri.set(
        uri,
        typeof content === 'string' ? new TextEncoder().encode(content) : content,
      );
      return uri;
    },
    createUploadBody: async ({ uri, fileName, contentType }) => {
      const body = new FormData();
      body.append('file', new Blob([readBytes(uri)], { type: contentType }), fileName);
      return body;
    },
  };
}
