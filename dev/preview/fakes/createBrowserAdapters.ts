import { createFakeHardware } from '@levelmark/dev/fakes/hardware';
import { createFakeMonitor } from '@levelmark/dev/fakes/monitor';
import type { Adapters } from '@levelmark/mobile/services/adapters/types';

import { createBrowserDepthScanner } from './depthScanner';
import { browserFileSystem } from './fileSystem';
import { browserImageProcessor } from './imageProcessor';
import { BrowserDatePicker, browserDocumentPicker, browserImagePicker } from './pickers';
import { createBrowserPrinter } from './printer';
import { browserSharing } from './sharing';
import { createBrowserStore } from './storage';

/** `parameters` holds the switches that docs/architecture.md lists. */
export function createBrowserAdapters(apiUrl: string, parameters: URLSearchParams): Adapters {
  const networkMonitor = createFakeMonitor();
  window.addEventListener('online', () => networkMonitor.setState(true));
  window.addEventListener('offline', () => networkMonitor.setState(false));
  const foregroundMonitor = createFakeMonitor();
  document.addEventListener('visibilitychange', () => foregroundMonitor.setState(!document.hidden));

  return {
    ...createFakeHardware({
      isCameraDenied: parameters.has('camera', 'denied'),
      isLocationDenied: parameters.has('location', 'denied'),
    }),
    ...(parameters.has('scanner') && {
      depthScanner: createBrowserDepthScanner(parameters.get('scanner')),
    }),
    networkMonitor,
    foregroundMonitor,
    keyValueStore: createBrowserStore('levelmark-storage', {
      isFull: parameters.has('storage', 'full'),
      unreadableKeyPart: parameters.get('unreadable'),
    }),
    secureStore: createBrowserStore('levelmark-secrets'),
    fileSystem: browserFileSystem,
    imageProcessor: browserImageProcessor,
    imagePicker: browserImagePicker,
    documentPicker: browserDocumentPicker,
    DatePicker: BrowserDatePicker,
    printer: createBrowserPrinter(apiUrl),
    sharing: browserSharing,
    crashReporter: { setUserId: () => undefined, recordError: (error) => console.warn(error) },
  };
}
