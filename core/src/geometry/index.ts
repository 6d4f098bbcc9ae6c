export * from './bounds';
export * from './point';
export * from './polygon';
export * from './segment';
export * from './walls';
