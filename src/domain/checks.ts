import { countYearsBetween, type IsoDate } from './dates';
import type { Check, DocumentFields, DocumentReading, DocumentType, FieldName } from './document';
import { getExpiryStatus } from './expiry';
import { findTaxCodeProblem, listTaxCodeMismatches } from './tax-code';

interface CheckInput {
  /** The values in the form, with the operator's edits. */
  fields: DocumentFields;
  guardianName: string;
  /** Null when no document was scanned. */
  reading: DocumentReading | null;
  today: IsoDate;
  warnDays: number;
}

const ADULT_AGE = 18;

const UNIVERSAL_FIELDS: FieldName[] = [
  'surname',
  'givenNames',
  'birthDate',
  'sex',
  'nationality',
  'documentNumber',
  'issuingCountry',
  'expiryDate',
];

const CHECK_DIGIT_FIELDS: FieldName[] = ['birthDate', 'documentNumber', 'expiryDate'];

function checkExpiry({ fields: { expiryDate }, today, warnDays }: CheckInput): Check[] {
  if (!expiryDate) {
    return [];
  }
  const status = getExpiryStatus(expiryDate, today, warnDays);
  if (status === 'expired') {
    return [{ code: 'expired', result: 'fail', detail: expiryDate }];
  }
  return [
    { code: 'expired', result: 'pass', detail: expiryDate },
    { code: 'expiring', result: status === 'expiring' ? 'warn' : 'pass', detail: expiryDate },
  ];
}

function buildFieldListCheck(code: Check['code'], fieldNames: FieldName[]): Check {
  return { code, result: fieldNames.length > 0 ? 'warn' : 'pass', detail: fieldNames.join(',') };
}

function checkTaxCode({ fields }: CheckInput): Check[] {
  if (!fields.taxCode?.trim()) {
    return fields.issuingCountry === 'ITA'
      ? [{ code: 'taxcode_invalid', result: 'warn', detail: 'missing' }]
      : [];
  }
  const problem = findTaxCodeProblem(fields.taxCode);
  if (problem) {
    return [{ code: 'taxcode_invalid', result: 'fail', detail: problem }];
  }
  return [
    { code: 'taxcode_invalid', result: 'pass', detail: '' },
    buildFieldListCheck('taxcode_mismatch', listTaxCodeMismatches(fields.taxCode, fields)),
  ];
}

/** Lists the fields that a check digit confirmed and that now hold another value. */
function listOverwrittenFields(fields: DocumentFields, reading: DocumentReading): FieldName[] {
  return CHECK_DIGIT_FIELDS.filter(
    name => reading.fields[name] !== null && !reading.uncertainFields.includes(name),
  ).filter(name => fields[name] !== null && fields[name] !== reading.fields[name]);
}

function checkMrz({ fields, reading }: CheckInput): Check[] {
  switch (reading?.mrzStatus) {
    case 'valid':
      return [buildFieldListCheck('mrz_checksum', listOverwrittenFields(fields, reading))];
    case 'invalid':
      return [{ code: 'mrz_checksum', result: 'fail', detail: reading.mrzInvalidFields.join(',') }];
    case 'not_found':
      return [{ code: 'mrz_checksum', result: 'warn', detail: 'not_found' }];
    default:
      return [];
  }
}

function checkAge({ fields: { birthDate }, guardianName, today }: CheckInput): Check[] {
  if (!birthDate) {
    return [];
  }
  if (countYearsBetween(birthDate, today) >= ADULT_AGE) {
    return [{ code: 'underage', result: 'pass', detail: '' }];
  }
  return guardianName.trim()
    ? [{ code: 'underage', result: 'pass', detail: 'guardian_recorded' }]
    : [{ code: 'underage', result: 'warn', detail: '' }];
}

function listExpectedFields(
  documentType: DocumentType,
  issuingCountry: string | null,
): FieldName[] {
  if (issuingCountry !== 'ITA') {
    return UNIVERSAL_FIELDS;
  }
  const italianFields: FieldName[] = [...UNIVERSAL_FIELDS, 'birthPlace', 'issueDate'];
  return documentType === 'id_card' ? [...italianFields, 'taxCode'] : italianFields;
}

function checkReadability({ fields, reading }: CheckInput): Check[] {
  if (!reading) {
    return [];
  }
  // The given names of a single-name holder are read as '', not null.
  const missingFields = listExpectedFields(reading.documentType, fields.issuingCountry).filter(
    name => reading.fields[name] === null && !fields[name]?.trim(),
  );
  const uncertainFields = reading.uncertainFields.filter(
    name => (fields[name] ?? '').trim() === reading.fields[name],
  );
  return [buildFieldListCheck('unreadable_field', [...missingFields, ...uncertainFields])];
}

/** Omits each check that does not apply or whose input is null. */
export function runChecks(input: CheckInput): Check[] {
  return [
    ...checkExpiry(input),
    ...checkTaxCode(input),
    ...checkMrz(input),
    ...checkAge(input),
    ...checkReadability(input),
  ];
}

/** Lists the fields that a warning or failure concerns. A passed check concerns none. */
export function listCheckFields({ code, result, detail }: Check): FieldName[] {
  if (result === 'pass') {
    return [];
  }
  const namedFields = detail.split(',').filter(Boolean) as FieldName[];
  switch (code) {
    case 'expired':
    case 'expiring':
      return ['expiryDate'];
    case 'underage':
      return ['birthDate'];
    case 'taxcode_invalid':
      return ['taxCode'];
    case 'taxcode_mismatch':
      return ['taxCode', ...namedFields];
    case 'mrz_checksum':
      return detail === 'not_found' ? [] : namedFields;
    case 'unreadable_field':
      return namedFields;
  }
}
