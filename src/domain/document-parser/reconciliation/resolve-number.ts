import { computeEditDistance } from '../edit-distance';
import { DOCUMENT_NUMBER_LENGTH, type MrzSegments } from '../mrz/mrz-segments';
import { verifyMrz } from '../mrz/verify-mrz';
import { foldLookalikes } from '../ocr-confusions';
import { resolveSources, type Resolution } from './resolution';

export interface PrintedNumber {
  value: string | null;
  /** False when neither a label nor the Italian format marks `value` as the document number. */
  isIdentified: boolean;
}

/** An unidentified code further than this from the MRZ number is some other code. */
const MAX_MISREAD_DISTANCE = 2;

function satisfiesCheckDigit(mrz: MrzSegments, number: string): boolean {
  const documentNumber = number.slice(0, DOCUMENT_NUMBER_LENGTH);
  return !verifyMrz({ ...mrz, documentNumber }).invalidFields.includes('documentNumber');
}

/** A check digit cannot tell `<` from K, 6 from G, 1 from L or 8 from S; the print can. */
export function resolveNumber(mrz: MrzSegments, printed: PrintedNumber): Resolution<string> {
  const { documentNumber: mrzNumber, invalidFields } = verifyMrz(mrz);
  const distance = computeEditDistance(
    foldLookalikes(mrzNumber),
    foldLookalikes(printed.value ?? ''),
  );
  if (!printed.value || (!printed.isIdentified && distance > MAX_MISREAD_DISTANCE)) {
    const mayEndInFiller = /\dK+$/.test(mrzNumber) && mrz.misreadFillers !== '';
    return { value: mrzNumber || null, isUncertain: mayEndInFiller };
  }
  if (invalidFields.includes('documentNumber')) {
    return resolveSources(printed.value, distance === 0 ? null : mrzNumber);
  }
  if (mrzNumber === printed.value || mrzNumber.replace(/K+$/, '') === printed.value) {
    return { value: printed.value, isUncertain: false };
  }
  return { value: mrzNumber, isUncertain: distance > 0 || satisfiesCheckDigit(mrz, printed.value) };
}
