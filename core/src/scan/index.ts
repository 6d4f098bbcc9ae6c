export * from './buildScanEdit';
export * from './convertScanToPlan';
