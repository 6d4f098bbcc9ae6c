import { getPolygonArea } from '../../geometry/polygon';
import type { PlanSymbol, UnitSystem } from '../../records/company';
import type { Plan } from '../../records/plan';
import type { PlanItem } from '../../records/planItem';
import { formatArea, formatCount, formatLength } from '../../units/format';
import { describeCrack } from '../cracks';
import { getDoorWidthM } from '../edits/doors';
import type { SelectedElement } from './selection';
import type { PlanEditorState, PlanTool } from './types';

export const PLAN_TOOL_LABELS: Record<PlanTool, string> = {
  select: 'Select',
  outline: 'Outline',
  door: 'Door',
  room: 'Room',
  crack: 'Crack',
  symbol: 'Symbol',
  note: 'Note',
  photoPin: 'Photo pin',
};

const TOOL_HINTS: Record<PlanTool, string> = {
  select: 'Tap to edit, drag to move',
  outline: 'Tap a wall to add a corner',
  door: 'Tap a wall to add a door',
  room: 'Drag a rectangle, or tap each corner',
  crack: 'Trace along the crack, or tap a wall',
  symbol: 'Tap wherever the symbol goes',
  note: 'Tap where the note goes',
  photoPin: 'Tap the spot you are photographing',
};

const UNSCALED_TEXT = 'Unscaled';

interface ElementDescription {
  title: string;
  detail: string;
}

export function getPlanToolHint({ tool, draftPoints }: PlanEditorState, plan: Plan): string {
  if (tool !== 'note' && draftPoints.length >= 3)
    return 'Tap the next corner, or the first to close';
  if (tool !== 'note' && draftPoints.length > 0) return 'Tap or drag to the next corner';
  if (tool === 'outline' && plan.outline.length === 0)
    return plan.isScaled ? 'Tap the first corner, or type lengths' : 'Tap the first corner';
  if (tool === 'select' && plan.outline.length > 0 && !plan.isScaled)
    return 'Unscaled: tap a wall and set its length';
  return TOOL_HINTS[tool];
}

function describeItem(
  item: PlanItem,
  plan: Plan,
  symbols: readonly PlanSymbol[],
  units: UnitSystem,
): ElementDescription {
  switch (item.kind) {
    case 'door':
      return {
        title: 'Door',
        detail: plan.isScaled ? `${formatLength(getDoorWidthM(item), units)} wide` : UNSCALED_TEXT,
      };
    case 'room': {
      const area = plan.isScaled ? formatArea(getPolygonArea(item.points), units) : UNSCALED_TEXT;
      return {
        title: item.label || 'Room',
        detail: item.isExcludedFromTopo ? `${area} · left out of the topo` : area,
      };
    }
    case 'crack':
      return { title: `Crack ${item.label}`, detail: describeCrack(item, plan, units) };
    case 'symbol':
      return {
        title: symbols.find(({ id }) => id === item.symbolId)?.name ?? 'Symbol',
        detail: item.rotationDeg ? `Turned ${Math.round(item.rotationDeg)}°` : 'Drag to move it',
      };
    case 'note':
      return { title: 'Note', detail: item.text ?? '' };
  }
}

export function describeSelectedElement(
  element: SelectedElement,
  plan: Plan,
  symbols: readonly PlanSymbol[],
  units: UnitSystem,
): ElementDescription {
  switch (element.type) {
    case 'item':
      return describeItem(element.item, plan, symbols, units);
    case 'pin':
      return {
        title: `Photo pin ${element.pin.pinNumber}`,
        detail: element.pin.caption || formatCount(element.pin.mediaIds.length, 'photo'),
      };
    case 'vertex':
      return { title: 'Corner', detail: 'Drag to move it' };
    case 'wall':
      return {
        title: `Wall ${element.wall.label}`,
        detail: plan.isScaled ? formatLength(element.wall.lengthM, units) : UNSCALED_TEXT,
      };
  }
}
