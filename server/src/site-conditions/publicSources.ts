import { fetchDrought } from './droughtClient';
import { fetchRainfall } from './rainfallClient';
import { fetchSoil } from './soilClient';
import type { SiteSources } from './sources';

const TIMEOUT_MS = 20_000;
const NASA_POWER = {
  url: 'https://power.larc.nasa.gov/api/temporal/daily/point',
  timeoutMs: TIMEOUT_MS,
};
const SOIL_DATA_ACCESS = {
  url: 'https://sdmdataaccess.sc.egov.usda.gov/Tabular/post.rest',
  timeoutMs: TIMEOUT_MS,
};
const DROUGHT_MONITOR = {
  url: 'https://services5.arcgis.com/0OTVzJS4K09zlixn/arcgis/rest/services/USDM_current/FeatureServer/0/query',
  timeoutMs: TIMEOUT_MS,
};

export const PUBLIC_SITE_SOURCES: SiteSources = {
  fetchRainfall: (site, nowMs) => fetchRainfall(NASA_POWER, site, nowMs),
  fetchSoil: (site) => fetchSoil(SOIL_DATA_ACCESS, site),
  fetchDrought: (site) => fetchDrought(DROUGHT_MONITOR, site),
};
