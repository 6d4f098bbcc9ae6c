import { utc } from '@date-fns/utc';
import { getDayOfYear } from 'date-fns';
import { clamp } from 'es-toolkit';

// The solar constant of 0.0820 MJ/m²/min, times 24 × 60 / π.
const DAILY_RADIATION_FACTOR = 37.586;
const EVAPORATED_MM_PER_MJ_M2 = 0.408;

export interface DailyTemperatures {
  date: number;
  maxCelsius: number;
  minCelsius: number;
}

/** Returns MJ/m² per day, by FAO-56 equations 21 to 25. */
export function computeExtraterrestrialRadiation(latitudeDeg: number, dayOfYear: number): number {
  const latitudeRad = (latitudeDeg * Math.PI) / 180;
  const orbitRad = (2 * Math.PI * dayOfYear) / 365;
  const inverseSunDistance = 1 + 0.033 * Math.cos(orbitRad);
  const declinationRad = 0.409 * Math.sin(orbitRad - 1.39);
  // The clamp covers polar day and night.
  const sunsetRad = Math.acos(clamp(-Math.tan(latitudeRad) * Math.tan(declinationRad), -1, 1));
  const exposure =
    sunsetRad * Math.sin(latitudeRad) * Math.sin(declinationRad) +
    Math.cos(latitudeRad) * Math.cos(declinationRad) * Math.sin(sunsetRad);
  return DAILY_RADIATION_FACTOR * inverseSunDistance * exposure;
}

/** Returns one day's reference evapotranspiration by Hargreaves, FAO-56 equation 52. */
export function computeEvapotranspirationMm(
  latitudeDeg: number,
  { date, maxCelsius, minCelsius }: DailyTemperatures,
): number {
  const radiation = computeExtraterrestrialRadiation(latitudeDeg, getDayOfYear(date, { in: utc }));
  const meanCelsius = (maxCelsius + minCelsius) / 2;
  const rangeCelsius = Math.max(0, maxCelsius - minCelsius);
  return Math.max(
    0,
    0.0023 * (meanCelsius + 17.8) * Math.sqrt(rangeCelsius) * EVAPORATED_MM_PER_MJ_M2 * radiation,
  );
}
