import { chunk, range, sumBy } from 'es-toolkit';

import { addTopMargin, attachHeading, type Block, createBox, joinColumns } from './blocks';
import { createLinesBlock, TEXT_STYLES, type TextStyle } from './text';
import { wrapText } from './wrapText';

const CELL_GAP_PX = 12;
const CELL_PADDING_PX = 5;
const ROW_INSET_PX = 8;
const MAX_LINES_PER_BLOCK = 12;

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
  const partCount = Math.max(...splitCells.map(({ parts }) => parts.length));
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

/** Creates a table whose header row is repeated on every page. Without `rows` it has no blocks. */
export function createTable(
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  widthPx: number,
): Block[] {
  const cellsWidthPx = widthPx - 2 * ROW_INSET_PX - CELL_GAP_PX * (columns.length - 1);
  const pxPerWeight = cellsWidthPx / sumBy(columns, ({ weight }) => weight);
  const createCell = (column: TableColumn, text: string, style: TextStyle): Cell => ({
    text,
    style: { ...style, alignment: column.alignment },
    widthPx: Math.floor(column.weight * pxPerWeight),
  });

  const headerCells = columns.map((column) => createCell(column, column.title, TEXT_STYLES.label));
  const [header] = createRow(headerCells, 'table-header');
  if (!header) throw new Error('columns must have at least one title');
  const body = rows.flatMap((row) => {
    const cells = columns.map((column, index) =>
      createCell(column, row[index] ?? '', column.isStrong ? TEXT_STYLES.strong : TEXT_STYLES.body),
    );
    return createRow(cells, 'ruled').map((block) => ({ ...block, continuationHeader: header }));
  });
  return attachHeading(addTopMargin(10, header), body);
}
