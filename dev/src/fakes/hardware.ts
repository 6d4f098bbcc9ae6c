import type { DepthScanner } from '@levelmark/mobile/services/adapters/depthScanner';
import type { Adapters } from '@levelmark/mobile/services/adapters/types';
import { noop } from 'es-toolkit';

const FAKE_COORDINATES = { lat: 32.9537, lng: -96.7299 };

export interface HardwareOptions {
  isCameraDenied?: boolean;
  isLocationDenied?: boolean;
}

function rejectScan(): Promise<never> {
  return Promise.reject(
    Object.assign(new Error('The device has no depth sensor'), { code: 'deviceNotSupported' }),
  );
}

const UNSUPPORTED_DEPTH_SCANNER: DepthScanner = {
  isSupported: () => false,
  start: rejectScan,
  finishRoom: rejectScan,
  finish: rejectScan,
  cancel: rejectScan,
  subscribe: () => noop,
  CaptureView: () => null,
};

/** The sensors and permissions of a phone without a depth sensor. */
export function createFakeHardware(
  options: HardwareOptions,
): Pick<
  Adapters,
  'cameraPermission' | 'location' | 'depthScanner' | 'haptics' | 'wakeLock' | 'deviceInfo'
> {
  return {
    cameraPermission: { requestAccess: async () => !options.isCameraDenied },
    location: {
      requestAccess: async () => !options.isLocationDenied,
      getCoordinates: async () => FAKE_COORDINATES,
    },
    depthScanner: UNSUPPORTED_DEPTH_SCANNER,
    haptics: { signalSnap: noop, signalSuccess: noop, signalError: noop },
    wakeLock: { acquireLock: () => noop },
    deviceInfo: { appVersion: 'Preview', description: 'Development device' },
  };
}
