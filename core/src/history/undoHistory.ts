import { listSurveyRecords, type SurveyContent } from '../records/content';
import { createTombstone, type SyncedRecord } from '../records/syncedRecord';
import { hasEqualContentExceptNumber } from '../sync/itemNumbers';

const MAX_UNDO_STEP_COUNT = 50;

/** A record that did not exist is represented by a tombstone. */
interface RecordTransition {
  before: SyncedRecord;
  after: SyncedRecord;
}

type UndoStep = readonly RecordTransition[];

export interface UndoHistory {
  undoSteps: readonly UndoStep[];
  redoSteps: readonly UndoStep[];
}

/** The history after an undo or redo, and the records to save as a new edit. */
export interface HistoryResult {
  history: UndoHistory;
  edit: SyncedRecord[];
}

export const EMPTY_UNDO_HISTORY: UndoHistory = { undoSteps: [], redoSteps: [] };

function indexRecords(content: SurveyContent): Map<string, SyncedRecord> {
  return new Map(listSurveyRecords(content).map((record) => [record.id, record]));
}

/** Adds `edit` as one step. `content` is the survey before the edit. */
export function recordUndoStep(
  history: UndoHistory,
  content: SurveyContent,
  edit: readonly SyncedRecord[],
): UndoHistory {
  if (edit.length === 0) return history;
  const recordsById = indexRecords(content);
  const step = edit.map((after) => ({
    before: recordsById.get(after.id) ?? createTombstone(after),
    after,
  }));
  return { undoSteps: [...history.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
}

/** Inverts the transitions of `step` whose record nobody else has changed since. */
function invertStep(step: UndoStep, content: SurveyContent): UndoStep {
  const recordsById = indexRecords(content);
  return step
    .filter(({ after }) => {
      const current = recordsById.get(after.id);
      return current ? hasEqualContentExceptNumber(current, after) : after.deleted;
    })
    .map(({ before, after }) => ({ before: after, after: before }));
}

export function undoLastStep(history: UndoHistory, content: SurveyContent): HistoryResult {
  const inverse = invertStep(history.undoSteps.at(-1) ?? [], content);
  return {
    history: {
      undoSteps: history.undoSteps.slice(0, -1),
      redoSteps: inverse.length === 0 ? history.redoSteps : [...history.redoSteps, inverse],
    },
    edit: inverse.map(({ after }) => after),
  };
}

function swapStacks({ undoSteps, redoSteps }: UndoHistory): UndoHistory {
  return { undoSteps: redoSteps, redoSteps: undoSteps };
}

export function redoLastStep(history: UndoHistory, content: SurveyContent): HistoryResult {
  const result = undoLastStep(swapStacks(history), content);
  return { history: swapStacks(result.history), edit: result.edit };
}
