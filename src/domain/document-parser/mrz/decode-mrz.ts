import { parseCountryCode } from '../../countries';
import { buildIsoDate, NO_EXPIRY_DATE, type IsoDate } from '../../dates';
import type { DocumentType, Sex } from '../../document';
import { parseItalianNumber } from '../document-number';
import { convertToLetters, FILLER_LOOKALIKES } from '../ocr-confusions';
import type { MrzSegments } from './mrz-segments';

const NO_EXPIRY_VALUES = ['<<<<<<', '999999', '990101'];
const MAX_VALIDITY_YEARS = 60;
const GERMANY_PATTERN = new RegExp(`^D[<${FILLER_LOOKALIKES}]*$`);
const SEX_BY_CHARACTER: Record<string, Sex | undefined> = {
  M: 'M',
  H: 'M',
  F: 'F',
  X: 'X',
  '<': 'X',
  K: 'X',
};

/** Chooses the century of `YYMMDD` that gives the latest date up to `latestDate`. */
function decodeDate(text: string, latestDate: IsoDate): IsoDate | null {
  if (!/^\d{6}$/.test(text)) {
    return null;
  }
  const [year, month, day] = [0, 2, 4].map(index => Number(text.slice(index, index + 2)));
  const date = buildIsoDate(2000 + year, month, day);
  return date && date <= latestDate ? date : buildIsoDate(1900 + year, month, day);
}

export function decodeBirthDate(text: string, today: IsoDate): IsoDate | null {
  return decodeDate(text, today);
}

export function decodeExpiryDate(text: string, today: IsoDate): IsoDate | null {
  const latestYear = Number(today.slice(0, 4)) + MAX_VALIDITY_YEARS;
  return NO_EXPIRY_VALUES.includes(text) ? NO_EXPIRY_DATE : decodeDate(text, `${latestYear}-12-31`);
}

export function decodeSex(character: string): Sex | null {
  return SEX_BY_CHARACTER[character] ?? null;
}

export function decodeState(text: string): string | null {
  const letters = convertToLetters(text).replace(GERMANY_PATTERN, 'D');
  return parseCountryCode(letters) ?? parseCountryCode(letters.replace('L', 'I'));
}

export function getDocumentType({ format }: MrzSegments): DocumentType {
  return format === 'TD3' ? 'passport' : 'id_card';
}

/** Returns null unless the zone is Italian and its number fits the national format. */
export function getItalianNumber(segments: MrzSegments): string | null {
  return decodeState(segments.issuingState) === 'ITA'
    ? parseItalianNumber(segments.documentNumber, getDocumentType(segments))
    : null;
}
