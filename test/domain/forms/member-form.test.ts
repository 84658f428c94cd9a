import { NO_EXPIRY_DATE } from '../../../src/domain/dates';
import {
  buildFormValues,
  buildMemberFormValues,
  mergeStoredValues,
  parseFormValues,
} from '../../../src/domain/forms/member-form';
import { buildDocument, buildMember } from '../../support/builders';
import { BLANK_SIDE, DEFAULT_FIELDS } from '../../support/documents/side-readings';

const VALUES = buildFormValues(DEFAULT_FIELDS, 'id_card');
const UNREAD_FIELDS = BLANK_SIDE.printedFields;

describe('buildFormValues', () => {
  it('formats dates with the day first', () => {
    expect(VALUES).toMatchObject({ birthDate: '14/03/1992', issueDate: '09/06/2023' });
  });

  it('turns a null field into empty text', () => {
    const values = buildFormValues(UNREAD_FIELDS, 'id_card');

    expect(values).toMatchObject({ surname: '', sex: '', expiryDate: '', hasNoExpiry: false });
  });

  it('turns NO_EXPIRY_DATE into hasNoExpiry', () => {
    const values = buildFormValues({ ...DEFAULT_FIELDS, expiryDate: NO_EXPIRY_DATE }, 'id_card');

    expect(values).toMatchObject({ expiryDate: '', hasNoExpiry: true });
  });
});

it('buildMemberFormValues includes the guardian and the document type', () => {
  const documents = [buildDocument({ type: 'passport' })];

  const values = buildMemberFormValues(buildMember({ guardianName: 'Anna Neri', documents }));

  expect(values).toEqual({ ...VALUES, guardianName: 'Anna Neri', documentType: 'passport' });
});

describe('parseFormValues', () => {
  it.each([
    ['complete', DEFAULT_FIELDS],
    ['null', UNREAD_FIELDS],
  ])('inverts buildFormValues for %s fields', (_, fields) => {
    expect(parseFormValues(buildFormValues(fields, 'id_card'))).toEqual(fields);
  });

  it.each([
    ['surname', ' De  Luca ', 'De Luca'],
    ['documentNumber', 'ca 48213 kd', 'CA48213KD'],
    ['taxCode', '  ', null],
    ['birthDate', '14/03/19', null],
  ] as const)('turns %s %p into %p', (name, text, expectedValue) => {
    expect(parseFormValues({ ...VALUES, [name]: text })[name]).toBe(expectedValue);
  });

  it('ignores the typed expiry date when hasNoExpiry is set', () => {
    expect(parseFormValues({ ...VALUES, hasNoExpiry: true }).expiryDate).toBe(NO_EXPIRY_DATE);
  });
});

describe('mergeStoredValues', () => {
  it.each(['taxCode', 'birthPlace', 'guardianName'] as const)(
    'keeps the stored %s when the new document has none',
    name => {
      const member = buildMember({ guardianName: 'Anna Neri' });

      expect(mergeStoredValues({ ...VALUES, [name]: '' }, member)[name]).toBe(member[name]);
    },
  );

  it('keeps the stored spelling of the same name', () => {
    const storedName = { surname: 'D’Angelo', givenNames: 'Niccolò' };
    const values = { ...VALUES, surname: 'Dangelo', givenNames: 'Niccolo' };

    expect(mergeStoredValues(values, buildMember(storedName))).toMatchObject(storedName);
  });

  it('keeps scanned values that differ from the stored ones', () => {
    const values = { ...VALUES, surname: 'Rossi', taxCode: 'RSSMRA85C54H501A' };

    expect(mergeStoredValues(values, buildMember())).toEqual(values);
  });
});
