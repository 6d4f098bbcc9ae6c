import { describe, expect, test } from 'vitest';

import { listGridNodes } from '../elevations/grid';
import { areBoundsOverlapping, getBounds } from '../geometry/bounds';
import type { SurveyContent } from '../records/content';
import { estimateLabelBounds } from '../scene/labels';
import type { Scene, TextPrimitive } from '../scene/primitives';
import { fitViewport } from '../scene/viewport';
import { listTopoFigures } from './figures';
import { sampleTopo } from './sample';
import { buildSurveyTopo, type Topo } from './surveyTopo';
import { addExcludedGarage, createFloorSurvey, FLOOR_SHAPES, L_SHAPED_OUTLINE } from './testFloors';
import { buildTopoScene, type TopoLayers } from './topoScene';

const GRID = listGridNodes(L_SHAPED_OUTLINE, 1.5);
const buildTopo = (content: SurveyContent) => buildSurveyTopo(content, { contourIntervalMm: 5 });
const SLOPED_TOPO = buildTopo(createFloorSurvey({ shape: ({ y }) => -2 * y }));

function flattenLabels(scene: Scene): TextPrimitive[] {
  return scene.flatMap((primitive) => {
    if (primitive.type === 'group') return flattenLabels(primitive.children);
    return primitive.type === 'text' ? [primitive] : [];
  });
}

function listLabels(topo: Topo, layers: Partial<TopoLayers> = {}, sidePx = 400) {
  const viewport = fitViewport(
    getBounds(L_SHAPED_OUTLINE),
    { widthPx: sidePx, heightPx: sidePx },
    36,
  );
  return flattenLabels(buildTopoScene(topo, viewport, { units: 'metric', layers }));
}

const listTexts = (topo: Topo, layers?: Partial<TopoLayers>) =>
  listLabels(topo, layers).map(({ text }) => text);

test('takes the figures from the readings', () => {
  expect(listTopoFigures(SLOPED_TOPO, 'metric').map(({ value }) => value)).toEqual([
    '+12 mm',
    '−21 mm',
    '33 mm',
  ]);
});

test('keeps only high and low when the readings layer is off', () => {
  expect(listTexts(SLOPED_TOPO, { readings: false })).toEqual(['Low −21', 'High +12']);
});

test.each([200, 400, 1200])('overlaps no labels at %d px', (sidePx) => {
  const boxes = listLabels(SLOPED_TOPO, {}, sidePx).map((label) =>
    estimateLabelBounds(label.text, label, label.fontSize),
  );
  expect(
    boxes.filter((box) => boxes.some((other) => other !== box && areBoundsOverlapping(box, other))),
  ).toEqual([]);
});

describe('a tap', () => {
  test('reads the measured point within the snap radius', () => {
    expect(sampleTopo(SLOPED_TOPO, { x: 3.1, y: 9.1 }, 0.3)).toMatchObject({
      source: 'measured',
      valueMm: -6,
    });
  });

  test('reads an estimate between points', () => {
    expect(sampleTopo(SLOPED_TOPO, { x: 3.75, y: 9.75 }, 0.3)).toMatchObject({
      source: 'estimated',
      valueMm: expect.closeTo(-7.5),
    });
  });

  test('reads nothing outside the outline', () => {
    expect(sampleTopo(SLOPED_TOPO, { x: 12, y: 15 }, 0.3)).toBeUndefined();
  });
});

describe('an area more than 3 m from every reading', () => {
  const topo = buildTopo(
    createFloorSurvey({ shape: FLOOR_SHAPES.tilt, nodes: GRID.filter(({ y }) => y <= 6) }),
  );

  test('is labeled', () => {
    expect(listTexts(topo)).toContain('Not measured');
  });

  test.each([
    [8.9, 'estimated'],
    [9.1, 'unmeasured'],
  ])('at y = %d m reads as %s', (y, source) => {
    expect(sampleTopo(topo, { x: 3, y }, 0)?.source).toBe(source);
  });
});

describe('an excluded room', () => {
  const topo = buildTopo(
    addExcludedGarage(createFloorSurvey({ shape: ({ y }) => (y > 13 ? -100 : 0) })),
  );

  test('does not count in the figures', () => {
    expect(topo.low?.valueMm).toBe(0);
  });

  test('has no value to read', () => {
    expect(sampleTopo(topo, { x: 3, y: 15 }, 0.3)?.source).toBe('excluded');
  });
});
