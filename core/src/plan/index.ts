export * from './cracks';
export * from './drawing';
export * from './planBounds';
export { isDraftTool } from './editor/draft';
export * from './editor/draftUndo';
export * from './editor/reducePlanEditor';
export { findSelectedElement, type SelectedElement } from './editor/selection';
export * from './editor/texts';
export type * from './editor/types';
export { DOOR_WIDTH_RANGE_MM, flipDoorSwing, getDoorWidthM, resizeDoor } from './edits/doors';
export {
  COMMON_ROOM_NAMES,
  createPhotoPin,
  getNextCrackLabel,
  getUnusedRoomName,
  rotateSymbol,
} from './edits/items';
export { buildDoorsScene } from './scene/doorsScene';
export * from './scene/editorScene';
export { buildPhotoPinsScene, buildSymbolsScene } from './scene/markersScene';
export { buildNorthArrowScene } from './scene/northArrowScene';
export { buildFloorScene, buildOutlineScene } from './scene/outlineScene';
export * from './scene/planScene';
export { buildRoomLabelsScene, buildRoomsScene } from './scene/roomsScene';
export * from './scene/scaleBarScene';
export * from './starterSymbols';
