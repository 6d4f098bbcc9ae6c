export * from './surveyEditor';
export { EMPTY_UNDO_HISTORY, type UndoHistory } from './undoHistory';
