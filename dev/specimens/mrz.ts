import moment from 'moment';
import type { IsoDate } from '../../src/domain/dates';
import type { SpecimenFields } from './specimens';

const CHECK_DIGIT_WEIGHTS = [7, 3, 1];

function computeCheckDigit(value: string): number {
  const products = [...value.replaceAll('<', '0')].map(
    (character, index) => parseInt(character, 36) * CHECK_DIGIT_WEIGHTS[index % 3],
  );
  return products.reduce((sum, product) => sum + product) % 10;
}

function appendCheckDigit(value: string): string {
  return `${value}${computeCheckDigit(value)}`;
}

function encodeDate(date: IsoDate): string {
  return appendCheckDigit(moment.utc(date).format('YYMMDD'));
}

function encodeName({ surname, givenNames }: SpecimenFields): string {
  return `${surname}<<${givenNames}`.toUpperCase().replaceAll(' ', '<');
}

export function buildTd1Lines(fields: SpecimenFields): string[] {
  const number = appendCheckDigit(fields.documentNumber).padEnd(25, '<');
  const birthDate = encodeDate(fields.birthDate);
  const expiryDate = encodeDate(fields.expiryDate);
  const compositeDigit = computeCheckDigit(number + birthDate + expiryDate);
  return [
    `C<${fields.issuingCountry}${number}`,
    `${birthDate}${fields.sex}${expiryDate}${fields.nationality}`.padEnd(29, '<') + compositeDigit,
    encodeName(fields).padEnd(30, '<'),
  ];
}

export function buildTd3Lines(fields: SpecimenFields): string[] {
  const number = appendCheckDigit(fields.documentNumber);
  const birthDate = encodeDate(fields.birthDate);
  const expiryAndOptionalData = encodeDate(fields.expiryDate) + appendCheckDigit('<'.repeat(14));
  const compositeDigit = computeCheckDigit(number + birthDate + expiryAndOptionalData);
  return [
    `P<${fields.issuingCountry}${encodeName(fields)}`.padEnd(44, '<'),
    number + fields.nationality + birthDate + fields.sex + expiryAndOptionalData + compositeDigit,
  ];
}
