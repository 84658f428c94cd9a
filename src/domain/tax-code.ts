import { buildIsoDate, type IsoDate } from './dates';
import type { DocumentFields, FieldName, Sex } from './document';
import { foldName, normalizeCode } from './text';

export type TaxCodeProblem = 'provisional' | 'length' | 'format' | 'check_character';

export const TAX_CODE_LENGTH = 16;

/** The letters that replace the digits 0 to 9 when two people would share a code (omocodia). */
export const OMOCODE_LETTERS = 'LMNPQRSTUV';

const MONTH_LETTERS = 'ABCDEHLMPRST';
const FEMALE_DAY_OFFSET = 40;
const DIGIT = `[0-9${OMOCODE_LETTERS}]`;
const TAX_CODE_PATTERN = new RegExp(
  `^[A-Z]{6}${DIGIT}{2}[${MONTH_LETTERS}]${DIGIT}{2}[A-Z]${DIGIT}{3}[A-Z]$`,
);

/** The checksum values of A to Z, and of 0 to 9, at the 1st, 3rd, … 15th position. */
const ODD_POSITION_VALUES = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];

interface EncodedBirth {
  twoDigitYear: number;
  month: number;
  day: number;
  sex: Sex;
}

function decodeNumber(text: string): number {
  return Number(text.replace(/[A-Z]/g, letter => String(OMOCODE_LETTERS.indexOf(letter))));
}

function decodeBirth(code: string): EncodedBirth {
  const encodedDay = decodeNumber(code.slice(9, 11));
  const isFemale = encodedDay > FEMALE_DAY_OFFSET;
  return {
    twoDigitYear: decodeNumber(code.slice(6, 8)),
    month: MONTH_LETTERS.indexOf(code[8]) + 1,
    day: isFemale ? encodedDay - FEMALE_DAY_OFFSET : encodedDay,
    sex: isFemale ? 'F' : 'M',
  };
}

/** `centuryStart` is a year such as 1900: the code holds two digits of the year. */
function decodeBirthDate(code: string, centuryStart: number): IsoDate | null {
  const { twoDigitYear, month, day } = decodeBirth(code);
  return buildIsoDate(centuryStart + twoDigitYear, month, day);
}

function splitLetters(name: string): { consonants: string; vowels: string } {
  const letters = foldName(name.normalize('NFC').replace(/[äöü]/gi, '$&e')).toUpperCase();
  return {
    consonants: letters.replace(/[^A-Z]|[AEIOU]/g, ''),
    vowels: letters.replace(/[^AEIOU]/g, ''),
  };
}

export function encodeSurname(surname: string): string {
  const { consonants, vowels } = splitLetters(surname);
  return `${consonants}${vowels}XXX`.slice(0, 3);
}

export function encodeGivenNames(givenNames: string): string {
  const { consonants } = splitLetters(givenNames);
  return consonants.length > 3 ? consonants[0] + consonants.slice(2, 4) : encodeSurname(givenNames);
}

/** Returns the 16th character that the first 15 of the upper-case `code` require. */
export function computeCheckCharacter(code: string): string {
  const sum = [...code.slice(0, TAX_CODE_LENGTH - 1)].reduce((total, character, index) => {
    const ordinal = /\d/.test(character) ? Number(character) : character.charCodeAt(0) - 65;
    return total + (index % 2 === 0 ? ODD_POSITION_VALUES[ordinal] : ordinal);
  }, 0);
  return String.fromCharCode(65 + (sum % 26));
}

/** Returns null when `taxCode` is valid. Case and whitespace are ignored. */
export function findTaxCodeProblem(taxCode: string): TaxCodeProblem | null {
  const code = normalizeCode(taxCode);
  if (/^\d{11}$/.test(code)) {
    return 'provisional';
  }
  if (code.length !== TAX_CODE_LENGTH) {
    return 'length';
  }
  if (!TAX_CODE_PATTERN.test(code) || !decodeBirthDate(code, 2000)) {
    return 'format';
  }
  return code.endsWith(computeCheckCharacter(code)) ? null : 'check_character';
}

/** Returns the latest date up to `today` that `taxCode` encodes, or null when it is invalid. */
export function decodeTaxCodeBirthDate(taxCode: string, today: IsoDate): IsoDate | null {
  if (findTaxCodeProblem(taxCode)) {
    return null;
  }
  const code = normalizeCode(taxCode);
  const birthDate = decodeBirthDate(code, 2000);
  return birthDate && birthDate <= today ? birthDate : decodeBirthDate(code, 1900);
}

/** Lists the `fields` that the valid `taxCode` contradicts. Absent values and sex X never do. */
export function listTaxCodeMismatches(
  taxCode: string,
  { surname, givenNames, birthDate, sex }: Partial<DocumentFields>,
): FieldName[] {
  const code = normalizeCode(taxCode);
  const mismatches: FieldName[] = [];
  if (typeof surname === 'string' && encodeSurname(surname) !== code.slice(0, 3)) {
    mismatches.push('surname');
  }
  if (typeof givenNames === 'string' && encodeGivenNames(givenNames) !== code.slice(3, 6)) {
    mismatches.push('givenNames');
  }
  if (birthDate && birthDate !== decodeBirthDate(code, Number(birthDate.slice(0, 2)) * 100)) {
    mismatches.push('birthDate');
  }
  if (sex && sex !== 'X' && sex !== decodeBirth(code).sex) {
    mismatches.push('sex');
  }
  return mismatches;
}
