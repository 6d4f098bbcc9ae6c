export * from './brandingPreview';
export * from './choices';
export * from './disclaimer';
export * from './links';
export { buildReportDocument, type ReportDocument, type ReportInput } from './reportDocument';
export * from './reportFile';
export * from './reportPhotos';
export * from './reportRecord';
export * from './sectionOptions';
