import { minBy } from 'es-toolkit';

import { filterItemsByKind, getItemPosition, listUsedSymbols } from '../../plan/drawing';
import { buildCrackLinesScene } from '../../plan/scene/cracksScene';
import { buildPhotoPinsScene, buildSymbolsScene } from '../../plan/scene/markersScene';
import { buildNoteIconsScene } from '../../plan/scene/notesScene';
import type { PlanSymbol } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import type { PhotoPin } from '../../records/photoPin';
import type { PlanItem } from '../../records/planItem';
import { centerViewport } from '../../scene/viewport';
import { type Block, createBox, createSceneBlock, joinColumns } from '../layout/blocks';
import { createGrid, WIDE_COLUMN_GAP_PX } from '../layout/figures';
import { createText, TEXT_STYLES, type TextStyle } from '../layout/text';
import type { ReportContext } from '../reportContext';

const ICON_SIZE = { widthPx: 26, heightPx: 26 };
const COUNT_WIDTH_PX = 36;
const COUNT_STYLE: TextStyle = { ...TEXT_STYLES.strong, alignment: 'right' };

export const ICON_COLUMN_WIDTH_PX = 34;

interface LegendEntry {
  icon: Block;
  name: string;
  itemCount: number;
}

export function createPinIcon(pin: PhotoPin): Block {
  const scene = buildPhotoPinsScene([pin], centerViewport(pin, 1, ICON_SIZE));
  return createSceneBlock(scene, ICON_SIZE, 'pin');
}

/** Draws a crack, symbol or note as the plan does, upright and reduced to one point. */
function createItemIcon(item: PlanItem, symbols: readonly PlanSymbol[]): Block {
  const position = getItemPosition(item);
  const items = [{ ...item, points: [position], rotationDeg: 0 }];
  const viewport = centerViewport(position, 1, ICON_SIZE);
  const scene = [
    ...buildCrackLinesScene(items, viewport),
    ...buildSymbolsScene(items, symbols, viewport),
    ...buildNoteIconsScene(items, viewport),
  ];
  return createSceneBlock(scene, ICON_SIZE, 'item');
}

function listLegendEntries(
  { planItems, photoPins }: SurveyContent,
  symbols: readonly PlanSymbol[],
): LegendEntry[] {
  const itemGroups = [
    ...listUsedSymbols(planItems, symbols).map(({ symbol }) => ({
      name: symbol.name,
      items: planItems.filter(({ symbolId }) => symbolId === symbol.id),
    })),
    { name: 'Crack', items: filterItemsByKind(planItems, 'crack') },
    { name: 'Note', items: filterItemsByKind(planItems, 'note') },
  ];
  const entries = itemGroups.flatMap(({ name, items }) =>
    items[0] ? [{ icon: createItemIcon(items[0], symbols), name, itemCount: items.length }] : [],
  );
  const firstPin = minBy(photoPins, ({ pinNumber }) => pinNumber);
  if (!firstPin) return entries;
  return [
    ...entries,
    { icon: createPinIcon(firstPin), name: 'Photo pin', itemCount: photoPins.length },
  ];
}

function createLegendCell({ icon, name, itemCount }: LegendEntry, widthPx: number): Block {
  const nameWidthPx = widthPx - ICON_COLUMN_WIDTH_PX - COUNT_WIDTH_PX;
  const columns = [
    { block: icon, widthPx: ICON_COLUMN_WIDTH_PX },
    { block: createText(name, TEXT_STYLES.body, nameWidthPx), widthPx: nameWidthPx },
    { block: createText(String(itemCount), COUNT_STYLE, COUNT_WIDTH_PX), widthPx: COUNT_WIDTH_PX },
  ];
  return createBox(joinColumns(columns, 'center'), { className: 'ruled', paddingYPx: 4 });
}

/** Lists what is marked on the plan with its count, so that a pier layout reads as a quantity. */
export function buildPlanLegend(content: SurveyContent, context: ReportContext): Block[] {
  const grid = {
    widthPx: context.widthPx,
    columnCount: 3,
    rowMarginPx: 0,
    columnGapPx: WIDE_COLUMN_GAP_PX,
  };
  return createGrid(listLegendEntries(content, context.symbols), grid, createLegendCell);
}
