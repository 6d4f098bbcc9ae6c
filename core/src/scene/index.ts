export * from './dotGrid';
export * from './labels';
export * from './lineChart';
export * from './primitives';
export * from './svg';
export * from './viewport';
