import { max, pairs } from 'd3-array';
import { interpolateRdBu } from 'd3-scale-chromatic';
import { range } from 'es-toolkit';

import { PALETTE } from '../theme/palette';
import { MM_PER_INCH } from '../units/conversion';

const MIN_ELEVATION_LIMIT_MM = MM_PER_INCH;
const MIN_CHANGE_LIMIT_MM = MM_PER_INCH / 2;
const MIN_CHANGE_INTERVAL_MM = 2.5;
// Every change that is displayed as 0.1 in or less.
const NEUTRAL_CHANGE_MM = 0.15 * MM_PER_INCH;
const MAX_INTERVALS_PER_SIDE = 15;
const INTERVAL_FACTORS = [1, 2, 5, 10, 20, 50];
const MAX_INTERVAL_FACTOR = 100;
const ROUNDING_TOLERANCE_MM = 1e-6;
// RdBu runs from 0 to 1. Its darkest tenths would hide the plan's lines.
const COLOR_RANGE_PER_SIDE = 0.4;
// Beyond this fraction of the limit, white text has more contrast than dark text.
const LIGHT_TEXT_FRACTION = 0.84;

export interface ColorBand {
  fromMm: number;
  toMm: number;
  color: string;
}

/** Bands from `-limitMm` to `limitMm`, in ascending order. */
export interface ColorScale {
  intervalMm: number;
  limitMm: number;
  bands: ColorBand[];
}

type ScaleSteps = Omit<ColorScale, 'bands'>;

function chooseSteps(
  valuesMm: readonly number[],
  minIntervalMm: number,
  minLimitMm: number,
): ScaleSteps {
  const magnitudeMm = max(valuesMm, (valueMm) => Math.abs(valueMm)) ?? 0;
  const countIntervals = (spanMm: number, stepMm: number): number =>
    Math.ceil((spanMm - ROUNDING_TOLERANCE_MM) / stepMm);
  const intervalFactor = INTERVAL_FACTORS.find(
    (factor) => countIntervals(magnitudeMm, minIntervalMm * factor) <= MAX_INTERVALS_PER_SIDE,
  );
  const intervalMm = minIntervalMm * (intervalFactor ?? MAX_INTERVAL_FACTOR);
  const limitMm = countIntervals(Math.max(magnitudeMm, minLimitMm), intervalMm) * intervalMm;
  return { intervalMm, limitMm };
}

function getFractionColor(fraction: number): string {
  return interpolateRdBu(0.5 + fraction * COLOR_RANGE_PER_SIDE);
}

function createScale({ intervalMm, limitMm }: ScaleSteps, thresholdsMm: number[]): ColorScale {
  const bands = pairs([-limitMm, ...thresholdsMm, limitMm]).map(([fromMm, toMm]) => ({
    fromMm,
    toMm,
    color: getFractionColor((fromMm + toMm) / 2 / limitMm),
  }));
  return { intervalMm, limitMm, bands };
}

/** Creates a scale that holds `valuesMm`, with a band edge at every multiple of its interval. */
export function createElevationScale(
  valuesMm: readonly number[],
  contourIntervalMm: number,
): ColorScale {
  const steps = chooseSteps(valuesMm, contourIntervalMm, MIN_ELEVATION_LIMIT_MM);
  const intervalCount = Math.round(steps.limitMm / steps.intervalMm);
  const thresholdsMm = range(1 - intervalCount, intervalCount).map(
    (index) => index * steps.intervalMm,
  );
  return createScale(steps, thresholdsMm);
}

/** Creates a scale that holds `changesMm`, with half the interval and a neutral middle band. */
export function createChangeScale(
  changesMm: readonly number[],
  contourIntervalMm: number,
): ColorScale {
  const minIntervalMm = Math.max(contourIntervalMm / 2, MIN_CHANGE_INTERVAL_MM);
  const steps = chooseSteps(changesMm, minIntervalMm, MIN_CHANGE_LIMIT_MM);
  const outerThresholdsMm = range(1, Math.round(steps.limitMm / steps.intervalMm))
    .map((index) => (index + 0.5) * steps.intervalMm)
    .filter((thresholdMm) => thresholdMm > NEUTRAL_CHANGE_MM + steps.intervalMm / 2);
  const risesMm = [NEUTRAL_CHANGE_MM, ...outerThresholdsMm];
  const dropsMm = risesMm.map((thresholdMm) => -thresholdMm).reverse();
  return createScale(steps, [...dropsMm, ...risesMm]);
}

/** An edge belongs to the outer band. 0 has no outer side, and so no band. */
function findBand({ bands }: ColorScale, valueMm: number): ColorBand | undefined {
  if (valueMm === 0) return undefined;
  const outwardMm = valueMm + Math.sign(valueMm) * ROUNDING_TOLERANCE_MM;
  return bands.find(({ toMm }) => outwardMm < toMm) ?? bands.at(-1);
}

export function getScaleColor(scale: ColorScale, valueMm: number): string {
  return findBand(scale, valueMm)?.color ?? getFractionColor(0);
}

/** Returns the colour of text that is drawn on `getScaleColor(scale, valueMm)`. */
export function getScaleTextColor(scale: ColorScale, valueMm: number): string {
  const band = findBand(scale, valueMm);
  const middleMm = band ? (band.fromMm + band.toMm) / 2 : 0;
  return Math.abs(middleMm) / scale.limitMm > LIGHT_TEXT_FRACTION ? PALETTE.surface : PALETTE.text;
}
