import type { DocumentFields } from '../document';
import { buildRows } from './layout/build-rows';
import { containsMrzText, findMrz } from './mrz/find-mrz';
import type { MrzSegments } from './mrz/mrz-segments';
import type { OcrLine } from './ocr-line';
import { findLabels } from './print/find-labels';
import type { LabelKind } from './print/label-phrases';
import { findUnlabelledNumber, readPrintedFields } from './print/read-printed-fields';

/** What one photo states. It is persisted as JSON, so it holds no other text of the photo. */
export interface SideReading {
  printedFields: DocumentFields;
  /** A code that may be the document number. */
  unlabelledNumber: string | null;
  labelKinds: LabelKind[];
  mrz: MrzSegments | null;
  /** True when the photo shows an MRZ, even one that could not be read. */
  hasMrzText: boolean;
}

export function parseSide(lines: OcrLine[]): SideReading {
  const rows = buildRows(lines);
  const printedRows = rows
    .filter(row => !row.text.includes('<'))
    .map(row => ({ ...row, labels: findLabels(row.text) }));
  const mrz = findMrz(rows);
  return {
    printedFields: readPrintedFields(printedRows),
    unlabelledNumber: findUnlabelledNumber(printedRows),
    labelKinds: [...new Set(printedRows.flatMap(row => row.labels.map(label => label.kind)))],
    mrz,
    hasMrzText: mrz !== null || containsMrzText(rows),
  };
}
