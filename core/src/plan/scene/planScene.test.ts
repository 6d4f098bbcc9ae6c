import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBounds } from '../../geometry/bounds';
import { addPoints, rotatePoint } from '../../geometry/point';
import { isPointInPolygon, listPolygonEdges } from '../../geometry/polygon';
import { areSegmentsIntersecting } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import type { RectPrimitive, Scene } from '../../scene/primitives';
import { fitViewport, type Viewport } from '../../scene/viewport';
import { filterItemsByKind, type PlanDrawing } from '../drawing';
import { drawingArbitrary } from '../testing/drawingArbitrary';
import { TestEditor } from '../testing/testEditor';
import { getDoorSwingPoints } from './doorsScene';
import { buildPlanScene, PLAN_PADDING_PX } from './planScene';
import { convertAllToScreen } from './screenPoints';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

interface DrawnLabel {
  text: string;
  corners: Point[];
}

interface DrawnPlan {
  drawing: PlanDrawing;
  viewport: Viewport;
  labels: DrawnLabel[];
}

function listCorners({ x, y, width, height }: RectPrimitive, transform: string): Point[] {
  const [offsetX = 0, offsetY = 0, angleDeg = 0] = transform.match(/-?[\d.]+/g)?.map(Number) ?? [];
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return corners.map((point) =>
    addPoints(rotatePoint(point, angleDeg), { x: offsetX, y: offsetY }),
  );
}

/** Reads each text that is drawn on a box, so that the tests do not rely on the layout's own shapes. */
function listLabels(scene: Scene, transform = ''): DrawnLabel[] {
  return scene.flatMap((primitive, index) => {
    if (primitive.type === 'group') return listLabels(primitive.children, primitive.transform);
    const next = scene.at(index + 1);
    if (primitive.type !== 'rect' || next?.type !== 'text') return [];
    return [{ text: next.text, corners: listCorners(primitive, transform) }];
  });
}

function drawPlan(drawing: PlanDrawing, sidePx: number): DrawnPlan {
  const size = { widthPx: sidePx, heightPx: sidePx };
  const viewport = fitViewport(getBounds(drawing.plan.outline), size, PLAN_PADDING_PX);
  const scene = buildPlanScene({ drawing, viewport, symbols: [], units: 'imperial' });
  return { drawing, viewport, labels: listLabels(scene) };
}

function areEdgesCrossing(first: readonly Point[], second: readonly Point[]): boolean {
  return listPolygonEdges(first).some((edge) =>
    listPolygonEdges(second).some((otherEdge) => areSegmentsIntersecting(edge, otherEdge)),
  );
}

function arePolygonsOverlapping(first: readonly Point[], second: readonly Point[]): boolean {
  return (
    areEdgesCrossing(first, second) ||
    isPointInPolygon(first[0], second) ||
    isPointInPolygon(second[0], first)
  );
}

function isDimension({ text }: DrawnLabel): boolean {
  return text.endsWith('"');
}

function isOnWall({ corners }: DrawnLabel, { drawing, viewport }: DrawnPlan): boolean {
  const rooms = filterItemsByKind(drawing.planItems, 'room').map(({ points }) => points);
  return [drawing.plan.outline, ...rooms].some((polygon) =>
    areEdgesCrossing(corners, convertAllToScreen(polygon, viewport)),
  );
}

function expectNoLabel(
  isMisplaced: (label: DrawnLabel, plan: DrawnPlan) => boolean,
): Promise<void> {
  const sideArbitrary = fc.integer({ min: 250, max: 1200 });
  const property = fc.property(drawingArbitrary, sideArbitrary, (drawing, sidePx) => {
    const plan = drawPlan(drawing, sidePx);
    expect(plan.labels.filter((label) => isMisplaced(label, plan))).toEqual([]);
  });
  return fc.assert(property, RUN_OPTIONS);
}

describe('on any plan at any zoom', () => {
  it('draws no dimension over a wall', async () => {
    await expectNoLabel((label, plan) => isDimension(label) && isOnWall(label, plan));
  });

  it('draws no room name over a wall', async () => {
    await expectNoLabel((label, plan) => label.text === 'Bedroom' && isOnWall(label, plan));
  });

  it('draws no label over the outline', async () => {
    await expectNoLabel(({ corners }, { drawing, viewport }) =>
      areEdgesCrossing(corners, convertAllToScreen(drawing.plan.outline, viewport)),
    );
  });

  it('draws no label over a door', async () => {
    await expectNoLabel(({ corners }, { drawing, viewport }) =>
      filterItemsByKind(drawing.planItems, 'door').some((door) =>
        arePolygonsOverlapping(corners, getDoorSwingPoints(door, viewport)),
      ),
    );
  });

  it('draws no label over another', async () => {
    await expectNoLabel((label, { labels }) =>
      labels.some(
        (other) => other !== label && arePolygonsOverlapping(label.corners, other.corners),
      ),
    );
  });
});

it('shows every dimension of an L-shaped house on a small phone', () => {
  const { labels } = drawPlan(new TestEditor().content, 320);
  expect(labels.filter(isDimension)).toHaveLength(6);
});
