import {
  buildLegendScene,
  buildSurveyTopo,
  buildTopoScene,
  compareSurveys,
  DEFAULT_TOPO_LAYERS,
  describeComparison,
  formatCalendarDate,
  formatComparisonPeriod,
  getBounds,
  LEGEND_HEIGHT_PX,
  listTopoFigures,
  TOO_FEW_READINGS_MESSAGE,
  TOPO_LAYER_LABELS,
} from '@levelmark/core';
import {
  Checkbox,
  Divider,
  NativeSelect,
  SegmentedControl,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { mdiTexture } from '@mdi/js';
import { type ReactElement, useMemo, useState } from 'react';
import { FluidScene } from '../../../components/canvas/FluidScene';
import { PlanCanvas } from '../../../components/canvas/PlanCanvas';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { CanvasLayout } from '../../../components/layout/CanvasLayout';
import { useSession } from '../../../services/SessionContext';
import { NoReadingsCard } from '../NoReadingsCard';
import { useSurveyContext } from '../projectContext';

type ComparisonView = 'earlier' | 'change' | 'later';

const COMPARISON_VIEWS: { value: ComparisonView; label: string }[] = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'change', label: 'Change' },
  { value: 'later', label: 'Later' },
];

export function TopoTab(): ReactElement {
  const { company, symbols } = useSession();
  const { content, earlierSurveys } = useSurveyContext();
  const [layers, setLayers] = useState(DEFAULT_TOPO_LAYERS);
  const [baselineId, setBaselineId] = useState('');
  const [view, setView] = useState<ComparisonView>('change');
  const baseline = earlierSurveys.find(({ survey }) => survey.id === baselineId);
  const surveyTopo = useMemo(() => buildSurveyTopo(content, company), [content, company]);
  const comparison = useMemo(
    () => baseline && compareSurveys(baseline, content, company),
    [baseline, content, company],
  );

  if (!surveyTopo.map)
    return (
      <NoReadingsCard
        icon={mdiTexture}
        title={TOO_FEW_READINGS_MESSAGE}
        description="The heat map appears once the technician has measured the floor and synced."
      />
    );

  const { units } = company;
  const topo = comparison?.[view] ?? surveyTopo;
  const description = comparison && describeComparison(comparison, units);
  const baselineOptions = earlierSurveys
    .toReversed()
    .map(({ survey }) => ({ value: survey.id, label: formatCalendarDate(survey.date) }));

  const panel = (
    <>
      <Title order={2}>
        {comparison && topo.kind === 'change'
          ? formatComparisonPeriod(comparison)
          : `Elevations on ${formatCalendarDate(topo.content.survey.date)}`}
      </Title>
      <FigureRow figures={listTopoFigures(topo, units)} />
      <FluidScene
        label="Color scale"
        heightPx={LEGEND_HEIGHT_PX}
        buildScene={({ widthPx }) => buildLegendScene(topo, widthPx, units)}
      />
      <NativeSelect
        label="Compare with"
        disabled={earlierSurveys.length === 0}
        data={[
          { value: '', label: earlierSurveys.length === 0 ? 'No earlier survey' : 'No comparison' },
          ...baselineOptions,
        ]}
        value={baselineId}
        onChange={(event) => setBaselineId(event.currentTarget.value)}
      />
      {comparison && (
        <SegmentedControl
          aria-label="Map"
          data={COMPARISON_VIEWS}
          value={view}
          onChange={setView}
        />
      )}
      {description?.warning && <Notice tone="warning" message={description.warning} />}
      {description && (
        <Text size="sm" c="dimmed">
          {description.note}
        </Text>
      )}
      <Divider />
      <Title order={3}>Layers</Title>
      <Stack gap="sm">
        {TOPO_LAYER_LABELS.map(({ layer, label }) => (
          <Checkbox
            key={layer}
            label={label}
            checked={layers[layer]}
            onChange={() => setLayers({ ...layers, [layer]: !layers[layer] })}
          />
        ))}
      </Stack>
    </>
  );

  return (
    <CanvasLayout panelLabel="Topo details" panel={panel}>
      <PlanCanvas
        label={topo.kind === 'change' ? 'Change map' : 'Heat map'}
        bounds={getBounds(content.plan.outline)}
        buildScene={(viewport) => buildTopoScene(topo, viewport, { units, symbols, layers })}
      />
    </CanvasLayout>
  );
}
