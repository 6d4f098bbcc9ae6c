import {
  buildCalibrationScene,
  buildFloorScene,
  buildOutlineScene,
  getDistanceToSegment,
  getPlanBounds,
  listWalls,
  MM_PER_METER,
  type Point,
  rescalePlan,
  applySurveyEdit,
} from '@levelmark/core';
import { maxBy, minBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { Button } from '../../common/Button';
import { LengthSheet } from '../../common/LengthSheet';
import { Notice } from '../../common/Notice';
import { showErrorToast } from '../../common/toast';
import { PanelActions } from '../../layout/PanelActions';
import { NoOutlineMode } from './NoOutlineMode';
import { useWorkspace } from './useWorkspace';
import { WorkspaceLayout } from './WorkspaceLayout';

/** Replaces the modes that take readings, until one wall of an unscaled trace has its true length. */
export function UnscaledMode(): ReactElement {
  const { content, canvas, saveEdit } = useWorkspace();
  const { viewport } = canvas;
  const { outline } = content.plan;
  const [tappedPoint, setTappedPoint] = useState<Point>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const walls = listWalls(outline);
  const wall = tappedPoint
    ? minBy(walls, (candidate) => getDistanceToSegment(tappedPoint, candidate))
    : maxBy(walls, ({ lengthM }) => lengthM);
  if (!wall) return <NoOutlineMode />;

  const saveLength = (lengthMm: number): void => {
    const result = rescalePlan(content, wall.lengthM, lengthMm / MM_PER_METER);
    if ('error' in result) showErrorToast(result.error);
    else if (saveEdit(result.edit))
      canvas.fitBounds(getPlanBounds(applySurveyEdit(content, result.edit)));
  };

  const scene = [
    ...buildFloorScene(outline, viewport),
    ...buildOutlineScene(outline, viewport),
    ...buildCalibrationScene([wall.start, wall.end], undefined, viewport),
  ];
  return (
    <WorkspaceLayout
      panel={
        <>
          <Notice
            tone="warning"
            icon="ruler"
            title="This plan is unscaled"
            message="Readings need true distances. Measure the marked wall first."
          />
          <PanelActions>
            <Button label="Enter its length" onPress={() => setIsSheetOpen(true)} />
          </PanelActions>
        </>
      }
    >
      <PlanCanvas
        controller={canvas}
        bounds={getPlanBounds(content)}
        hint="Tap another wall to measure that one"
        onTap={setTappedPoint}
      >
        <CanvasLayer scene={scene} viewport={viewport} />
      </PlanCanvas>
      {isSheetOpen && (
        <LengthSheet
          title="Length of the marked wall"
          onSubmit={saveLength}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </WorkspaceLayout>
  );
}
