import { convertToPlan, MAX_PX_PER_M } from '@levelmark/core';
import { describe, expect, it } from 'vitest';
import { zoomViewport } from './viewportChanges';

const VIEWPORT = { widthPx: 800, heightPx: 600, pxPerM: 40, originXPx: 100, originYPx: 60 };
const ANCHOR = { x: 500, y: 220 };

describe('zoomViewport', () => {
  it('keeps the plan position under the anchor', () => {
    expect(convertToPlan(ANCHOR, zoomViewport(VIEWPORT, 2, ANCHOR))).toEqual({ x: 10, y: 4 });
  });

  it('stops at the maximum scale', () => {
    expect(zoomViewport(VIEWPORT, 1000, ANCHOR).pxPerM).toBe(MAX_PX_PER_M);
  });
});
