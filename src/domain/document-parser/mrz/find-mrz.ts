import { listAdjacentRows, type Row } from '../layout/row';
import {
  convertToCapitals,
  convertToDigits,
  convertToLetters,
  countDigits,
  DIGIT_LOOKALIKES,
  FILLER_LOOKALIKES,
} from '../ocr-confusions';
import { decodeState } from './decode-mrz';
import type { MrzSegments } from './mrz-segments';

type RawSegments = Omit<MrzSegments, 'misreadFillers'>;

const TD2_ROW_LENGTH = 36;
const MIN_DATE_ROW_DIGITS = 5;

const DIGIT = `[${DIGIT_LOOKALIKES}<]`;
const FILLER = `[<${FILLER_LOOKALIKES}]`;
const DATE = `${DIGIT}{6}[${DIGIT_LOOKALIKES}]`;
const SEX = '[^0-9OI]';
const DATES = DATE + SEX + DATE;
const STATE = `(?!\\d{3})[A-Z0-9]{3}|D${FILLER}{1,2}`;
const NUMBER = `.{9}|[A-Z0-9]{5,8}<?`;

const TD1_NUMBER_ROW = new RegExp(`^[ACI1L<].(${STATE})(${NUMBER})(${DIGIT}|${FILLER})(.*)$`);
const TD1_DATE_ROW = new RegExp(`^(${DATES})(${STATE}|[A-Z]{2}<)(.*)$`);
const TWO_ROW_NAME_ROW = new RegExp(`^([PACI1L]).(${STATE})(.*)$`);
const TWO_ROW_DATE_ROW = new RegExp(`^(${NUMBER})(${DIGIT})(${STATE})(${DATES})(.*)$`);

/** A TD1 date row whose expiry date is fillers, of which OCR may have misread or dropped some. */
const EMPTY_EXPIRY_DATE = new RegExp(
  `^(${DATE}${SEX})${FILLER}{2,7}[0O<](?=(?:${STATE})${FILLER})`,
);

const FILLER_SYMBOLS = /[«‹≤([{>»]/g;
const PADDING = new RegExp(`(?:<<${FILLER}?<|KKK|\\d<)${FILLER}*(?=.{0,2}$)`);

function normalizeRow(text: string): string {
  return convertToCapitals(text)
    .replace(FILLER_SYMBOLS, '<')
    .normalize('NFD')
    .replace(/[^A-Z0-9<]/g, '');
}

/** Requiring a filler keeps an address above the zone from being taken for one of its rows. */
function findAdjacentText(rows: Row[], dateRow: Row, direction: 'above' | 'below'): string {
  const isMrzRow = ({ text }: Row): boolean => /[A-Z0-9]{2}/.test(text) && /[<«]|\w{28}/.test(text);
  return listAdjacentRows(rows, dateRow, direction).find(isMrzRow)?.text ?? '';
}

function listMisreadFillers(text: string): string[] {
  const padding = normalizeRow(text).match(PADDING)?.[0] ?? '';
  return [...(text.match(FILLER_SYMBOLS) ?? []), ...(padding.match(/[A-Z]/g) ?? [])];
}

function convertToCheckDigits(text: string): string {
  return convertToDigits(text).replace(new RegExp(FILLER, 'g'), '<');
}

function splitDates(
  text: string,
): Pick<MrzSegments, `${'birth' | 'expiry'}Date${'' | 'CheckDigit'}` | 'sex'> {
  const digits = convertToDigits(text);
  return {
    birthDate: digits.slice(0, 6),
    birthDateCheckDigit: digits[6],
    sex: text[7],
    expiryDate: digits.slice(8, 14),
    expiryDateCheckDigit: digits[14],
  };
}

/** Restores the two characters before the issuing state when a filler was dropped or doubled. */
function alignIssuingState(firstRow: string): string {
  const codeLength = [2, 1, 3, 4].find(
    length =>
      /^[<K]*$/.test(firstRow.slice(2, length)) && decodeState(firstRow.slice(length, length + 3)),
  );
  return codeLength ? `${firstRow[0]}<${firstRow.slice(codeLength)}` : firstRow;
}

function splitThreeRows([numberRow, dateRow, nameRow]: string[]): RawSegments | null {
  const numberMatch = alignIssuingState(numberRow).match(TD1_NUMBER_ROW);
  const dateMatch = dateRow.replace(EMPTY_EXPIRY_DATE, '$1<<<<<<0').match(TD1_DATE_ROW);
  if (!numberMatch || !dateMatch) {
    return null;
  }
  const [, issuingState, documentNumber, checkDigit, optionalData] = numberMatch;
  const [, dates, nationality, tail] = dateMatch;
  return {
    format: 'TD1',
    issuingState,
    names: convertToLetters(nameRow),
    documentNumber,
    documentNumberCheckDigit: convertToCheckDigits(checkDigit),
    nationality,
    ...splitDates(dates),
    optionalData: [optionalData, tail.slice(0, -1)],
    finalCheckDigits: convertToCheckDigits(tail.slice(-1)),
  };
}

function splitTwoRows([nameRow, dateRow]: string[]): RawSegments | null {
  const dateMatch = dateRow.match(TWO_ROW_DATE_ROW);
  if (!dateMatch) {
    return null;
  }
  const [, documentNumber, checkDigit, nationality, dates, tail] = dateMatch;
  const [, documentCode, issuingState = '', names = ''] =
    alignIssuingState(nameRow).match(TWO_ROW_NAME_ROW) ?? [];
  const isPassport = documentCode ? documentCode === 'P' : dateRow.length !== TD2_ROW_LENGTH;
  const checkDigitCount = isPassport ? 2 : 1;
  return {
    format: isPassport ? 'TD3' : 'TD2',
    issuingState,
    names: convertToLetters(names),
    documentNumber,
    documentNumberCheckDigit: convertToCheckDigits(checkDigit),
    nationality,
    ...splitDates(dates),
    optionalData: [tail.slice(0, -checkDigitCount)],
    finalCheckDigits: convertToCheckDigits(tail.slice(-checkDigitCount)),
  };
}

/**
 * Finds the machine-readable zone by the row that holds its two dates. Fields are located from the
 * start of a row and the final check digits from its end, so dropped fillers do not shift them.
 */
export function findMrz(rows: Row[]): MrzSegments | null {
  // Bottom-up, because the first row of a TD1 zone can resemble the date row of a passport.
  for (const row of rows.filter(({ text }) => countDigits(text) >= MIN_DATE_ROW_DIGITS).reverse()) {
    const texts = [
      findAdjacentText(rows, row, 'above'),
      row.text,
      findAdjacentText(rows, row, 'below'),
    ];
    const mrzRows = texts.map(normalizeRow);
    const segments = splitThreeRows(mrzRows) ?? splitTwoRows(mrzRows);
    if (segments && countDigits(segments.birthDate + segments.expiryDate) >= MIN_DATE_ROW_DIGITS) {
      return { ...segments, misreadFillers: texts.flatMap(listMisreadFillers).join('') };
    }
  }
  return null;
}

/** Returns true when `rows` hold part of a zone, whether or not `findMrz` can read it. */
export function containsMrzText(rows: Row[]): boolean {
  return rows.some(({ text }) => /[<«]{3}/.test(text));
}
