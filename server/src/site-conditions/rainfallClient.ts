import { type Coordinates, formatCalendarDate, RAINFALL_PERIOD_DAY_COUNT } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { compact, dropRightWhile, isUndefined, range, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { computeEvapotranspirationMm, type DailyTemperatures } from './evapotranspiration';
import { type Endpoint, requestJson } from './requestJson';
import type { Rainfall } from './sources';

// POWER publishes a day 2 to 5 days late.
const REQUESTED_DAY_COUNT = RAINFALL_PERIOD_DAY_COUNT + 10;
const CONTROL_DAY_COUNT = 30;
const CONTROL_TOLERANCE_MM = 2;

const seriesSchema = z.record(z.string(), z.number());
const responseSchema = z.object({
  header: z.object({ fill_value: z.number() }),
  properties: z.object({
    parameter: z.object({
      T2M_MAX: seriesSchema,
      T2M_MIN: seriesSchema,
      PRECTOTCORR: seriesSchema,
    }),
  }),
});

interface DailyWeather extends DailyTemperatures {
  precipitationMm: number;
}

/** Consecutive days. A day that lacks a value is undefined. */
type WeatherSeries = (DailyWeather | undefined)[];

function formatDateKey(date: number): string {
  return formatCalendarDate(date, 'yyyyMMdd');
}

async function fetchWeather(
  endpoint: Endpoint,
  { lat, lng }: Coordinates,
  startDate: number,
  dayCount: number,
): Promise<WeatherSeries> {
  const getDate = (dayIndex: number): number => startDate + dayIndex * millisecondsInDay;
  const query = {
    parameters: 'T2M_MAX,T2M_MIN,PRECTOTCORR',
    community: 'AG',
    longitude: lng.toFixed(4),
    latitude: lat.toFixed(4),
    start: formatDateKey(startDate),
    end: formatDateKey(getDate(dayCount - 1)),
    format: 'JSON',
  };
  const { header, properties } = responseSchema.parse(await requestJson(endpoint, { query }));
  const isMeasured = (value: number | undefined): value is number =>
    value !== undefined && value !== header.fill_value;

  return range(dayCount).map((dayIndex) => {
    const date = getDate(dayIndex);
    const dateKey = formatDateKey(date);
    const maxCelsius = properties.parameter.T2M_MAX[dateKey];
    const minCelsius = properties.parameter.T2M_MIN[dateKey];
    const precipitationMm = properties.parameter.PRECTOTCORR[dateKey];
    const isComplete =
      isMeasured(maxCelsius) && isMeasured(minCelsius) && isMeasured(precipitationMm);
    return isComplete ? { date, maxCelsius, minCelsius, precipitationMm } : undefined;
  });
}

function sumPrecipitationMm(series: WeatherSeries): number {
  return sumBy(compact(series), (day) => day.precipitationMm);
}

/** POWER has been reported to inflate every precipitation value of a request that reaches recent days. */
function assertAgreement(series: WeatherSeries, controlSeries: WeatherSeries): void {
  const sumMm = sumPrecipitationMm(series.slice(0, controlSeries.length));
  const controlSumMm = sumPrecipitationMm(controlSeries);
  if (Math.abs(sumMm - controlSumMm) > CONTROL_TOLERANCE_MM) {
    throw new Error(
      `NASA POWER precipitation sums disagree for the same days: ${sumMm} and ${controlSumMm} mm`,
    );
  }
}

/** Sums the latest 90 complete days of NASA POWER. */
export async function fetchRainfall(
  endpoint: Endpoint,
  site: Coordinates,
  nowMs: number,
): Promise<Rainfall> {
  const startDate =
    (Math.floor(nowMs / millisecondsInDay) - REQUESTED_DAY_COUNT) * millisecondsInDay;
  const [series, controlSeries] = await Promise.all([
    fetchWeather(endpoint, site, startDate, REQUESTED_DAY_COUNT),
    fetchWeather(endpoint, site, startDate, CONTROL_DAY_COUNT),
  ]);
  assertAgreement(series, controlSeries);

  const days = compact(dropRightWhile(series, isUndefined).slice(-RAINFALL_PERIOD_DAY_COUNT));
  if (days.length < RAINFALL_PERIOD_DAY_COUNT) {
    throw new Error(
      `NASA POWER must give ${RAINFALL_PERIOD_DAY_COUNT} consecutive complete days, received ${days.length}`,
    );
  }
  const dates = days.map(({ date }) => date);
  return {
    precipitationMm: sumPrecipitationMm(days),
    evapotranspirationMm: sumBy(days, (day) => computeEvapotranspirationMm(site.lat, day)),
    startDate: Math.min(...dates),
    endDate: Math.max(...dates),
  };
}
