import { compact, upperFirst } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import {
  type DroughtCategory,
  SITE_SOURCES,
  type SiteConditionsResponse,
  type SiteSource,
} from '../records/siteConditions';
import { formatCalendarDate } from '../units/dates';
import { formatElevation, formatMagnitude, subtractDisplayedMm } from '../units/format';
import { getProjectCoordinates } from './coordinates';
import { findLatestSiteConditions, type SiteHistory } from './selectSiteConditions';

export const NOT_AVAILABLE_TEXT = 'Not available';
export const ADD_LOCATION_TEXT = 'Add a location';

export const RAINFALL_PERIOD_DAY_COUNT = 90;

export const SITE_DATA_CREDITS: readonly string[] = [
  'Rainfall and temperature data are from the POWER project of NASA Langley Research Center.',
  'Soil data are from the Soil Survey of the USDA Natural Resources Conservation Service.',
  'The U.S. Drought Monitor is jointly produced by the National Drought Mitigation Center at the University of Nebraska-Lincoln, USDA, NOAA and NASA. Map courtesy of NDMC.',
];

const DROUGHT_LABELS: Record<DroughtCategory, string> = {
  none: 'No drought',
  D0: 'Abnormally dry',
  D1: 'Moderate drought',
  D2: 'Severe drought',
  D3: 'Extreme drought',
  D4: 'Exceptional drought',
};

interface SourceTexts {
  title: string;
  /** One sentence on what the figure is. */
  explanation: string;
  sourceName: string;
}

interface ValueTexts {
  value: string;
  /** Empty when there is nothing to add to `value`. */
  detail: string;
}

export interface SiteFigure extends SourceTexts, ValueTexts {
  source: SiteSource;
  isAvailable: boolean;
}

const SOURCE_TEXTS: Record<SiteSource, SourceTexts> = {
  rainfall: {
    title: 'Rainfall balance',
    explanation: `Rain minus estimated evaporation over ${RAINFALL_PERIOD_DAY_COUNT} days, so a negative figure means drying weather.`,
    sourceName: 'NASA POWER',
  },
  soil: {
    title: 'Mapped soil',
    explanation:
      'Shrink-swell is how much the soil mapped in this area changes in volume as it dries and gets wet.',
    sourceName: 'USDA NRCS Soil Survey',
  },
  drought: {
    title: 'Drought',
    explanation:
      'The weekly drought category of the area, from D0 (abnormally dry) to D4 (exceptional drought).',
    sourceName: 'U.S. Drought Monitor',
  },
};

export function formatRainfallPeriod(period: { startDate: number; endDate: number }): string {
  return `${formatCalendarDate(period.startDate)} to ${formatCalendarDate(period.endDate)}`;
}

function describeRainfall(
  { rainfallBalanceMm, rainfallPeriod }: SiteConditionsResponse,
  units: UnitSystem,
): ValueTexts | undefined {
  if (rainfallBalanceMm === null) return undefined;
  if (!rainfallPeriod) return { value: formatElevation(rainfallBalanceMm, units), detail: '' };
  const { precipitationMm, evapotranspirationMm } = rainfallPeriod;
  const value = formatElevation(
    subtractDisplayedMm(precipitationMm, evapotranspirationMm, units),
    units,
  );
  const rain = formatMagnitude(precipitationMm, units);
  const evaporation = formatMagnitude(evapotranspirationMm, units);
  const period = formatRainfallPeriod(rainfallPeriod);
  return { value, detail: `Rain ${rain} · evaporation ${evaporation} · ${period}` };
}

function describeSoil(conditions: SiteConditionsResponse): ValueTexts | undefined {
  const { soilUnit, soilShrinkSwell, soilComponent } = conditions;
  if (soilUnit === null) return undefined;
  if (soilShrinkSwell === 'unknown') return { value: soilUnit, detail: 'Shrink-swell not rated' };
  const rating = `${upperFirst(soilShrinkSwell)} shrink-swell`;
  return { value: soilUnit, detail: soilComponent ? `${rating} (${soilComponent} soil)` : rating };
}

function describeDrought(conditions: SiteConditionsResponse): ValueTexts | undefined {
  const { droughtCategory, droughtMapDate } = conditions;
  if (droughtCategory === null) return undefined;
  const label = DROUGHT_LABELS[droughtCategory];
  return {
    value: droughtCategory === 'none' ? label : `${label} (${droughtCategory})`,
    detail: droughtMapDate === undefined ? '' : `Map of ${formatCalendarDate(droughtMapDate)}`,
  };
}

const DESCRIBERS = { rainfall: describeRainfall, soil: describeSoil, drought: describeDrought };

export function describeSiteFigure(
  source: SiteSource,
  conditions: SiteConditionsResponse | undefined,
  units: UnitSystem,
): SiteFigure {
  const valueTexts = conditions && DESCRIBERS[source](conditions, units);
  return {
    source,
    isAvailable: valueTexts !== undefined,
    ...SOURCE_TEXTS[source],
    ...(valueTexts ?? { value: NOT_AVAILABLE_TEXT, detail: '' }),
  };
}

export function describeSiteConditions(
  conditions: SiteConditionsResponse,
  units: UnitSystem,
): SiteFigure[] {
  return SITE_SOURCES.map((source) => describeSiteFigure(source, conditions, units));
}

/** Returns the project's latest values as one line: `Severe drought · high shrink-swell soil`. */
export function summarizeSiteConditions(history: SiteHistory): string {
  if (!getProjectCoordinates(history.project)) return ADD_LOCATION_TEXT;
  const droughtCategory = findLatestSiteConditions(history, 'drought')?.droughtCategory;
  const soil = findLatestSiteConditions(history, 'soil');
  const isSoilRated = soil !== undefined && soil.soilShrinkSwell !== 'unknown';
  const parts = compact([
    droughtCategory && DROUGHT_LABELS[droughtCategory],
    isSoilRated ? `${soil.soilShrinkSwell} shrink-swell soil` : soil?.soilUnit,
  ]);
  if (parts.length > 0) return upperFirst(parts.join(' · '));
  const hasRainfall = findLatestSiteConditions(history, 'rainfall') !== undefined;
  return hasRainfall ? 'Rainfall balance only' : NOT_AVAILABLE_TEXT;
}
