export * from './buildScanEdit';
export * from './convertScanToPlan';
export * from './scannedWallsScene';
