import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would convert to a number or a date, such as 00123, 12E34 or 12-03. */
const NUMERIC_CODE_PATTERN = /^\d[\dE.,:/-]*$/;

/** A formula prefix, except that of the string constant that `formatCodeCell` writes. */
const FORMULA_PATTERN = /^(?!="[\dE.,:/-]+"$)[=+\-@\t\r]/;

/** Spreadsheets strip the leading zeros of a quoted number, but not those of a string constant. */
export function formatCodeCell(code: string): string {
  return NUMERIC_CODE_PATTERN.test(code) ? `="${code}"` : code;
}

export function serializeCsv(rows: string[][]): string {
  const options = { delimiter: ';', newline: '\r\n', escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + Papa.unparse(rows, options);
}
