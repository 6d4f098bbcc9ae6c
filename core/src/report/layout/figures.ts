import { chunk, range } from 'es-toolkit';

import { PALETTE } from '../../theme/palette';
import {
  addTopMargin,
  type Block,
  createBox,
  getColumnWidthPx,
  joinColumns,
  stackBlocks,
} from './blocks';
import { createShrinkingText, createText, TEXT_STYLES, type TextStyle } from './text';

const COLUMN_GAP_PX = 20;
/** For cells that end in a number, which a narrow gap would attach to the next cell. */
export const WIDE_COLUMN_GAP_PX = 40;
const WARNING_PADDING_PX = 12;

export interface ReportFigure {
  label: string;
  value: string;
  detail?: string;
}

/** Creates a label above its value. */
export function createFigure(
  { label, value, detail = '' }: ReportFigure,
  widthPx: number,
  valueStyle: TextStyle = TEXT_STYLES.figure,
): Block {
  return stackBlocks([
    createText(label, TEXT_STYLES.label, widthPx),
    addTopMargin(2, createShrinkingText(value, valueStyle, widthPx)),
    addTopMargin(1, createText(detail, TEXT_STYLES.label, widthPx)),
  ]);
}

interface GridOptions {
  widthPx: number;
  columnCount: number;
  rowMarginPx: number;
  columnGapPx?: number;
}

/** Arranges `items` in equal columns, and returns one block for each row. */
export function createGrid<Item>(
  items: readonly Item[],
  { widthPx, columnCount, rowMarginPx, columnGapPx = COLUMN_GAP_PX }: GridOptions,
  createCell: (item: Item, cellWidthPx: number) => Block,
): Block[] {
  const cellWidthPx = getColumnWidthPx(widthPx, columnCount, columnGapPx);
  const cells = items.map((item) => createCell(item, cellWidthPx));
  return chunk(cells, columnCount).map((rowCells) => {
    const columns = range(columnCount).map((index) => ({
      block: stackBlocks([rowCells[index]]),
      widthPx: cellWidthPx,
    }));
    return addTopMargin(rowMarginPx, joinColumns(columns));
  });
}

export function createWarning(text: string | undefined, widthPx: number): Block[] {
  if (text === undefined) return [];
  const style = { ...TEXT_STYLES.secondary, color: PALETTE.warning };
  const content = createText(text, style, widthPx - 2 * WARNING_PADDING_PX);
  const options = { className: 'warning', paddingXPx: WARNING_PADDING_PX, paddingYPx: 8 };
  return [addTopMargin(10, createBox(content, options))];
}
