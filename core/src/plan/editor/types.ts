import type { UnitSystem } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import type { Point } from '../../records/fields';
import type { CreateId, SyncedRecord } from '../../records/syncedRecord';
import type { Viewport } from '../../scene/viewport';
import type { Snap } from '../snapping';

export type PlanTool =
  'select' | 'outline' | 'door' | 'room' | 'crack' | 'symbol' | 'note' | 'photoPin';

export type WallDirection = 'left' | 'up' | 'down' | 'right';

export interface PlanSelection {
  type: 'item' | 'pin' | 'vertex' | 'wall';
  /** A wall's id is its `wallKey`. */
  id: string;
  /** The vertex of a room that is being dragged. */
  pointIndex?: number;
}

export interface PlanDrag {
  /** What the drag moves. A drag without a target draws with the active tool. */
  target?: PlanSelection;
  start: Point;
  end: Point;
  /** Every pointer position from `start` to `end`. */
  points: readonly Point[];
}

/** What a drag would do if it ended now. */
export interface DragPreview {
  edit: SyncedRecord[];
  snap?: Snap;
}

export interface PlanEditorState {
  tool: PlanTool;
  isSnapEnabled: boolean;
  /** The library symbol that the symbol tool adds. */
  symbolId?: string;
  selection?: PlanSelection;
  /** The vertices of an unfinished outline or room, or the position of a note that has no text yet. */
  draftPoints: readonly Point[];
  undoneDraftPoints: readonly Point[];
  drag?: PlanDrag;
  preview?: DragPreview;
}

/** Positions are in plan coordinates. */
export type PlanEditorEvent =
  | { type: 'tap' | 'hover' | 'dragStart' | 'dragMove' | 'dragEnd'; point: Point }
  | { type: 'dragCancel' | 'toggleSnap' }
  | { type: 'selectTool'; tool: PlanTool; symbolId?: string }
  | { type: 'select'; selection: PlanSelection | undefined }
  | { type: 'addDraftWall'; direction: WallDirection; lengthM: number }
  | { type: 'restoreDraft'; tool: 'outline' | 'room'; points: readonly Point[] }
  | { type: 'closeDraft' | 'discardDraft' | 'undoDraftPoint' | 'redoDraftPoint' }
  | { type: 'addNote'; text: string }
  | { type: 'setWallLength'; lengthM: number }
  | { type: 'splitWall' | 'deleteSelection' | 'clearOutline' };

export interface PlanEditorContext {
  content: SurveyContent;
  /** All surveys of the project. */
  surveys: readonly SurveyContent[];
  viewport: Viewport;
  units: UnitSystem;
  createId: CreateId;
}

export interface PlanEditorResult {
  state: PlanEditorState;
  /** The records to save as one undo step. */
  edit?: SyncedRecord[];
  /** The reason for a refusal, in the user's words. */
  error?: string;
  /** True when this event snapped a position that was not snapped before. */
  hasSnapped?: boolean;
  /** Asks for the details of `state.selection`, or for the text of the note at `state.draftPoints`. */
  prompt?: 'details' | 'noteText';
}
