export * from './attachUnderlay';
export * from './calibrationScene';
export * from './rescalePlan';
export * from './underlayLayer';
