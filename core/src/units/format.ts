import type { UnitSystem } from '../records/company';
import { getElevationUnit, METERS_PER_FOOT, MM_PER_INCH, MM_PER_METER } from './conversion';

export const MINUS_SIGN = '−';

const NO_BREAK_SPACE = '\u00A0';
const FEET_AND_INCHES_PATTERN = /\d' \d+( \d\/\d)?"/g;
const VALUE_WITH_UNIT_PATTERN = /\d( \d+\/\d+)? (in|ft|sq ft|mm|m|KB|MB)\b/g;
const QUARTER_INCHES_PER_FOOT = 48;
const QUARTER_FRACTIONS = ['', ' 1/4', ' 1/2', ' 3/4'];
// Rounds a binary approximation of a half step, such as 0.15 in, away from zero.
const ROUNDING_TOLERANCE = 1e-9;

/** The smallest displayed difference between elevations: 0.1 in or 1 mm. */
export function getElevationStepMm(units: UnitSystem): number {
  return units === 'imperial' ? MM_PER_INCH / 10 : 1;
}

function countElevationSteps(valueMm: number, units: UnitSystem): number {
  return Math.round(Math.abs(valueMm) / getElevationStepMm(units) + ROUNDING_TOLERANCE);
}

/** Returns `valueMm` as it is displayed, in millimetres. */
export function roundElevationMm(valueMm: number, units: UnitSystem): number {
  const stepCount = countElevationSteps(valueMm, units);
  return stepCount === 0 ? 0 : Math.sign(valueMm) * stepCount * getElevationStepMm(units);
}

/** Subtracts two values as they are displayed, so that the displayed result agrees with them. */
export function subtractDisplayedMm(
  minuendMm: number,
  subtrahendMm: number,
  units: UnitSystem,
): number {
  const differenceMm = roundElevationMm(minuendMm, units) - roundElevationMm(subtrahendMm, units);
  return roundElevationMm(differenceMm, units);
}

function formatAbsoluteValue(valueMm: number, units: UnitSystem): string {
  const stepCount = countElevationSteps(valueMm, units);
  return units === 'imperial' ? (stepCount / 10).toFixed(1) : String(stepCount);
}

/** Formats a signed value without its unit: `+0.7`, `−1.8`, `0.0`. */
export function formatElevationValue(valueMm: number, units: UnitSystem): string {
  const digits = formatAbsoluteValue(valueMm, units);
  if (countElevationSteps(valueMm, units) === 0) return digits;
  return `${valueMm < 0 ? MINUS_SIGN : '+'}${digits}`;
}

/** Formats a signed value with its unit: `−1.8 in`, `+12 mm`. */
export function formatElevation(valueMm: number, units: UnitSystem): string {
  return `${formatElevationValue(valueMm, units)} ${getElevationUnit(units)}`;
}

/** Formats the size of a height difference: `2.5 in`, `64 mm`. */
export function formatMagnitude(valueMm: number, units: UnitSystem): string {
  return `${formatAbsoluteValue(valueMm, units)} ${getElevationUnit(units)}`;
}

/** Formats a plan distance to the quarter inch or centimetre: `12' 6 1/2"`, `3.82 m`. */
export function formatLength(lengthM: number, units: UnitSystem): string {
  if (units === 'metric') return `${lengthM.toFixed(2)} m`;
  const quarterInchCount = Math.round(((lengthM * MM_PER_METER) / MM_PER_INCH) * 4);
  const feet = Math.floor(quarterInchCount / QUARTER_INCHES_PER_FOOT);
  const inches = Math.floor((quarterInchCount % QUARTER_INCHES_PER_FOOT) / 4);
  return `${feet}' ${inches}${QUARTER_FRACTIONS[quarterInchCount % 4] ?? ''}"`;
}

export function formatArea(areaM2: number, units: UnitSystem): string {
  if (units === 'metric') return `${areaM2.toFixed(1)} m²`;
  return `${Math.round(areaM2 / METERS_PER_FOOT ** 2).toLocaleString('en-US')} sq ft`;
}

/** Formats a count with its noun: `1 reading`, `91 readings`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Replaces the spaces within each measurement of `text`, such as `12' 6"`, with no-break spaces. */
export function preventMeasurementBreaks(text: string): string {
  const replaceSpaces = (measurement: string): string =>
    measurement.replaceAll(' ', NO_BREAK_SPACE);
  return text
    .replace(FEET_AND_INCHES_PATTERN, replaceSpaces)
    .replace(VALUE_WITH_UNIT_PATTERN, replaceSpaces);
}
