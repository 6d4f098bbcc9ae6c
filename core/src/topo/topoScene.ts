import { listCrackLabels } from '../plan/scene/cracksScene';
import { type ItemLabel, layOutLabels } from '../plan/scene/labelLayout';
import { buildFloorScene, buildOutlineScene } from '../plan/scene/outlineScene';
import { buildRoomsScene, listRoomLabels } from '../plan/scene/roomsScene';
import type { PlanSymbol, UnitSystem } from '../records/company';
import { createBoxShape } from '../scene/obstacles';
import type { Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { buildBandScene, clipToOutline } from './bandScene';
import { type Annotation, annotateKeyPoints } from './keyPoints';
import { annotateCracks, annotateSymbols } from './planMarkup';
import type { Topo } from './surveyTopo';
import {
  buildExcludedRoomsScene,
  buildUnmeasuredScene,
  findUnmeasuredCenter,
} from './unmappedAreas';
import { listValueLabels } from './valueLabels';

const DEFAULT_FONT_SIZE_PX = 11;

export interface TopoLayers {
  readings: boolean;
  contours: boolean;
  rooms: boolean;
  roomNames: boolean;
  cracks: boolean;
  symbols: boolean;
  markers: boolean;
}

export const DEFAULT_TOPO_LAYERS: TopoLayers = {
  readings: true,
  contours: true,
  rooms: true,
  roomNames: false,
  cracks: false,
  symbols: false,
  markers: true,
};

export const TOPO_LAYER_LABELS: readonly { layer: keyof TopoLayers; label: string }[] = [
  { layer: 'readings', label: 'Readings' },
  { layer: 'contours', label: 'Contour lines' },
  { layer: 'rooms', label: 'Rooms' },
  { layer: 'roomNames', label: 'Room names' },
  { layer: 'cracks', label: 'Cracks' },
  { layer: 'symbols', label: 'Symbols' },
  { layer: 'markers', label: 'High, low and reference' },
];

export interface TopoSceneOptions {
  units: UnitSystem;
  symbols?: readonly PlanSymbol[];
  layers?: Partial<TopoLayers>;
  fontSize?: number;
}

export function buildSurfaceScene(
  topo: Topo,
  viewport: Viewport,
  options: { hasContours: boolean },
): Scene {
  const { outline } = topo.content.plan;
  if (outline.length === 0) return [];
  const floor = topo.map
    ? [...buildBandScene(topo.map, viewport, options), ...buildUnmeasuredScene(topo.map, viewport)]
    : buildFloorScene(outline, viewport);
  return [clipToOutline([...floor, ...buildExcludedRoomsScene(topo, viewport)], outline, viewport)];
}

/** Lists the labels that say why an area has no colour. No layer hides them. */
function listUnmappedLabels(topo: Topo, viewport: Viewport, fontSize: number): ItemLabel[] {
  const rooms = topo.excludedRooms.map((room) => ({ ...room, label: `${room.label} (excluded)` }));
  const roomLabels = listRoomLabels(rooms, viewport);
  const center = findUnmeasuredCenter(topo);
  if (!center) return roomLabels;
  const style = { fontSize, fill: PALETTE.secondaryText, backingColor: PALETTE.surface };
  const centers = [convertToScreen(center, viewport)];
  return [...roomLabels, { itemId: 'unmeasured', lines: ['Not measured'], centers, style }];
}

/** Draws the finished heat map of `topo`. Its tags need about 36 px around the outline. */
export function buildTopoScene(topo: Topo, viewport: Viewport, options: TopoSceneOptions): Scene {
  const { units, symbols = [], fontSize = DEFAULT_FONT_SIZE_PX } = options;
  const layers = { ...DEFAULT_TOPO_LAYERS, ...options.layers };
  const { plan, planItems } = topo.content;
  const annotations: Annotation[] = [
    ...(layers.cracks ? [annotateCracks(planItems, viewport)] : []),
    ...(layers.symbols ? [annotateSymbols(planItems, symbols, viewport)] : []),
    ...(layers.markers ? [annotateKeyPoints(topo, viewport, { units, fontSize })] : []),
  ];
  const mappedItems = planItems.filter((item) => !item.isExcludedFromTopo);
  const labels = [
    ...listUnmappedLabels(topo, viewport, fontSize),
    ...(layers.cracks ? listCrackLabels(planItems, viewport) : []),
    ...(layers.roomNames ? listRoomLabels(mappedItems, viewport) : []),
    ...(layers.readings && topo.map ? listValueLabels(topo, viewport, { units, fontSize }) : []),
  ];
  return [
    ...buildSurfaceScene(topo, viewport, { hasContours: layers.contours }),
    ...(layers.rooms ? buildRoomsScene(planItems, viewport, 'muted') : []),
    ...buildOutlineScene(plan.outline, viewport),
    ...annotations.flatMap(({ scene }) => scene),
    ...layOutLabels(
      labels,
      annotations.flatMap(({ obstacles }) => obstacles.map(createBoxShape)),
    ),
  ];
}
