import { findTaxCodeProblem, OMOCODE_LETTERS, TAX_CODE_LENGTH } from '../../tax-code';
import { computeEditDistance } from '../edit-distance';
import type { Row } from '../layout/row';
import {
  convertToCapitals,
  convertToDigits,
  convertToLetters,
  countDigits,
} from '../ocr-confusions';
import { findUniqueCandidate, listVariants } from '../repair-candidates';

const DIGIT_INDEXES = [6, 7, 9, 10, 12, 13, 14];
const MAX_MISPLACED_CHARACTERS = 2;
const MIN_DIGITS = 4;
const MONTH_INDEX = 8;
const DIGIT = `[0-9${OMOCODE_LETTERS}]`;
const TAX_CODE_SHAPE = new RegExp(`^[A-Z]{6}(?:${DIGIT}{2}[A-Z]){2}${DIGIT}{3}[A-Z]$`);

/** Lists each run of whole words that is as long as a tax code: OCR may insert spaces. */
function listWordRuns({ text }: Row): string[] {
  const words = convertToCapitals(text).match(/\w\S*\w|\w/g) ?? [];
  return words.flatMap((_, startIndex) => {
    let joinedText = '';
    for (
      let index = startIndex;
      index < words.length && joinedText.length < TAX_CODE_LENGTH;
      index++
    ) {
      joinedText += words[index];
    }
    return joinedText.length === TAX_CODE_LENGTH ? [joinedText] : [];
  });
}

function convertByPosition(text: string): string {
  return text.replace(/./g, (character, index) => {
    if (!DIGIT_INDEXES.includes(index)) {
      return convertToLetters(character);
    }
    return OMOCODE_LETTERS.includes(character) ? character : convertToDigits(character);
  });
}

/** An S, L, Q or T in a digit's position is either a misread digit or an omocode letter. */
function substituteDigit(character: string, index: number): string {
  return DIGIT_INDEXES.includes(index) ? convertToDigits(character) : character;
}

/** Stops at the month: up to there, the comparison with the other fields exposes a wrong repair. */
function substituteDigitOrLetter(character: string, index: number): string {
  return character === 'H' && index <= MONTH_INDEX ? 'M' : substituteDigit(character, index);
}

function repairTaxCode(text: string): string | null {
  const code = convertByPosition(text);
  const candidateGroups = [
    [code],
    listVariants(code, substituteDigit),
    listVariants(code, substituteDigitOrLetter),
  ];
  return findUniqueCandidate(candidateGroups, candidate => findTaxCodeProblem(candidate) === null);
}

/** Text without a digit is not converted, or the parents' names could become a valid code. */
function hasTaxCodeShape(text: string): boolean {
  return TAX_CODE_SHAPE.test(countDigits(text) > 0 ? convertByPosition(text) : text);
}

function resemblesTaxCode(text: string): boolean {
  return (
    countDigits(text) >= MIN_DIGITS &&
    computeEditDistance(text, convertByPosition(text)) <= MAX_MISPLACED_CHARACTERS
  );
}

/**
 * Finds the tax code by its shape and check character. A code that no repair makes valid is
 * returned as it was read, so that the checks flag it.
 */
export function findTaxCode(rows: Row[]): string | null {
  const runs = rows.flatMap(listWordRuns).filter(hasTaxCodeShape);
  const validCode = runs.map(repairTaxCode).find(Boolean);
  return validCode ?? runs.filter(resemblesTaxCode).map(convertByPosition).at(0) ?? null;
}

/** Reads a provisional or incomplete code, which only its label identifies. */
export function parseLabelledTaxCode({ text }: Row): string | null {
  return convertToCapitals(text).match(/^(?:\d{11}|[A-Z]{5,7}\d\w{7,10})$/)?.[0] ?? null;
}
