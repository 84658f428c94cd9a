import { parseCountryCode } from '../../countries';
import { NO_EXPIRY_DATE, type IsoDate } from '../../dates';
import type { Sex } from '../../document';
import { sliceRow, type Row } from '../layout/row';
import { convertToCapitals, convertToLetters, countDigits } from '../ocr-confusions';
import { findDates, type DateMatch } from './find-dates';

const MIN_NUMBER_DIGITS = 2;

function readLetters(text: string): string {
  return convertToLetters(convertToCapitals(text))
    .replace(/[’‘`´]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Removes the text of another column, which OCR sometimes joins to the start of a row. */
function clipToColumn(row: Row, column: Row): string {
  const startsInOtherColumn = row.left < column.left - 2 * column.height;
  return startsInOtherColumn ? row.text.replace(/^\S+ (?:[MF] )?/, '') : row.text;
}

function isMostlyDigits(text: string): boolean {
  return countDigits(text) > text.length / 2;
}

export function parseName(row: Row, column: Row): string | null {
  const text = clipToColumn(row, column).replace(/^(?:[\s)]*:|\[\w\]|\d\.)/, '');
  const name = readLetters(text.replace(/,/g, ' ')).replace(/ ?- ?/g, '-').trim();
  return !isMostlyDigits(text) && /^\p{L}[\p{L} '.-]*$/u.test(name) ? name : null;
}

/** Reads a town and, in brackets, its province or country. A date on the same row is ignored. */
export function parsePlace(row: Row, column: Row): string | null {
  const rowText = clipToColumn(row, column);
  const [date] = findDates(rowText);
  const text = date ? rowText.slice(0, date.start) + rowText.slice(date.end) : rowText;
  const match = readLetters(text).match(
    /^[ :,]*(\p{L}[\p{L} '.,/-]*?[\p{L}'])[ .,]*(?:\( ?([A-Z]{2,3})\b ?(?:\).*)?|([A-Z]{2})\).*)?$/u,
  );
  if (!match || isMostlyDigits(text.slice(0, match[1].length))) {
    return null;
  }
  const region = match[2] ?? match[3];
  return region ? `${match[1]} (${region})` : match[1];
}

/** Of several dates on one row, reads the one nearest to the start of `column`. */
export function parseDate(row: Row, column: Row): IsoDate | null {
  const getOffset = ({ start, end }: DateMatch): number =>
    Math.abs(sliceRow(row, start, end).left - column.left);
  const matches = findDates(row.text).sort((first, second) => getOffset(first) - getOffset(second));
  return matches.at(0)?.date ?? null;
}

export function parseExpiryDate(row: Row, column: Row): IsoDate | null {
  const hasNoExpiry = /ILLIMITATA|PERMANENT|UNLIMITED/.test(readLetters(row.text));
  return hasNoExpiry ? NO_EXPIRY_DATE : parseDate(row, column);
}

export function parseSex({ text }: Row): Sex | null {
  const words = text.split(/[\s/:]+/);
  return (['M', 'F', 'X'] as const).find(sex => words.includes(sex)) ?? null;
}

export function parseNationality({ text }: Row): string | null {
  const lastWord = text.split(/[\s/:]+/).at(-1) ?? '';
  if (isMostlyDigits(lastWord) || lastWord.length < 3) {
    return null;
  }
  const letters = readLetters(lastWord);
  return letters === 'ITALIANA' ? 'ITA' : parseCountryCode(letters);
}

export function parseDocumentNumber({ text }: Row): string | null {
  const lastWord = convertToCapitals(text.slice(text.lastIndexOf(' ') + 1));
  const number = lastWord.replace(/-/g, '');
  // Some issuers use consonants only, so a number need not contain a digit.
  const isCode =
    /^[A-Z0-9]{7,12}$/.test(number) &&
    (countDigits(number) >= MIN_NUMBER_DIGITS || !/[AEIOU]/.test(number));
  return isCode && findDates(text).length === 0 ? number : null;
}
