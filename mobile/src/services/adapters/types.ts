import type { CrashReporter } from './crashReporter';
import type { DepthScanner } from './depthScanner';
import type { DeviceInfo, Haptics, WakeLock } from './device';
import type { FileSystem } from './fileSystem';
import type { ImageProcessor } from './imageProcessor';
import type { LocationProvider } from './location';
import type { ForegroundMonitor, NetworkMonitor } from './monitors';
import type { CameraPermission, DatePicker, DocumentPicker, ImagePicker } from './pickers';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { KeyValueStore, SecureStore } from './storage';

/** The device capabilities that an entry point passes to the app. */
export interface Adapters {
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  cameraPermission: CameraPermission;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  DatePicker: DatePicker;
  printer: Printer;
  sharing: Sharing;
  location: LocationProvider;
  depthScanner: DepthScanner;
  haptics: Haptics;
  wakeLock: WakeLock;
  deviceInfo: DeviceInfo;
  crashReporter: CrashReporter;
}
