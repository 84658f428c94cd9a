import { buildIsoDate, type IsoDate } from '../../dates';
import {
  convertToCapitals,
  convertToDigits,
  countDigits,
  DIGIT_LOOKALIKES,
  foldLookalikes,
} from '../ocr-confusions';

export interface DateMatch {
  date: IsoDate;
  start: number;
  end: number;
}

const MONTH_KEYS = [
  'GEN FEB MAR APR MAG GIU LUG AGO SET OTT NOV DIC',
  'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC',
].flatMap(names => foldLookalikes(names).split(' '));

const MIN_DIGITS = 3;
const DIGIT = `[${DIGIT_LOOKALIKES}]`;
const SEPARATOR = '[ .,:/-]{0,3}';
const MONTH = `${DIGIT}{2}|[^ ./]{3,5}?(?: ?/? ?\\w{3,4}?)??`;
const YEAR = `(?:[1IL]9|[2Z][0OQD])${DIGIT}{2}`;

// The lookahead lets matches overlap, so that a false start does not hide the date after it.
const DATE_PATTERN = new RegExp(
  `(?<!\\d)(?=((${DIGIT}{2})${SEPARATOR}(${MONTH})${SEPARATOR}(${YEAR}))(?!\\d))`,
  'g',
);

/** Reads `07`, `JUL` or `LUG/JUL`. Returns 0 when `text` is not a month. */
function parseMonth(text: string): number {
  const key = foldLookalikes(text);
  if (key.length === 2) {
    return Number(key);
  }
  const index = Math.max(MONTH_KEYS.indexOf(key.slice(0, 3)), MONTH_KEYS.indexOf(key.slice(-3)));
  return (index % 12) + 1;
}

/** Finds the dates in `text` that are printed as day, month and four-digit year. */
export function findDates(text: string): DateMatch[] {
  if (countDigits(text) < MIN_DIGITS) {
    return [];
  }
  const matches: DateMatch[] = [];
  for (const match of convertToCapitals(text).matchAll(DATE_PATTERN)) {
    const [, dateText, day, month, year] = match;
    const isOverlapping = match.index < (matches.at(-1)?.end ?? 0);
    if (isOverlapping || countDigits(dateText) < MIN_DIGITS) {
      continue;
    }
    const date = buildIsoDate(
      Number(convertToDigits(year)),
      parseMonth(month),
      Number(convertToDigits(day)),
    );
    if (date) {
      matches.push({ date, start: match.index, end: match.index + dateText.length });
    }
  }
  return matches;
}
