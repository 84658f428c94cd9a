import { parse } from 'mrz';
import type { FieldName } from '../../document';
import { fitNumber, fitSegment, type MrzSegments } from './mrz-segments';

interface MrzVerification {
  /** True when every check digit is right, the composite included. */
  isValid: boolean;
  /** The fields whose own check digit is wrong. */
  invalidFields: FieldName[];
  /** The whole number, with its continuation in the optional data. */
  documentNumber: string;
}

const FIELD_BY_CHECK_DIGIT: Record<string, FieldName | undefined> = {
  documentNumberCheckDigit: 'documentNumber',
  birthDateCheckDigit: 'birthDate',
  expirationDateCheckDigit: 'expiryDate',
};

/**
 * No check digit covers the states, the sex or the names. They are replaced by constants, because
 * `mrz` takes a TD2 zone that starts with IDFRA, or has a digit in its names, for another format.
 */
function formatRows(segments: MrzSegments): string[] {
  const { optionalData, finalCheckDigits } = segments;
  const number = fitNumber(segments.documentNumber) + segments.documentNumberCheckDigit;
  const birth = segments.birthDate + segments.birthDateCheckDigit;
  const expiry = segments.expiryDate + segments.expiryDateCheckDigit;
  const endRow = (text: string, length: number): string =>
    fitSegment(text, length - finalCheckDigits.length) + finalCheckDigits;

  if (segments.format === 'TD1') {
    return [
      fitSegment(`I<XXX${number}${optionalData[0]}`, 30),
      endRow(`${birth}<${expiry}XXX${optionalData[1]}`, 30),
      fitSegment('X<<X', 30),
    ];
  }
  const rowLength = segments.format === 'TD2' ? 36 : 44;
  return [
    fitSegment('P<XXXX<<X', rowLength),
    endRow(`${number}XXX${birth}<${expiry}${optionalData[0]}`, rowLength),
  ];
}

export function verifyMrz(segments: MrzSegments): MrzVerification {
  const { details, documentNumber } = parse(formatRows(segments));
  const wrongCheckDigits = details.flatMap(({ field, valid }) =>
    field?.endsWith('CheckDigit') && !valid ? [field] : [],
  );
  return {
    isValid: wrongCheckDigits.length === 0,
    invalidFields: wrongCheckDigits.flatMap(field => FIELD_BY_CHECK_DIGIT[field] ?? []),
    documentNumber: (documentNumber ?? '').replace(/[< ]/g, ''),
  };
}
