export * from './auth';
export * from './errors';
export * from './limits';
export * from './media';
export * from './share';
export * from './sync';
export * from './underlays';
