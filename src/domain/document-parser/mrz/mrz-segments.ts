export type MrzFormat = 'TD1' | 'TD2' | 'TD3';

/** The rows of a machine-readable zone, cut at the field boundaries of ICAO 9303. */
export interface MrzSegments {
  format: MrzFormat;
  issuingState: string;
  /** Empty when the row that holds the names was not read. */
  names: string;
  /** The first 9 characters. A longer number continues in the first `optionalData` segment. */
  documentNumber: string;
  documentNumberCheckDigit: string;
  nationality: string;
  birthDate: string;
  birthDateCheckDigit: string;
  sex: string;
  expiryDate: string;
  expiryDateCheckDigit: string;
  /** Two segments in TD1, otherwise one. Fillers may be missing or misread. */
  optionalData: string[];
  /** The composite check digit, preceded in TD3 by that of the optional data. */
  finalCheckDigits: string;
  /** The characters that OCR returned for fillers in this zone. Empty after a clean reading. */
  misreadFillers: string;
}

export const NAME_FIELD_LENGTHS: Record<MrzFormat, number> = { TD1: 30, TD2: 31, TD3: 39 };

const DOCUMENT_NUMBER_LENGTH = 9;

/** Pads `text` with fillers, or cuts it, to `length`. */
export function fitSegment(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

export function fitNumber(documentNumber: string): string {
  return fitSegment(documentNumber, DOCUMENT_NUMBER_LENGTH);
}
