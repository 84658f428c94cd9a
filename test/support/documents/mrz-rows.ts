import { NO_EXPIRY_DATE } from '../../../src/domain/dates';
import type { DocumentFields } from '../../../src/domain/document';
import { fitSegment, type MrzFormat } from '../../../src/domain/document-parser/mrz/mrz-segments';
import { foldName } from '../../../src/domain/text';

function computeCheckDigit(text: string) {
  const values = [...text].map(character => (character === '<' ? 0 : parseInt(character, 36)));
  return values.reduce((sum, value, index) => sum + value * [7, 3, 1][index % 3], 0) % 10;
}

function appendCheckDigit(text: string) {
  return text + computeCheckDigit(text);
}

function encodeName(name: string | null) {
  const words = (name ?? '').replace(/[äöü]/gi, '$&e').split(/[ -]/);
  return words.map(word => foldName(word).toUpperCase()).join('<');
}

function encodeDate(date: string | null) {
  const isStated = date && date !== NO_EXPIRY_DATE;
  return appendCheckDigit(isStated ? date.replace(/-/g, '').slice(2) : '<<<<<<');
}

function encodeState(code: string | null) {
  return code === 'DEU' ? 'D<<' : (code ?? 'UTO');
}

/** Returns the number field with its check digit, and the continuation of a long number. */
function encodeNumber(number: string) {
  return number.length > 9
    ? [`${number.slice(0, 9)}<`, number.slice(9) + computeCheckDigit(number)]
    : [appendCheckDigit(fitSegment(number, 9)), ''];
}

/** Encodes `fields` as a valid ICAO 9303 zone. */
export function buildMrzRows(format: MrzFormat, fields: DocumentFields): string[] {
  const issuer = encodeState(fields.issuingCountry);
  const nationality = encodeState(fields.nationality);
  const names = `${encodeName(fields.surname)}<<${encodeName(fields.givenNames)}`;
  const [number, continuation] = encodeNumber(fields.documentNumber ?? '');
  const birth = encodeDate(fields.birthDate);
  const expiry = encodeDate(fields.expiryDate);
  const dates = birth + (fields.sex === 'M' || fields.sex === 'F' ? fields.sex : '<') + expiry;

  if (format === 'TD1') {
    const numberAndData = fitSegment(number + continuation, 25);
    return [
      `C<${issuer}${numberAndData}`,
      fitSegment(dates + nationality, 29) + computeCheckDigit(numberAndData + birth + expiry),
      fitSegment(names, 30),
    ];
  }
  const optionalData = format === 'TD2' ? fitSegment(continuation, 7) : `${fitSegment('', 14)}0`;
  const composite = computeCheckDigit(number + birth + expiry + optionalData);
  const dateRow = number + nationality + dates + optionalData + composite;
  return [
    fitSegment(`${format === 'TD2' ? 'ID' : 'P<'}${issuer}${names}`, dateRow.length),
    dateRow,
  ];
}
