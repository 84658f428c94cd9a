import { computeEditDistance } from '../edit-distance';
import { getItalianNumber } from '../mrz/decode-mrz';
import { fitNumber, type MrzSegments } from '../mrz/mrz-segments';
import { verifyMrz } from '../mrz/verify-mrz';
import { convertToDigits, countDigits, foldLookalikes } from '../ocr-confusions';
import { listVariants } from '../repair-candidates';
import type { Resolution } from './resolution';

export interface PrintedNumber {
  value: string | null;
  /** False when neither a label nor the Italian format marks `value` as the document number. */
  isIdentified: boolean;
}

/** An unidentified code further than this from the MRZ number is some other code. */
const MAX_MISREAD_DISTANCE = 2;

/** Confusions that leave a check digit unchanged. */
const UNVERIFIABLE_PAIRS = ['G6', '6G', 'L1', '1L'];

/** OCR often misreads these in the MRZ and in the print alike. */
const FREQUENTLY_MISREAD_CHARACTERS = 'O0I1<';

/** K has the checksum value of a filler. */
const POSSIBLE_FILLERS = /(?<=\d)K+$/;

function differsUnverifiably(number: string, otherReading: string): boolean {
  return [...number].some((character, index) =>
    UNVERIFIABLE_PAIRS.includes(character + otherReading[index]),
  );
}

/** Numbers hold more digits than letters, so a printed 6 or 1 is likelier than a G or an L. */
function adoptPrintedDigits(number: string, printedNumber: string | null): string {
  return number.replace(/[GL]/g, (letter, index) =>
    printedNumber?.[index] === convertToDigits(letter) ? printedNumber[index] : letter,
  );
}

/** A character that only the repair supplies may compensate for a fault in another position. */
function hasUnconfirmedRepair(
  scannedNumber: string,
  repairedNumber: string,
  printedNumber: string | null,
): boolean {
  return [...repairedNumber].some(
    (character, index) =>
      !FREQUENTLY_MISREAD_CHARACTERS.includes(character) &&
      character !== scannedNumber[index] &&
      character !== printedNumber?.[index],
  );
}

function hasValidAlternative(mrz: MrzSegments, alternatives: string[]): boolean {
  return alternatives
    .map(fitNumber)
    .some(
      documentNumber =>
        documentNumber !== fitNumber(mrz.documentNumber) &&
        !verifyMrz({ ...mrz, documentNumber }).invalidFields.includes('documentNumber'),
    );
}

/** Without a national format, a valid check digit does not prove which characters are letters. */
function isAmbiguous(
  number: string,
  printedNumber: string | null,
  scannedMrz: MrzSegments,
  mrz: MrzSegments,
): boolean {
  if (hasUnconfirmedRepair(scannedMrz.documentNumber, mrz.documentNumber, printedNumber)) {
    return true;
  }
  const digitVariants = listVariants(number, convertToDigits);
  if (printedNumber === null) {
    const hasMisreadFillers = mrz.misreadFillers !== '';
    return (
      POSSIBLE_FILLERS.test(number) ||
      (hasMisreadFillers && hasValidAlternative(mrz, digitVariants))
    );
  }
  const printsMoreDigits = countDigits(printedNumber) > countDigits(number);
  return (
    differsUnverifiably(number, scannedMrz.documentNumber) ||
    differsUnverifiably(number, printedNumber) ||
    hasValidAlternative(mrz, printsMoreDigits ? [printedNumber, ...digitVariants] : [printedNumber])
  );
}

/** `scannedMrz` is `mrz` before its repair. */
export function resolveNumber(
  scannedMrz: MrzSegments,
  mrz: MrzSegments,
  printed: PrintedNumber,
): Resolution<string> {
  const { documentNumber: number, invalidFields } = verifyMrz(mrz);
  const distance = computeEditDistance(foldLookalikes(number), foldLookalikes(printed.value ?? ''));
  const printedNumber =
    printed.isIdentified || distance <= MAX_MISREAD_DISTANCE ? printed.value : null;
  const isContradicted = printedNumber !== null && distance > 0;
  if (invalidFields.includes('documentNumber')) {
    return { value: printedNumber ?? (number || null), isUncertain: isContradicted };
  }
  if (getItalianNumber(mrz) === number) {
    return { value: number, isUncertain: isContradicted };
  }
  if (POSSIBLE_FILLERS.test(number) && number.replace(POSSIBLE_FILLERS, '') === printedNumber) {
    return { value: printedNumber, isUncertain: false };
  }
  return {
    value: adoptPrintedDigits(number, printedNumber) || null,
    isUncertain: isContradicted || isAmbiguous(number, printedNumber, scannedMrz, mrz),
  };
}
