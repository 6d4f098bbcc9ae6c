import type { FileSystem } from '@levelmark/mobile/services/adapters/fileSystem';
import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('levelmark-files', 'files');

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Files are blobs in IndexedDB, and their URIs are object URLs. */
export const browserFileSystem: FileSystem = {
  importFile: async (sourceUri, localPath) => {
    const blob = await readBlob(sourceUri);
    await set(localPath, blob, store);
    return blob.size;
  },
  writeFile: (localPath, bytes) => set(localPath, new Blob([bytes]), store),
  findUri: async (localPath) => {
    const blob = await get<Blob>(localPath, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deleteFile: (localPath) => del(localPath, store),
  readBase64: async (uri) => (await (await fetch(uri)).bytes()).toBase64(),
  writeTemporaryFile: async (fileName, content) =>
    URL.createObjectURL(new File([content], fileName)),
  createUploadBody: async ({ uri, fileName, contentType }) => {
    const body = new FormData();
    body.append('file', new File([await readBlob(uri)], fileName, { type: contentType }));
    return body;
  },
};
