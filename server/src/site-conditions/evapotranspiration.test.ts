import { expect, it } from 'vitest';

import {
  computeEvapotranspirationMm,
  computeExtraterrestrialRadiation,
} from './evapotranspiration';

it('gives the radiation of FAO-56 for 20° S on 3 September', () => {
  expect(computeExtraterrestrialRadiation(-20, 246)).toBeCloseTo(32.2, 1);
});

it('gives no radiation in the polar night', () => {
  expect(computeExtraterrestrialRadiation(80, 355)).toBeCloseTo(0);
});

it('applies the Hargreaves equation to the radiation of the date', () => {
  const day = { date: Date.UTC(2026, 8, 3), maxCelsius: 28, minCelsius: 12 };
  expect(computeEvapotranspirationMm(-20, day)).toBeCloseTo(4.57, 2);
});

it('gives no negative evapotranspiration in extreme cold', () => {
  const day = { date: Date.UTC(2027, 0, 15), maxCelsius: -25, minCelsius: -35 };
  expect(computeEvapotranspirationMm(48, day)).toBe(0);
});
