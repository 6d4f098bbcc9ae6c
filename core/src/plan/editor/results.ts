import type { SyncedRecord } from '../../records/syncedRecord';
import { findPlanEditError } from '../edits/validation';
import type { PlanEditorContext, PlanEditorResult, PlanEditorState } from './types';

export function clearDraft(state: PlanEditorState): PlanEditorState {
  return { ...state, draftPoints: [], undoneDraftPoints: [], preview: undefined };
}

/** Returns `result` when its edit is valid, and otherwise a refusal that keeps `state`. */
export function validateResult(
  state: PlanEditorState,
  { content }: PlanEditorContext,
  result: PlanEditorResult,
): PlanEditorResult {
  const error = findPlanEditError(content, result.edit ?? []);
  return error === undefined ? result : { state, error };
}

/** Adds a plan item or a photo pin, selects it, and asks for its details if it has any. */
export function addRecord(
  state: PlanEditorState,
  context: PlanEditorContext,
  record: SyncedRecord,
): PlanEditorResult {
  const isItem = record.recordType === 'planItem';
  const hasDetails = !isItem || record.kind === 'room' || record.kind === 'crack';
  return validateResult(state, context, {
    state: { ...clearDraft(state), selection: { type: isItem ? 'item' : 'pin', id: record.id } },
    edit: [record],
    prompt: hasDetails ? 'details' : undefined,
  });
}
