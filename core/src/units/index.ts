export * from './conversion';
export * from './dates';
export * from './format';
