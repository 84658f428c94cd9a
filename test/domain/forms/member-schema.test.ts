import type { ValidationError } from 'yup';
import { buildFormValues } from '../../../src/domain/forms/member-form';
import { buildMemberSchema } from '../../../src/domain/forms/member-schema';
import { DEFAULT_FIELDS } from '../../support/documents/fields';

const SCHEMA = buildMemberSchema('2027-03-01');
const VALUES = buildFormValues(DEFAULT_FIELDS, 'id_card');

function listErrors(overrides: object) {
  return SCHEMA.validate({ ...VALUES, ...overrides }, { abortEarly: false }).then(
    () => [],
    ({ inner }: ValidationError) => inner.map(({ path, message }) => `${path}: ${message}`),
  );
}

describe('buildMemberSchema', () => {
  it.each([
    'surname',
    'birthDate',
    'sex',
    'nationality',
    'documentNumber',
    'issuingCountry',
    'expiryDate',
  ])('requires %s', async name => {
    expect(await listErrors({ [name]: '' })).toEqual([`${name}: required`]);
  });

  it.each(['givenNames', 'birthPlace', 'taxCode', 'guardianName', 'issueDate'])(
    'accepts an empty %s',
    async name => {
      expect(await listErrors({ [name]: '' })).toEqual([]);
    },
  );

  it.each([
    ['surname', 'required', '  '],
    ['surname', 'nameTooLong', 'a'.repeat(101)],
    ['documentNumber', 'required', '  '],
    ['documentNumber', 'codeTooLong', '1'.repeat(33)],
    ['birthDate', 'invalidDate', '31/02/1992'],
    ['birthDate', 'yearTooEarly', '31/12/1899'],
    ['birthDate', 'futureDate', '02/03/2027'],
    ['issueDate', 'invalidDate', '09/06'],
    ['issueDate', 'futureDate', '02/03/2027'],
    ['expiryDate', 'invalidDate', '14/03/33'],
  ])('reports %s as %s', async (name, errorCode, text) => {
    expect(await listErrors({ [name]: text })).toEqual([`${name}: ${errorCode}`]);
  });

  it('rejects an issue date after the expiry date', async () => {
    expect(await listErrors({ expiryDate: '08/06/2023' })).toEqual(['issueDate: issueAfterExpiry']);
  });

  it.each([
    ['a surname of 100 characters', { surname: 'a'.repeat(100) }],
    ['a document issued today', { issueDate: '01/03/2027' }],
    ['an expired document, which a check flags', { expiryDate: '01/01/2025' }],
    ['a malformed tax code, which a check flags', { taxCode: 'ABC' }],
    ['incomplete expiry text when hasNoExpiry is set', { expiryDate: '14/0', hasNoExpiry: true }],
  ])('accepts %s', async (_, overrides) => {
    expect(await listErrors(overrides)).toEqual([]);
  });
});
