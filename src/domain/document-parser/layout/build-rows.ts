import type { OcrLine } from '../ocr-line';
import { deskewLines } from './deskew-lines';
import type { Row } from './row';

/** No line of an identity document is longer. */
const MAX_LINE_LENGTH = 200;

/** In text heights. Perspective leaves some slope after the rotation is undone. */
const MAX_BASELINE_OFFSET = 0.75;

const MRZ_FRAGMENT_PATTERN = /[<«]|\d{7}[MF]/;
const MRZ_ROW_END_PATTERN = /^[<«K ]*[\dO ]{0,3}$/;

/** Returns the widest gap inside one row, in text heights. Dropped MRZ fillers leave wide gaps. */
function getMaxGap(leftText: string, rightText: string): number {
  if (MRZ_FRAGMENT_PATTERN.test(leftText) && MRZ_ROW_END_PATTERN.test(rightText)) {
    return 15;
  }
  return MRZ_FRAGMENT_PATTERN.test(leftText + rightText) ? 2.5 : 1;
}

function getOffset(row: Row, fragment: Row): number {
  return Math.abs(fragment.centerY - row.centerY);
}

function isContinuation(row: Row, fragment: Row): boolean {
  const height = Math.min(row.height, fragment.height);
  const gap = (fragment.left - row.right) / height;
  return (
    getOffset(row, fragment) < MAX_BASELINE_OFFSET * height &&
    gap > -1 &&
    gap < getMaxGap(row.text, fragment.text)
  );
}

/** Rebuilds the document's rows, top to bottom, from `lines` in any order, rotated or split. */
export function buildRows(lines: OcrLine[]): Row[] {
  const usableLines = lines
    .map(({ text, box }) => ({ text: text.normalize('NFKC').trim(), box }))
    .filter(({ text, box }) => text && text.length <= MAX_LINE_LENGTH && box.height > 0);
  const rows: Row[] = [];
  for (const fragment of deskewLines(usableLines).sort(
    (first, second) => first.left - second.left,
  )) {
    const [row] = rows
      .filter(candidate => isContinuation(candidate, fragment))
      .sort((first, second) => getOffset(first, fragment) - getOffset(second, fragment));
    if (row) {
      row.text += ` ${fragment.text}`;
      row.right = fragment.right;
      row.centerY = (row.centerY + fragment.centerY) / 2;
    } else {
      rows.push(fragment);
    }
  }
  return rows.sort((first, second) => first.centerY - second.centerY);
}
