import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../types';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeDepthScanner } from './depthScanner';
import { nativeDeviceInfo, nativeHaptics, nativeWakeLock } from './device';
import { nativeFileSystem } from './fileSystem';
import { nativeImageProcessor } from './imageProcessor';
import { nativeLocation } from './location';
import { createNativeNetworkMonitor, nativeForegroundMonitor } from './monitors';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeCameraPermission, nativeDocumentPicker, nativeImagePicker } from './pickers';
import { nativePrinter } from './printer';
import { nativeSharing } from './sharing';
import { nativeSecureStore } from './storage';

export function createNativeAdapters(): Adapters {
  return {
    crashReporter: createNativeCrashReporter(),
    keyValueStore: AsyncStorage,
    secureStore: nativeSecureStore,
    networkMonitor: createNativeNetworkMonitor(),
    foregroundMonitor: nativeForegroundMonitor,
    fileSystem: nativeFileSystem,
    imageProcessor: nativeImageProcessor,
    cameraPermission: nativeCameraPermission,
    imagePicker: nativeImagePicker,
    documentPicker: nativeDocumentPicker,
    DatePicker: NativeDatePicker,
    printer: nativePrinter,
    sharing: nativeSharing,
    location: nativeLocation,
    depthScanner: createNativeDepthScanner(),
    haptics: nativeHaptics,
    wakeLock: nativeWakeLock,
    deviceInfo: nativeDeviceInfo,
  };
}
