export * from './copyProject';
export * from './describeConflict';
export { hasEqualContentExceptNumber, isNumberedItem, keepItemNumber } from './itemNumbers';
export * from './localEdits';
export * from './pullPage';
export * from './resolvePush';
export { getVersionedRecord, type PushContext, type ServerRecord } from './serverRecord';
export { getSurveyUsage, type SurveyUsage } from './surveyLimits';
export { hasEqualEditableFields } from './serverFields';
