export * from './accounts';
export * from './companySettings';
export * from './projectTable';
export { cleanTypedText } from './typedText';
