import type { DocumentType } from '../document';
import { convertToDigits, convertToLetters } from './ocr-confusions';

const ITALIAN_NUMBER_FORMATS: Record<DocumentType, { digitsEnd: number; pattern: RegExp }> = {
  id_card: { digitsEnd: 7, pattern: /^[A-Z]{2}\d{5}[A-Z]{2}$/ },
  passport: { digitsEnd: 9, pattern: /^[A-Z]{2}\d{7}$/ },
};

/** Reads `text` as the number of an Italian document. Returns null when it cannot be one. */
export function parseItalianNumber(text: string, documentType: DocumentType): string | null {
  const { digitsEnd, pattern } = ITALIAN_NUMBER_FORMATS[documentType];
  const number =
    convertToLetters(text.slice(0, 2)) +
    convertToDigits(text.slice(2, digitsEnd)) +
    convertToLetters(text.slice(digitsEnd));
  return pattern.test(number) ? number : null;
}
