import {
  buildSurveyTopo,
  buildTopoScene,
  fitViewport,
  getBounds,
  type Scene,
  type Size,
  type SurveyContent,
} from '@levelmark/core';
import { memo, type ReactElement } from 'react';

import { useCompanyData, useUnits } from '../../../services/hooks';
import { FullWidthScene } from '../../canvas/FullWidthScene';
import { TopoSummary } from '../topo/TopoSummary';

const MAP_HEIGHT_PX = 340;
// Leaves room for the High and Low tags around the outline.
const MAP_PADDING_PX = 36;
const LAYERS = { readings: false, roomNames: true };

/** A survey's heat map with its rooms, above its figures and legend. */
export const SurveyMap = memo(function SurveyMap({
  content,
}: {
  content: SurveyContent;
}): ReactElement {
  const units = useUnits();
  const topo = buildSurveyTopo(content, useCompanyData().company);
  const buildScene = (size: Size): Scene => {
    const viewport = fitViewport(getBounds(content.plan.outline), size, MAP_PADDING_PX);
    return buildTopoScene(topo, viewport, { units, layers: LAYERS });
  };
  return (
    <>
      <FullWidthScene
        label={topo.map ? 'Heat map of the floor' : 'Floor plan'}
        heightPx={MAP_HEIGHT_PX}
        buildScene={buildScene}
      />
      {content.readings.length > 0 && <TopoSummary topo={topo} />}
    </>
  );
});
