import {
  buildSectionLineScene,
  buildSectionTargetsScene,
  buildTopoSampleScene,
  buildTopoScene,
  describeTopoSample,
  getPlanBounds,
  type Point,
  sampleTopo,
  type Scene,
  type Topo,
  type TopoLayers,
} from '@levelmark/core';
import { type ReactElement, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCompanyData, useUnits } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { IconButton } from '../../common/IconButton';
import { useWorkspace } from '../workspace/useWorkspace';
import type { SectionTool } from './useSectionTool';

const SNAP_RADIUS_PX = 12;
/** By the count of chosen endpoints. */
const SECTION_HINTS = ['Tap the point where the section starts', 'Tap the point where it ends'];

interface TopoCanvasProps {
  topo: Topo;
  layers: TopoLayers;
  sectionTool: SectionTool | undefined;
}

export function TopoCanvas({ topo, layers, sectionTool }: TopoCanvasProps): ReactElement {
  const { canvas, content } = useWorkspace();
  const { viewport } = canvas;
  const { symbols } = useCompanyData();
  const units = useUnits();
  // The tap outlives its map, so that one position can be read in Earlier, Change and Later.
  const [tap, setTap] = useState<{ position: Point; snapRadiusM: number }>();
  // The dots and the line of a section would cover the values.
  const hasValues = layers.readings && !sectionTool?.isActive;
  const mapScene = useMemo(
    () =>
      buildTopoScene(topo, viewport, {
        units,
        symbols,
        layers: { ...layers, readings: hasValues },
      }),
    [topo, viewport, units, symbols, layers, hasValues],
  );

  const selectPosition = (position: Point): void => {
    const snapRadiusM = SNAP_RADIUS_PX / viewport.pxPerM;
    const sample = sampleTopo(topo, position, snapRadiusM);
    setTap(sample && { position, snapRadiusM });
    if (sample) AccessibilityInfo.announceForAccessibility(describeTopoSample(sample, units));
  };

  const buildOverlayScene = (): Scene => {
    if (sectionTool?.isActive) {
      const targets = sectionTool.section ? [] : buildSectionTargetsScene(topo.points, viewport);
      return [...targets, ...buildSectionLineScene(sectionTool.endpoints, viewport)];
    }
    const sample = tap && sampleTopo(topo, tap.position, tap.snapRadiusM);
    return sample ? buildTopoSampleScene(sample, viewport, units) : [];
  };

  return (
    <PlanCanvas
      controller={canvas}
      bounds={getPlanBounds(content)}
      hint={sectionTool?.isActive ? SECTION_HINTS[sectionTool.endpoints.length] : undefined}
      actions={
        sectionTool && (
          <IconButton
            variant="floating"
            icon="chart-line"
            label="Section"
            isSelected={sectionTool.isActive}
            onPress={sectionTool.toggleActive}
          />
        )
      }
      onTap={sectionTool?.isActive ? sectionTool.selectEndpoint : selectPosition}
    >
      <CanvasLayer scene={mapScene} viewport={viewport} />
      <CanvasLayer scene={buildOverlayScene()} viewport={viewport} />
    </PlanCanvas>
  );
}
