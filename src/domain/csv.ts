import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Text that a spreadsheet may read as a number, date or boolean: 00123, 12E34, DEC-12, Vero. */
const CONVERTIBLE_PATTERNS = [/^\d/, /^[a-z]+[-./]\d/i, /^(vero|falso|true|false)$/i];

/** Returns a cell that a spreadsheet neither evaluates nor converts to another type. */
export function formatTextCell(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  // Spreadsheets convert a quoted field too, but not a string constant.
  const isConvertible = CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text));
  return isConvertible ? `="${text.replace(/"/g, '""')}"` : text;
}

/** Pass each cell that holds scanned or typed text through `formatTextCell` first. */
export function serializeCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter: ';', newline: '\r\n' });
}
