import { type PlanSymbol, SYMBOL_VIEW_BOX_SIZE } from '../../records/company';
import type { Point } from '../../records/fields';
import type { PhotoPin } from '../../records/photoPin';
import type { PlanItem } from '../../records/planItem';
import { createLabel } from '../../scene/labels';
import { roundPixel, type Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { filterItemsByKind, getItemPosition } from '../drawing';

/** Symbols, notes and photo pins keep this size on screen at every zoom. */
export const MARKER_RADIUS_PX = 11;

/** Stands for a symbol that this device's copy of the library does not hold yet. */
const UNKNOWN_SYMBOL_PATH = 'M12 3l9 9-9 9-9-9zM12 6l-6 6 6 6 6-6z';

export function buildTranslation({ x, y }: Point): string {
  return `translate(${roundPixel(x)} ${roundPixel(y)})`;
}

export function buildSymbolsScene(
  planItems: readonly PlanItem[],
  symbols: readonly PlanSymbol[],
  viewport: Viewport,
): Scene {
  const pathsBySymbolId = new Map(symbols.map(({ id, svgPath }) => [id, svgPath]));
  const centerOffset = -SYMBOL_VIEW_BOX_SIZE / 2;
  return filterItemsByKind(planItems, 'symbol').map((item) => ({
    type: 'group',
    id: item.id,
    transform: buildTranslation(convertToScreen(getItemPosition(item), viewport)),
    children: [
      { type: 'circle', cx: 0, cy: 0, r: MARKER_RADIUS_PX, fill: PALETTE.surface, opacity: 0.9 },
      {
        type: 'path',
        d: pathsBySymbolId.get(item.symbolId ?? '') ?? UNKNOWN_SYMBOL_PATH,
        fill: PALETTE.success,
        fillRule: 'evenodd',
        transform: `rotate(${item.rotationDeg ?? 0}) translate(${centerOffset} ${centerOffset})`,
      },
    ],
  }));
}

export function buildPhotoPinsScene(photoPins: readonly PhotoPin[], viewport: Viewport): Scene {
  return photoPins.map((pin) => ({
    type: 'group',
    id: pin.id,
    transform: buildTranslation(convertToScreen(pin, viewport)),
    children: [
      {
        type: 'circle',
        cx: 0,
        cy: 0,
        r: MARKER_RADIUS_PX,
        fill: PALETTE.brand,
        stroke: PALETTE.surface,
        strokeWidth: 1.5,
      },
      ...createLabel(
        String(pin.pinNumber),
        { x: 0, y: 0 },
        { fontSize: pin.pinNumber < 100 ? 12 : 9, fontWeight: 700, fill: PALETTE.surface },
      ),
    ],
  }));
}
