import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also covers leading white space and the full-width signs, which some spreadsheets normalise. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export type CsvRow = (string | number | undefined)[];

/** Formats `rows` for a spreadsheet. Text that could run as a formula gets a leading apostrophe. */
export function formatCsvLines(rows: CsvRow[]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value: unknown) => typeof value === 'string' && value !== '',
  });
  return `${text}\r\n`;
}

/** Formats `rows` as the start of a file, or as a whole one. */
export function formatCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + formatCsvLines(rows);
}
