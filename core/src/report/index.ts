export * from './choices';
export * from './disclaimer';
export * from './links';
export * from './reportFile';
export * from './reportRecord';
export * from './sectionOptions';
