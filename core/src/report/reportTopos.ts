import { createElevationScale } from '../topo/colorScale';
import { compareSurveys, type SurveyComparison } from '../topo/comparison';
import {
  buildSurveyTopoInput,
  canBuildMap,
  createTopo,
  type Topo,
  type TopoSettings,
} from '../topo/surveyTopo';
import type { ReportSeries } from './choices';
import type { ReportContext } from './reportContext';

export interface ReportTopos {
  /** One for each chosen survey that has a heat map. */
  elevations: Topo[];
  /** The latest heat map of each series against each earlier one. */
  comparisons: SurveyComparison[];
}

/** The maps of a series share one scale, so that a colour means the same on each page. */
function buildSeriesTopos({ latest, earlier }: ReportSeries, settings: TopoSettings): Topo[] {
  const inputs = [latest, ...earlier]
    .map((content) => buildSurveyTopoInput(content, settings))
    .filter(canBuildMap);
  const valuesMm = inputs.flatMap(({ points }) => points.map(({ valueMm }) => valueMm));
  const scale = createElevationScale(valuesMm, settings.contourIntervalMm);
  return inputs.map((input) => createTopo({ ...input, scale }));
}

export function buildReportTopos({ allSeries, sections, company }: ReportContext): ReportTopos {
  if (!sections.includes('topo')) return { elevations: [], comparisons: [] };
  const toposBySeries = allSeries.map((series) => buildSeriesTopos(series, company));
  return {
    elevations: toposBySeries.flat(),
    comparisons: toposBySeries.flatMap(([latest, ...earlier]) =>
      latest ? earlier.map(({ content }) => compareSurveys(content, latest.content, company)) : [],
    ),
  };
}
