import { File, Paths } from 'expo-file-system';

import { createId } from '../../createId';
import type { FileSystem } from '../fileSystem';

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Returns a path in a new directory of the cache, so that any `fileName` is free. */
export function allocateTemporaryFile(fileName: string): File {
  return createParentDirectory(new File(Paths.cache, createId(), fileName));
}

/** Writes elsewhere and then renames, so that `localPath` never holds a partial file. */
async function replaceFile(
  localPath: string,
  writeContent: (file: File) => Promise<void>,
): Promise<void> {
  const temporaryFile = allocateTemporaryFile('partial');
  await writeContent(temporaryFile);
  await temporaryFile.move(createParentDirectory(new File(Paths.document, localPath)), {
    overwrite: true,
  });
}

export const nativeFileSystem: FileSystem = {
  importFile: async (sourceUri, localPath) => {
    await replaceFile(localPath, (file) => new File(sourceUri).copy(file));
    return new File(Paths.document, localPath).size;
  },
  writeFile: (localPath, bytes) => replaceFile(localPath, (file) => file.write(bytes)),
  findUri: async (localPath) => {
    const file = new File(Paths.document, localPath);
    return file.exists ? file.uri : null;
  },
  deleteFile: async (localPath) => {
    const file = new File(Paths.document, localPath);
    if (file.exists) file.delete();
  },
  readBase64: (uri) => new File(uri).base64(),
  writeTemporaryFile: async (fileName, content) => {
    const file = allocateTemporaryFile(fileName);
    await file.write(content);
    return file.uri;
  },
  createUploadBody: async ({ uri, fileName, contentType }) => {
    const body = new FormData();
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    body.append('file', { uri, name: fileName, type: contentType });
    return body;
  },
};
