import type { LocalFile } from '@levelmark/mobile/services/adapters/fileSystem';
import type { Adapters } from '@levelmark/mobile/services/adapters/types';

import { createFakeHardware, type HardwareOptions } from './hardware';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';
import { createMemoryStore, type MemoryStore } from './memoryStore';
import { createFakeMonitor, type FakeMonitor } from './monitor';

export interface MemoryAdapters extends Adapters {
  keyValueStore: MemoryStore;
  secureStore: MemoryStore;
  networkMonitor: FakeMonitor;
  foregroundMonitor: FakeMonitor;
  fileSystem: MemoryFileSystem;
  /** The files, texts and URLs that the app passed to `sharing`. */
  sharedItems: (LocalFile | string)[];
  recordedErrors: Error[];
}

/** A device that lives in memory, for tests under Node. */
export function createMemoryAdapters(options: HardwareOptions = {}): MemoryAdapters {
  const fileSystem = createMemoryFileSystem();
  const sharedItems: MemoryAdapters['sharedItems'] = [];
  const recordedErrors: Error[] = [];
  const shareItem = async (item: LocalFile | string): Promise<void> => void sharedItems.push(item);
  return {
    ...createFakeHardware(options),
    sharedItems,
    recordedErrors,
    fileSystem,
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    networkMonitor: createFakeMonitor(),
    foregroundMonitor: createFakeMonitor(),
    imageProcessor: { encodeJpeg: async (uri) => ({ uri, widthPx: 800, heightPx: 600 }) },
    imagePicker: {
      takePhoto: async () => [],
      pickPhotos: async () => [],
      recoverPhotos: async () => [],
    },
    documentPicker: { pickPdf: async () => null },
    DatePicker: () => null,
    printer: {
      printToPdf: ({ html }) => fileSystem.writeTemporaryFile('print.pdf', `%PDF-1.7\n${html}`),
    },
    sharing: {
      shareFile: shareItem,
      previewFile: shareItem,
      shareText: shareItem,
      copyText: shareItem,
      openUrl: shareItem,
      openSystemSettings: () => shareItem('app-settings:'),
    },
    crashReporter: {
      setUserId: () => undefined,
      recordError: (error) => void recordedErrors.push(error),
    },
  };
}
