export * from './computeElevations';
export * from './nodeId';
