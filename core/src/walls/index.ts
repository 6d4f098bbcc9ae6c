export * from './profileHistory';
export * from './profileText';
export * from './stationRows';
export * from './wallChartScene';
export * from './wallLocationScene';
export * from './wallProfiles';
