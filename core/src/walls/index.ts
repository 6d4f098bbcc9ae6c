export * from './profileHistory';
export * from './profileText';
export * from './stationRows';
export * from './stations';
export * from './wallChartScene';
export * from './wallLocationScene';
export * from './wallPickerScene';
export * from './wallProfiles';
