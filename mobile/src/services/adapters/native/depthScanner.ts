import { convertScanToPlan } from '@levelmark/core';
import { once } from 'es-toolkit';
import {
  type EventSubscription,
  requireNativeModule,
  requireNativeView,
  requireOptionalNativeModule,
} from 'expo';
import { createElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { DepthScanner, ScanEvent } from '../depthScanner';

const MODULE_NAME = 'DepthScanner';

/** The Swift module in `modules/depth-scanner`, which Android builds do not have. */
interface DepthScannerModule {
  isSupported: () => boolean;
  startRoom: () => Promise<void>;
  finishRoom: () => Promise<void>;
  exportJson: () => Promise<string>;
  reset: () => Promise<void>;
  addListener: (name: 'onScanEvent', listener: (event: ScanEvent) => void) => EventSubscription;
}

const getModule = (): DepthScannerModule => requireNativeModule<DepthScannerModule>(MODULE_NAME);
const getNativeView = once(() => requireNativeView<ViewProps>(MODULE_NAME));

export function createNativeDepthScanner(): DepthScanner {
  return {
    isSupported: () =>
      requireOptionalNativeModule<DepthScannerModule>(MODULE_NAME)?.isSupported() ?? false,
    start: () => getModule().startRoom(),
    finishRoom: () => getModule().finishRoom(),
    finish: async () => convertScanToPlan(JSON.parse(await getModule().exportJson())),
    cancel: () => getModule().reset(),
    subscribe: (listener) => {
      const subscription = getModule().addListener('onScanEvent', listener);
      return () => subscription.remove();
    },
    CaptureView: () => createElement(getNativeView(), { style: StyleSheet.absoluteFill }),
  };
}
