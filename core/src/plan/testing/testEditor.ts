import {
  EMPTY_UNDO_HISTORY,
  type HistoryResult,
  recordUndoStep,
  redoLastStep,
  type UndoHistory,
  undoLastStep,
} from '../../history/undoHistory';
import { applySurveyEdit, buildSurveyContent, type SurveyContent } from '../../records/content';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import type { Survey } from '../../records/survey';
import type { SyncedRecord } from '../../records/syncedRecord';
import { filterItemsByKind } from '../drawing';
import { createPlanEditorState, reducePlanEditor } from '../editor/reducePlanEditor';
import type { PlanEditorEvent, PlanEditorResult, PlanEditorState, PlanTool } from '../editor/types';

export type Coordinates = [number, number];

/** 12 m by 16 m, without a 3 m by 6 m corner at the bottom right. */
export const L_SHAPE: Coordinates[] = [
  [0, 0],
  [12, 0],
  [12, 10],
  [9, 10],
  [9, 16],
  [0, 16],
];

const SURVEY: Survey = {
  recordType: 'survey',
  id: 'survey',
  projectId: 'project',
  updatedAt: 0,
  deleted: false,
  date: 0,
  createdAt: 0,
  seriesId: 'survey',
  areaName: 'Main floor',
  referenceNote: '',
  gridSpacingM: 1,
  status: 'draft',
  technicianId: 'member',
};

/** Rounds to the micrometre, so that tests can compare positions exactly. */
export function listCoordinates(points: readonly Point[] = []): Coordinates[] {
  const roundValue = (value: number): number => Math.round(value * 1e6) / 1e6 + 0;
  return points.map(({ x, y }) => [roundValue(x), roundValue(y)]);
}

/** Drives the plan editor as a screen does: it saves each edit as one undo step. */
export class TestEditor {
  content: SurveyContent;
  state: PlanEditorState;
  history: UndoHistory = EMPTY_UNDO_HISTORY;
  otherSurveys: SurveyContent[] = [];
  pxPerM = 50;
  private idCount = 0;

  /** The vertices of `outline` get the ids `v0`, `v1` and so on. */
  constructor(outline: readonly Coordinates[] = L_SHAPE) {
    const content = buildSurveyContent(SURVEY, []);
    this.content = {
      ...content,
      plan: {
        ...content.plan,
        outline: outline.map(([x, y], index) => ({ id: `v${index}`, x, y })),
      },
    };
    this.state = createPlanEditorState(this.content.plan);
  }

  dispatch(event: PlanEditorEvent): PlanEditorResult {
    const result = reducePlanEditor(this.state, event, {
      content: this.content,
      surveys: [...this.otherSurveys, this.content],
      viewport: { widthPx: 400, heightPx: 600, pxPerM: this.pxPerM, originXPx: 0, originYPx: 0 },
      units: 'metric',
      createId: () => `id${String((this.idCount += 1)).padStart(5, '0')}`,
    });
    this.state = result.state;
    if (result.edit) this.saveEdit(result.edit);
    return result;
  }

  saveEdit(edit: readonly SyncedRecord[]): void {
    this.history = recordUndoStep(this.history, this.content, edit);
    this.content = applySurveyEdit(this.content, edit);
  }

  selectTool(tool: PlanTool): this {
    this.dispatch({ type: 'selectTool', tool, symbolId: 'pier' });
    return this;
  }

  tapAt(x: number, y: number): PlanEditorResult {
    return this.dispatch({ type: 'tap', point: { x, y } });
  }

  dragAlong([x, y]: Coordinates, ...path: Coordinates[]): PlanEditorResult {
    const points = path.map(([pathX, pathY]) => ({ x: pathX, y: pathY }));
    this.dispatch({ type: 'dragStart', point: { x, y } });
    for (const point of points) this.dispatch({ type: 'dragMove', point });
    return this.dispatch({ type: 'dragEnd', point: points.at(-1) ?? { x, y } });
  }

  setWallLength(wallKey: string, lengthM: number): PlanEditorResult {
    this.dispatch({ type: 'select', selection: { type: 'wall', id: wallKey } });
    return this.dispatch({ type: 'setWallLength', lengthM });
  }

  undoStep(): void {
    this.applyHistoryResult(undoLastStep(this.history, this.content));
  }

  redoStep(): void {
    this.applyHistoryResult(redoLastStep(this.history, this.content));
  }

  getOutline(): Coordinates[] {
    return listCoordinates(this.content.plan.outline);
  }

  listItems(kind: PlanItem['kind']): PlanItem[] {
    return filterItemsByKind(this.content.planItems, kind);
  }

  /** Returns the item of `kind` that was added last. */
  getItem(kind: PlanItem['kind']): PlanItem {
    const item = this.listItems(kind).at(-1);
    if (!item) throw new Error(`The plan has no item of kind ${kind}`);
    return item;
  }

  getItemPoints(kind: PlanItem['kind']): Coordinates[] {
    return listCoordinates(this.getItem(kind).points);
  }

  private applyHistoryResult({ history, edit }: HistoryResult): void {
    this.history = history;
    this.content = applySurveyEdit(this.content, edit);
  }
}
