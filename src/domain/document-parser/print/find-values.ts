import { listAdjacentRows, sliceRow, type Row } from '../layout/row';
import type { Label } from './find-labels';
import type { LabelKind } from './label-phrases';

export interface LabelledRow extends Row {
  labels: Label[];
}

/** Returns null when `row` holds no value of the field. `column` is the extent of the label. */
type ValueParser<T> = (row: Row, column: Row) => T | null;

export function hasLabel({ labels }: LabelledRow, kind: LabelKind): boolean {
  return labels.some(label => label.kind === kind);
}

function getLength({ start, end }: Label): number {
  return end - start;
}

/** A label's column takes in the unrecognised text before it: the label in the issuer's language. */
function getColumn(row: LabelledRow, labelIndex: number): Row {
  const start = labelIndex === 0 ? 0 : row.labels[labelIndex - 1].end;
  const isLast = labelIndex === row.labels.length - 1;
  return sliceRow(row, start, isLast ? row.text.length : row.labels[labelIndex].end);
}

/** Lists the text after `Label:`, then the rows below the label, down to the next field's label. */
function listValueRows(rows: LabelledRow[], row: LabelledRow, labelIndex: number): Row[] {
  const { kind, end } = row.labels[labelIndex];
  const remainder = sliceRow(row, end, row.labels[labelIndex + 1]?.start ?? row.text.length);
  const valueRows = /^[\s)]*:\s*\S/.test(remainder.text) ? [remainder] : [];
  for (const rowBelow of listAdjacentRows(rows, getColumn(row, labelIndex), 'below')) {
    if (rowBelow.labels.length === 0) {
      valueRows.push(rowBelow);
    } else if (rowBelow.labels.every(label => label.kind !== kind)) {
      break;
    }
  }
  return valueRows;
}

/**
 * Returns the first value that `parseValue` reads at a label of the given `kind`. Longer labels go
 * first: a document's are bilingual, unlike those of a paper form that lies under it.
 */
export function findValue<T>(
  rows: LabelledRow[],
  kind: LabelKind,
  parseValue: ValueParser<T>,
): T | null {
  const occurrences = rows
    .filter(row => hasLabel(row, kind))
    .map(row => {
      const labelIndex = row.labels.findIndex(label => label.kind === kind);
      return { row, labelIndex, label: row.labels[labelIndex] };
    })
    .sort((first, second) => getLength(second.label) - getLength(first.label));
  for (const { row, labelIndex } of occurrences) {
    for (const valueRow of listValueRows(rows, row, labelIndex)) {
      const value = parseValue(valueRow, getColumn(row, labelIndex));
      if (value !== null) {
        return value;
      }
    }
  }
  return null;
}
