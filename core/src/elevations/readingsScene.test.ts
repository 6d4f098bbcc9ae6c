import { describe, expect, it } from 'vitest';

import { centerViewport } from '../scene/viewport';
import { createFloorSurvey, FLOOR_SHAPES } from '../topo/testFloors';
import { buildElevationGrid } from './elevationGrid';
import { buildReadingsScene } from './readingsScene';

const content = createFloorSurvey({ shape: FLOOR_SHAPES.tilt });

function listLabels(pxPerM: number, labelMarginPx = 0): string[] {
  const viewport = centerViewport({ x: 6, y: 8 }, pxPerM, { widthPx: 2000, heightPx: 2000 });
  const scene = buildReadingsScene(buildElevationGrid(content), viewport, {
    contourIntervalMm: 5,
    units: 'metric',
    labelMarginPx,
  });
  return scene.flatMap((primitive) => (primitive.type === 'text' ? primitive.text : []));
}

describe('buildReadingsScene', () => {
  it('labels every reading when zoomed in', () => {
    expect(listLabels(100)).toHaveLength(content.readings.length);
  });

  it('thins the labels when zoomed out', () => {
    expect(listLabels(6).length).toBeLessThan(content.readings.length / 4);
  });

  it('thins the labels further with a margin', () => {
    expect(listLabels(10, 12).length).toBeLessThan(listLabels(10).length);
  });

  it('keeps the labels of the high and the low when zoomed out', () => {
    expect(listLabels(6)).toEqual(expect.arrayContaining(['+34', '−23']));
  });
});
