import { chunk, range, sumBy } from 'es-toolkit';

import {
  addTopMargin,
  attachHeading,
  type Block,
  createBox,
  joinColumns,
  stackBlocks,
} from './blocks';
import { createLinesBlock, createParagraph, TEXT_STYLES, type TextStyle } from './text';
import { wrapText } from './wrapText';

const CELL_GAP_PX = 12;
const CELL_PADDING_PX = 5;
const ROW_INSET_PX = 8;
const MAX_LINES_PER_BLOCK = 12;
const CELL_STYLE: TextStyle = { ...TEXT_STYLES.body, fontSizePx: 12 };
const STRONG_CELL_STYLE: TextStyle = { ...CELL_STYLE, fontWeight: 700 };
const TERM_STYLE: TextStyle = { ...CELL_STYLE, color: TEXT_STYLES.label.color };
const TERM_WIDTH_PX = 104;

export interface TableColumn {
  title: string;
  /** The column's share of the table's width, relative to the other columns. */
  weight: number;
  alignment?: 'left' | 'right';
  isStrong?: boolean;
}

interface Cell {
  text: string;
  style: TextStyle;
  widthPx: number;
}

/** A row is one block, unless a cell is so long that it may have to continue on the next page. */
function createRow(cells: readonly Cell[], className: string): Block[] {
  const splitCells = cells.map((cell) => ({
    ...cell,
    parts: chunk(wrapText(cell.text, cell.style, cell.widthPx), MAX_LINES_PER_BLOCK),
  }));
  const partCount = Math.max(0, ...splitCells.map(({ parts }) => parts.length));
  return range(partCount).map((index) => {
    const columns = splitCells.map(({ parts, style, widthPx }) => ({
      block: createLinesBlock(parts[index] ?? [], style),
      widthPx,
    }));
    const isLast = index === partCount - 1;
    return createBox(joinColumns(columns), {
      className: isLast ? className : '',
      paddingXPx: ROW_INSET_PX,
      paddingYPx: index === 0 ? CELL_PADDING_PX : 0,
      paddingBottomPx: isLast ? CELL_PADDING_PX : 0,
    });
  });
}

/**
 * Creates a table whose header row is repeated on every page. A column that is blank in every row
 * is left out, and a table without rows has no blocks.
 */
export function createTable(
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  widthPx: number,
): Block[] {
  const usedColumns = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ index }) => rows.some((row) => row[index]?.trim()));
  const cellsWidthPx = widthPx - 2 * ROW_INSET_PX - CELL_GAP_PX * (usedColumns.length - 1);
  const pxPerWeight = cellsWidthPx / sumBy(usedColumns, ({ weight }) => weight);
  const createCell = (column: TableColumn, text: string, style: TextStyle): Cell => ({
    text,
    style: { ...style, alignment: column.alignment },
    widthPx: Math.floor(column.weight * pxPerWeight),
  });

  const titles = usedColumns.map((column) => createCell(column, column.title, TEXT_STYLES.label));
  const header = stackBlocks(createRow(titles, 'table-header'));
  const body = rows.flatMap((row) => {
    const cells = usedColumns.map((column) =>
      createCell(column, row[column.index] ?? '', column.isStrong ? STRONG_CELL_STYLE : CELL_STYLE),
    );
    return createRow(cells, 'ruled').map((block) => ({ ...block, continuationHeader: header }));
  });
  return attachHeading(addTopMargin(10, header), body);
}

/** Creates rows of a term and its text. */
export function createDefinitions(
  definitions: readonly (readonly [term: string, text: string])[],
  widthPx: number,
): Block[] {
  const textWidthPx = widthPx - TERM_WIDTH_PX;
  return definitions.flatMap(([term, text], definitionIndex) =>
    createParagraph(text, CELL_STYLE, textWidthPx).map((block, index) => {
      const termBlock = createLinesBlock(index === 0 ? [term] : [], TERM_STYLE);
      const row = joinColumns([
        { block: termBlock, widthPx: TERM_WIDTH_PX },
        { block, widthPx: textWidthPx },
      ]);
      return addTopMargin(definitionIndex === 0 && index === 0 ? 12 : 0, row);
    }),
  );
}
