import { startStubServer } from '@levelmark/dev/testing/startStubServer';
import { describe, expect, it, onTestFinished } from 'vitest';

import { fetchDrought } from './droughtClient';
import { fetchRainfall } from './rainfallClient';
import { fetchSoil } from './soilClient';

const DALLAS = { lat: 32.7767, lng: -96.797 };
const NOW_MS = Date.UTC(2027, 0, 8, 15);
const DAY_MS = 86_400_000;

async function startEndpoint(handler, timeoutMs = 10_000) {
  const { url, close } = await startStubServer(handler);
  onTestFinished(close);
  return { url, timeoutMs };
}

describe.each([fetchRainfall, fetchSoil, fetchDrought].map((client) => [client.name, client]))(
  '%s failures',
  (_name, fetchValue) => {
    it('rejects an error status', async () => {
      const endpoint = await startEndpoint((_request, reply) => reply.status(422).send({}));
      await expect(fetchValue(endpoint, DALLAS, NOW_MS)).rejects.toThrow('responded 422');
    });

    it('rejects XML inside HTTP 200', async () => {
      const endpoint = await startEndpoint(() => '<ServiceException>Timed out</ServiceException>');
      await expect(fetchValue(endpoint, DALLAS, NOW_MS)).rejects.toThrow('not JSON');
    });

    it('rejects a JSON error inside HTTP 200', async () => {
      const endpoint = await startEndpoint(() => ({ error: { code: 500, message: 'Failed' } }));
      await expect(fetchValue(endpoint, DALLAS, NOW_MS)).rejects.toMatchObject({
        name: 'ZodError',
      });
    });

    it('times out when no response arrives', async () => {
      const endpoint = await startEndpoint(() => undefined, 100);
      await expect(fetchValue(endpoint, DALLAS, NOW_MS)).rejects.toThrow('timeout');
    });

    it('times out when the body stalls', async () => {
      const endpoint = await startEndpoint((_request, reply) => void reply.raw.write('{'), 100);
      await expect(fetchValue(endpoint, DALLAS, NOW_MS)).rejects.toThrow('timeout');
    });
  },
);

describe('fetchRainfall', () => {
  /** Answers the requested dates as NASA POWER does. */
  async function fetchWithPrecipitation(getPrecipitationMm) {
    const endpoint = await startEndpoint(({ query }) => {
      const dateKeys = Array.from({ length: 120 }, (_, index) =>
        new Date(NOW_MS - index * DAY_MS).toISOString().slice(0, 10).replaceAll('-', ''),
      ).filter((dateKey) => dateKey >= query.start && dateKey <= query.end);
      const buildSeries = (getValue) =>
        Object.fromEntries(dateKeys.map((dateKey) => [dateKey, getValue(dateKey, query)]));
      const parameter = {
        T2M_MAX: buildSeries(() => 20),
        T2M_MIN: buildSeries(() => 10),
        PRECTOTCORR: buildSeries(getPrecipitationMm),
      };
      return { header: { fill_value: -999 }, properties: { parameter } };
    });
    return fetchRainfall(endpoint, DALLAS, NOW_MS);
  }

  it('sums the precipitation of 90 days', async () => {
    expect(await fetchWithPrecipitation(() => 2)).toMatchObject({ precipitationMm: 180 });
  });

  it('ends the period before trailing fill values', async () => {
    const rainfall = await fetchWithPrecipitation((dateKey) => (dateKey > '20270103' ? -999 : 2));
    expect(rainfall).toMatchObject({
      precipitationMm: 180,
      startDate: Date.UTC(2026, 9, 6),
      endDate: Date.UTC(2027, 0, 3),
    });
  });

  it('rejects a fill value inside the period', async () => {
    await expect(
      fetchWithPrecipitation((dateKey) => (dateKey === '20261201' ? -999 : 2)),
    ).rejects.toThrow('received 89');
  });

  it('rejects a response without days', async () => {
    await expect(fetchWithPrecipitation(() => undefined)).rejects.toThrow('received 0');
  });

  it('rejects precipitation that depends on the requested range', async () => {
    await expect(
      fetchWithPrecipitation((_dateKey, query) => (query.end > '20270101' ? 48 : 2)),
    ).rejects.toThrow('disagree');
  });
});

describe('fetchSoil', () => {
  async function fetchWithRows(...rows) {
    const header = ['mukey', 'muname', 'compname', 'comppct_r', 'lep_r'];
    return fetchSoil(await startEndpoint(() => ({ Table: [header, ...rows] })), DALLAS);
  }

  it('sends the point as longitude, then latitude', async () => {
    const queries = [];
    const endpoint = await startEndpoint(({ body }) => {
      queries.push(body.query);
      return {};
    });
    await fetchSoil(endpoint, DALLAS);
    expect(queries[0]).toContain('POINT(-96.797000 32.776700)');
  });

  it.each([
    ['0', 'low'],
    ['2.9', 'low'],
    ['3', 'moderate'],
    ['5.9', 'moderate'],
    ['6', 'high'],
    ['17', 'high'],
    [null, 'unknown'],
  ])('rates a linear extensibility of %s as %s', async (percent, expected) => {
    const soil = await fetchWithRows(['1', 'Heiden clay', 'Heiden', '85', percent]);
    expect(soil).toMatchObject({ soilUnit: 'Heiden clay', soilShrinkSwell: expected });
  });

  it('rates the most expansive horizon of the dominant component', async () => {
    const soil = await fetchWithRows(
      ['1', 'Complex', 'Minor', '15', '12'],
      ['1', 'Complex', 'Major', '85', '1'],
      ['1', 'Complex', 'Major', '85', '4'],
    );
    expect(soil).toMatchObject({ soilShrinkSwell: 'moderate', soilComponent: 'Major' });
  });

  it('uses the next component when the dominant one is not rated', async () => {
    const soil = await fetchWithRows(
      ['1', 'Complex', 'Urban land', '60', null],
      ['1', 'Complex', 'Heiden', '40', '9'],
    );
    expect(soil).toMatchObject({ soilShrinkSwell: 'high', soilComponent: 'Heiden' });
  });

  it('ignores the horizons of a second map unit', async () => {
    const soil = await fetchWithRows(
      ['1', 'Sand', 'Arenosa', '80', '1'],
      ['2', 'Clay', 'Heiden', '90', '9'],
    );
    expect(soil).toMatchObject({ soilUnit: 'Sand', soilShrinkSwell: 'low' });
  });

  it('gives null for an unmapped point', async () => {
    expect(await fetchSoil(await startEndpoint(() => ({})), DALLAS)).toBeNull();
  });
});

describe('fetchDrought', () => {
  it('takes the driest category and its map date', async () => {
    const features = [1, 3, 0].map((level) => ({
      attributes: { DM: level, MapDate: Date.UTC(2027, 0, 5, 6) },
    }));
    expect(await fetchDrought(await startEndpoint(() => ({ features })), DALLAS)).toEqual({
      droughtCategory: 'D3',
      droughtMapDate: Date.UTC(2027, 0, 5),
    });
  });

  it.each([
    ['Dallas', 32.7767, -96.797],
    ['Galveston', 29.295, -94.8],
    ['Anchorage', 61.2, -149.85],
    ['Honolulu', 21.31, -157.83],
    ['San Juan', 18.4, -66.06],
  ])('reads no feature in %s as no drought', async (_city, lat, lng) => {
    const endpoint = await startEndpoint(() => ({ features: [] }));
    expect(await fetchDrought(endpoint, { lat, lng })).toEqual({ droughtCategory: 'none' });
  });

  it.each([
    ['Toronto', 43.65, -79.38],
    ['Monterrey', 25.69, -100.32],
    ['London', 51.6, -0.13],
    ['Guam', 13.45, 144.78],
  ])('gives null in %s, outside the map', async (_city, lat, lng) => {
    const endpoint = await startEndpoint(() => ({ features: [] }));
    expect(await fetchDrought(endpoint, { lat, lng })).toBeNull();
  });
});
