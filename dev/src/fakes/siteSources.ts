import { RAINFALL_PERIOD_DAY_COUNT } from '@levelmark/core';
import type { SiteSources } from '@levelmark/server/site-conditions/sources';
import { millisecondsInDay } from 'date-fns/constants';

const PUBLICATION_LAG_DAY_COUNT = 3;

function getPublicationDate(nowMs: number): number {
  return (Math.floor(nowMs / millisecondsInDay) - PUBLICATION_LAG_DAY_COUNT) * millisecondsInDay;
}

/** Gives every site a dry season on expansive clay. */
export function createFakeSiteSources(): SiteSources {
  return {
    fetchRainfall: (_site, nowMs) => {
      const endDate = getPublicationDate(nowMs);
      const startDate = endDate - (RAINFALL_PERIOD_DAY_COUNT - 1) * millisecondsInDay;
      return Promise.resolve({
        precipitationMm: 127,
        evapotranspirationMm: 254,
        startDate,
        endDate,
      });
    },
    fetchSoil: () =>
      Promise.resolve({
        soilUnit: 'Houston Black clay, 1 to 3 percent slopes',
        soilShrinkSwell: 'high',
        soilComponent: 'Houston Black',
      }),
    fetchDrought: () =>
      Promise.resolve({ droughtCategory: 'D2', droughtMapDate: getPublicationDate(Date.now()) }),
  };
}
