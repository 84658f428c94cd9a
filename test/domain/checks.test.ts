import { listCheckFields, runChecks } from '../../src/domain/checks';
import type { Check, CheckCode, DocumentFields, DocumentReading } from '../../src/domain/document';
import { DEFAULT_FIELDS } from '../support/documents/fields';

interface Scenario {
  scannedFields?: Partial<DocumentFields>;
  editedFields?: Partial<DocumentFields>;
  reading?: Partial<DocumentReading> | null;
  guardianName?: string;
}

function runScenario({ scannedFields, editedFields, reading = {}, guardianName = '' }: Scenario) {
  const fields = { ...DEFAULT_FIELDS, ...scannedFields };
  return runChecks({
    fields: { ...fields, ...editedFields },
    guardianName,
    reading: reading && {
      documentType: 'id_card',
      fields,
      mrzStatus: 'valid',
      mrzInvalidFields: [],
      uncertainFields: [],
      ...reading,
    },
    today: '2027-01-09',
    warnDays: 30,
  });
}

function getOutcome(code: CheckCode, scenario: Scenario) {
  const check = runScenario(scenario).find(candidate => candidate.code === code);
  return check && [check.result, check.detail];
}

describe('runChecks', () => {
  it('passes all seven checks for a valid card', () => {
    expect(runScenario({}).map(check => check.result)).toEqual(Array(7).fill('pass'));
  });

  it('omits the reading checks when reading is null', () => {
    const codes = runScenario({ reading: null }).map(check => check.code);

    expect(codes).toEqual([
      'expired',
      'expiring',
      'taxcode_invalid',
      'taxcode_mismatch',
      'underage',
    ]);
  });
});

describe('expiry checks', () => {
  it.each([
    ['expired', '2027-01-08', 'fail'],
    ['expired', '2027-01-09', 'pass'],
    ['expiring', '2027-02-08', 'warn'],
    ['expiring', '2027-02-09', 'pass'],
    ['expiring', '9999-01-01', 'pass'],
  ] as const)('gives %s for %s the result %s', (code, expiryDate, result) => {
    expect(getOutcome(code, { scannedFields: { expiryDate } })).toEqual([result, expiryDate]);
  });

  it('omits expiring for an expired document', () => {
    expect(getOutcome('expiring', { scannedFields: { expiryDate: '2027-01-08' } })).toBeUndefined();
  });

  it('omits expired when expiryDate is null', () => {
    expect(getOutcome('expired', { scannedFields: { expiryDate: null } })).toBeUndefined();
  });
});

describe('tax code checks', () => {
  it('warns when an Italian document has none', () => {
    expect(getOutcome('taxcode_invalid', { scannedFields: { taxCode: null } })).toEqual([
      'warn',
      'missing',
    ]);
  });

  it('skips a foreign document that has none', () => {
    const scannedFields = { taxCode: null, issuingCountry: 'FRA' };

    expect(getOutcome('taxcode_invalid', { scannedFields })).toBeUndefined();
  });

  it('fails a malformed code typed for a foreign document', () => {
    const scenario = { scannedFields: { issuingCountry: 'FRA' }, editedFields: { taxCode: 'BNC' } };

    expect(getOutcome('taxcode_invalid', scenario)).toEqual(['fail', 'length']);
  });

  it('does not compare a malformed code', () => {
    expect(getOutcome('taxcode_mismatch', { editedFields: { taxCode: 'BNC' } })).toBeUndefined();
  });

  it('names the fields that the code contradicts', () => {
    const editedFields = { surname: 'Verdi', birthDate: '1992-03-15' };

    expect(getOutcome('taxcode_mismatch', { editedFields })).toEqual(['warn', 'surname,birthDate']);
  });
});

describe('mrz_checksum', () => {
  it('fails and names the fields with a wrong check digit', () => {
    const outcome = getOutcome('mrz_checksum', {
      reading: { mrzStatus: 'invalid', mrzInvalidFields: ['expiryDate'] },
    });

    expect(outcome).toEqual(['fail', 'expiryDate']);
  });

  it('warns when a value that its check digit confirmed is changed', () => {
    const outcome = getOutcome('mrz_checksum', { editedFields: { expiryDate: '9999-01-01' } });

    expect(outcome).toEqual(['warn', 'expiryDate']);
  });

  it('passes when an uncertain value is corrected', () => {
    const outcome = getOutcome('mrz_checksum', {
      editedFields: { documentNumber: 'CA48213KG' },
      reading: { uncertainFields: ['documentNumber'] },
    });

    expect(outcome).toEqual(['pass', '']);
  });

  it('warns when no MRZ was found', () => {
    const outcome = getOutcome('mrz_checksum', { reading: { mrzStatus: 'not_found' } });

    expect(outcome).toEqual(['warn', 'not_found']);
  });
});

describe('underage', () => {
  const scannedFields = { birthDate: '2009-01-10' };

  it('warns on the day before the 18th birthday', () => {
    expect(getOutcome('underage', { scannedFields })).toEqual(['warn', '']);
  });

  it('passes on the 18th birthday', () => {
    expect(getOutcome('underage', { scannedFields: { birthDate: '2009-01-09' } })).toEqual([
      'pass',
      '',
    ]);
  });

  it('passes once a guardian is recorded', () => {
    const outcome = getOutcome('underage', { scannedFields, guardianName: 'Norma Galli' });

    expect(outcome).toEqual(['pass', 'guardian_recorded']);
  });

  it('ignores a guardianName of whitespace', () => {
    expect(getOutcome('underage', { scannedFields, guardianName: ' ' })).toEqual(['warn', '']);
  });
});

describe('unreadable_field', () => {
  it.each<[string, Scenario, string]>([
    ['a field that was not read', { scannedFields: { birthPlace: null } }, 'birthPlace'],
    ['the missing tax code of an Italian card', { scannedFields: { taxCode: null } }, 'taxCode'],
    ['an uncertain field', { reading: { uncertainFields: ['surname'] } }, 'surname'],
  ])('names %s', (_, scenario, detail) => {
    expect(getOutcome('unreadable_field', scenario)).toEqual(['warn', detail]);
  });

  it.each<[string, Scenario]>([
    ['a missing field once filled', { scannedFields: { sex: null }, editedFields: { sex: 'F' } }],
    [
      'an uncertain field once changed',
      { reading: { uncertainFields: ['surname'] }, editedFields: { surname: 'Bianco' } },
    ],
    [
      'a foreign document without birthplace or issue date',
      { scannedFields: { issuingCountry: 'FRA', birthPlace: null, issueDate: null } },
    ],
    [
      'an Italian passport without tax code',
      { scannedFields: { taxCode: null }, reading: { documentType: 'passport' } },
    ],
    [
      'a single-name holder',
      { scannedFields: { givenNames: '' }, editedFields: { givenNames: null } },
    ],
  ])('passes %s', (_, scenario) => {
    expect(getOutcome('unreadable_field', scenario)).toEqual(['pass', '']);
  });
});

describe('listCheckFields', () => {
  it.each<[CheckCode, Check['result'], string, string[]]>([
    ['expired', 'fail', '2026-01-01', ['expiryDate']],
    ['expired', 'pass', '2030-01-01', []],
    ['underage', 'warn', '', ['birthDate']],
    ['taxcode_invalid', 'warn', 'missing', ['taxCode']],
    ['taxcode_mismatch', 'warn', 'surname,sex', ['taxCode', 'surname', 'sex']],
    ['mrz_checksum', 'fail', 'expiryDate', ['expiryDate']],
    ['mrz_checksum', 'fail', '', []],
    ['mrz_checksum', 'warn', 'not_found', []],
    ['unreadable_field', 'warn', 'sex,issueDate', ['sex', 'issueDate']],
  ])('maps %s %s "%s" to %j', (code, result, detail, expected) => {
    expect(listCheckFields({ code, result, detail })).toEqual(expected);
  });
});
