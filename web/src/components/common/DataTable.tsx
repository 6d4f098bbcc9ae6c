import { type MantineBreakpoint, Table, VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Keeps the header for screen readers only, as above a column of menus. */
  isHeaderHidden?: boolean;
  align?: 'right';
  widthPx?: number;
  /** Hides the column on narrower screens. */
  visibleFrom?: MantineBreakpoint;
}

interface DataTableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string | number;
  isCompact?: boolean;
}

export function DataTable<Row>(props: DataTableProps<Row>): ReactElement {
  const { label, columns, rows, getRowKey, isCompact } = props;
  return (
    <Table aria-label={label} {...(isCompact && { verticalSpacing: 8, horizontalSpacing: 8 })}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ header, isHeaderHidden, align, widthPx, visibleFrom }) => (
            <Table.Th key={header} ta={align} w={widthPx} visibleFrom={visibleFrom}>
              {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={getRowKey(row)}>
            {columns.map(({ header, renderCell, align, visibleFrom }) => (
              <Table.Td key={header} ta={align} visibleFrom={visibleFrom}>
                {renderCell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
