export * from './conversion';
export * from './crackWidth';
export * from './dates';
export * from './format';
export * from './parseLength';
