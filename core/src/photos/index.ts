export * from './location';
export * from './pinPhotos';
export * from './projectPhotos';
export * from './tags';
