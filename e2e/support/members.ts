import { randomUUID } from 'node:crypto';
import type { SpecimenFields } from '../../dev/specimens/specimens';
import { runChecks } from '../../src/domain/checks';
import { addDays, type IsoDate } from '../../src/domain/dates';
import { type DocumentReading, type DocumentType, isFlag } from '../../src/domain/document';
import type { Business, EnrolmentRequest } from '../../src/types/api';
import { buildTaxCode } from '../../test/support/documents/fields';
import { TIME_ZONE } from './environment';

export interface MemberOptions extends Partial<SpecimenFields> {
  documentType?: DocumentType;
  guardianName?: string;
  signaturePng?: string;
}

// The list lengths are coprime, so the first 156 full names differ. No specimen has these surnames.
const SURNAMES =
  "Amato Bianchi Colombo D'Angelo Esposito Fontana Greco Lombardi Moretti Pellegrini Santoro Testa Vitale".split(
    ' ',
  );
const GIVEN_NAMES =
  'Giulia Luca Sofia Matteo Elena Niccolò Sara Paolo Anna Stefano Irene Tommaso'.split(' ');

/** Returns today's date in the server's time zone, plus `dayCount` days. */
export function getDateFromToday(dayCount: number): IsoDate {
  // The Swedish date format is ISO 8601.
  return addDays(new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE }), dayCount);
}

function buildFields(index: number, overrides: Partial<SpecimenFields>): SpecimenFields {
  const fields = {
    surname: SURNAMES[index % SURNAMES.length],
    givenNames: GIVEN_NAMES[index % GIVEN_NAMES.length],
    birthDate: addDays('1970-01-15', index * 53),
    birthPlace: 'Milano (MI)',
    sex: index % 2 === 0 ? 'F' : 'M',
    nationality: 'ITA',
    documentNumber: `CB${10_000 + index}ZZ`,
    issuingCountry: 'ITA',
    issueDate: '2021-05-10',
    expiryDate: getDateFromToday(1000 + index),
    ...overrides,
  } as const;
  return { taxCode: buildTaxCode(fields), ...fields };
}

/** Builds the request that the app would send. Each `index` gives another fictitious adult. */
export function buildEnrolmentRequest(
  business: Business,
  index: number,
  { documentType = 'id_card', guardianName = '', signaturePng, ...overrides }: MemberOptions,
): EnrolmentRequest {
  const fields = buildFields(index, overrides);
  const reading: DocumentReading = {
    documentType,
    fields,
    mrzStatus: 'valid',
    mrzInvalidFields: [],
    uncertainFields: [],
  };
  const today = getDateFromToday(0);
  const checks = runChecks({ fields, guardianName, reading, today, warnDays: business.warnDays });
  const { documentNumber, issuingCountry, issueDate, expiryDate, ...person } = fields;
  return {
    ...person,
    id: randomUUID(),
    guardianName,
    document: {
      id: randomUUID(),
      type: documentType,
      number: documentNumber,
      issuingCountry,
      issueDate,
      expiryDate,
      checks,
      overriddenFlags: checks.some(isFlag),
    },
    consent: {
      noticeVersion: business.privacyNoticeVersion,
      acknowledgedAt: new Date().toISOString(),
      signaturePng,
    },
  };
}
