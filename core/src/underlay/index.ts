export * from './attachUnderlay';
export * from './rescalePlan';
export * from './underlayLayer';
