import { convertScanToPlan } from '@levelmark/core';
import type { DepthScanner, ScanEvent } from '@levelmark/mobile/services/adapters/depthScanner';

import { buildRectangle, buildRoomScan } from './roomScan';

/** 40 × 30 ft, with one door. */
const RECTANGLE_SCAN = buildRoomScan({
  floor: buildRectangle(0, 0, 12.192, 9.144),
  doors: [{ start: { x: 2, y: 9.144 }, end: { x: 2.9, y: 9.144 } }],
});

export interface FakeDepthScanner extends DepthScanner {
  emitEvent: (event: ScanEvent) => void;
}

/** Finds four walls as soon as it starts, and finishes with `scanJson`. */
export function createFakeDepthScanner(
  CaptureView: DepthScanner['CaptureView'] = () => null,
  scanJson: unknown = RECTANGLE_SCAN,
): FakeDepthScanner {
  const listeners = new Set<(event: ScanEvent) => void>();
  const emitEvent = (event: ScanEvent): void => listeners.forEach((listener) => listener(event));
  return {
    emitEvent,
    isSupported: () => true,
    start: async () => emitEvent({ type: 'progress', wallCount: 4 }),
    finishRoom: () => Promise.resolve(),
    finish: async () => convertScanToPlan(scanJson),
    cancel: () => Promise.resolve(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    CaptureView,
  };
}
