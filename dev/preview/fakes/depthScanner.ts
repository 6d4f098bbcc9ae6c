import { listPolygonEdges } from '@levelmark/core';
import { createFakeDepthScanner } from '@levelmark/dev/fakes/depthScanner';
import { buildRectangle, buildRoomScan } from '@levelmark/dev/fakes/roomScan';
import type { DepthScanner } from '@levelmark/mobile/services/adapters/depthScanner';

import { BrowserCaptureView } from './BrowserCaptureView';

const FLOOR = buildRectangle(0, 0, 12, 9);
const TWO_WALL_SCAN = buildRoomScan({ floor: FLOOR, walls: listPolygonEdges(FLOOR).slice(0, 2) });

/** `outcome` is `incomplete`, `failing`, or any other value for a complete scan. */
export function createBrowserDepthScanner(outcome: string | null): DepthScanner {
  if (outcome === 'incomplete') return createFakeDepthScanner(BrowserCaptureView, TWO_WALL_SCAN);
  const scanner = createFakeDepthScanner(BrowserCaptureView);
  if (outcome !== 'failing') return scanner;
  return {
    ...scanner,
    start: async () => scanner.emitEvent({ type: 'error', code: 'worldTrackingFailure' }),
  };
}
