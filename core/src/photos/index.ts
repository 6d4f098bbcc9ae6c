export * from './pinPhotos';
export * from './projectPhotos';
export * from './tags';
