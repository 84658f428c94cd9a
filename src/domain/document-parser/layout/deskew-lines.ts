import type { OcrLine } from '../ocr-line';
import type { Row } from './row';

const MAX_TILT_DEGREES = 15;

/** In text heights. Left edges nearer than this count as one column. */
const ALIGNMENT_TOLERANCE = 0.3;

/** Keeps an accidental alignment from outscoring a nearly upright document. */
const PENALTY_PER_TILT_DEGREE = 0.05;
const UPSIDE_DOWN_PENALTY = 2.5;

const MIN_HEIGHT_PER_CHARACTER_WIDTH = 1.3;

function rotateLines(lines: OcrLine[], degrees: number): Row[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const [absoluteCos, absoluteSin] = [Math.abs(cos), Math.abs(sin)];
  const determinant = cos * cos - sin * sin;
  return lines.map(({ text, box }) => {
    const x = box.x + box.width / 2;
    const y = box.y + box.height / 2;
    // The size of the rotated rectangle whose bounding box is `box`.
    const width = (box.width * absoluteCos - box.height * absoluteSin) / determinant;
    const height = (box.height * absoluteCos - box.width * absoluteSin) / determinant;
    // On a long line, a small error in `degrees` makes `height` far too small.
    const minHeight = Math.min(
      (MIN_HEIGHT_PER_CHARACTER_WIDTH * width) / text.length,
      box.width,
      box.height,
    );
    return {
      text,
      left: x * cos + y * sin - width / 2,
      right: x * cos + y * sin + width / 2,
      centerY: y * cos - x * sin,
      height: Math.max(height, minHeight),
    };
  });
}

function scoreLeftAlignment(rows: Row[]): number {
  const sortedRows = [...rows].sort((first, second) => first.left - second.left);
  return sortedRows.slice(1).reduce((score, row, index) => {
    const previousRow = sortedRows[index];
    const tolerance = ALIGNMENT_TOLERANCE * Math.min(row.height, previousRow.height);
    const offset = row.left - previousRow.left;
    return offset < tolerance ? score + 1 - offset / tolerance : score;
  }, 0);
}

function isSideways(lines: OcrLine[]): boolean {
  return lines.reduce((total, { box }) => total + box.height - box.width, 0) > 0;
}

/**
 * Undoes the document's rotation in the photo. Boxes are axis-aligned, so the angle is taken from
 * the layout: documents set their text in left-aligned columns.
 */
export function deskewLines(lines: OcrLine[]): Row[] {
  let bestCandidate = { rows: [] as Row[], score: -Infinity };
  for (const orientation of isSideways(lines) ? [90, 270] : [0, 180]) {
    const penalty = orientation === 180 ? UPSIDE_DOWN_PENALTY : 0;
    for (let tilt = -MAX_TILT_DEGREES; tilt <= MAX_TILT_DEGREES; tilt++) {
      const rows = rotateLines(lines, orientation + tilt);
      const score = scoreLeftAlignment(rows) - penalty - PENALTY_PER_TILT_DEGREE * Math.abs(tilt);
      if (score > bestCandidate.score) {
        bestCandidate = { rows, score };
      }
    }
  }
  return bestCandidate.rows;
}
