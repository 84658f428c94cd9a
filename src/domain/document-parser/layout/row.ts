/** A run of text on one baseline, in coordinates in which the document is upright. */
export interface Row {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** In text heights: enough to pass the second line of a label, too little to reach another value. */
const MAX_ROW_DISTANCE = 3.5;

/** Lists the `rows` just above or just below `origin` in its column, nearest first. */
export function listAdjacentRows<T extends Row>(
  rows: T[],
  origin: Row,
  direction: 'above' | 'below',
): T[] {
  const sign = direction === 'below' ? 1 : -1;
  const getDistance = (row: Row): number => (sign * (row.centerY - origin.centerY)) / origin.height;
  return rows
    .filter(row => row.left < origin.right && row.right > origin.left)
    .filter(row => getDistance(row) > 0.25 && getDistance(row) <= MAX_ROW_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/** Returns the characters `start` to `end` of `row`, located as if all had the same width. */
export function sliceRow(row: Row, start: number, end: number): Row {
  const characterWidth = (row.right - row.left) / row.text.length;
  return {
    text: row.text.slice(start, end),
    left: row.left + start * characterWidth,
    right: row.left + end * characterWidth,
    centerY: row.centerY,
    height: row.height,
  };
}
