export * from './undoHistory';
