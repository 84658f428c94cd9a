import { findDuplicate, listIdentityDifferences } from '../../src/domain/duplicates';
import { buildDocument, buildMember } from '../support/builders';
import { DEFAULT_FIELDS, DEFAULT_PASSPORT_FIELDS } from '../support/documents/fields';

const MEMBER = buildMember();
const OTHER_FIELDS = { ...DEFAULT_PASSPORT_FIELDS, surname: 'Rossi' };

describe('findDuplicate', () => {
  it('returns null for another person with another document', () => {
    expect(findDuplicate([MEMBER], OTHER_FIELDS)).toBeNull();
  });

  it('matches a document number without case or spaces', () => {
    const duplicate = findDuplicate([MEMBER], { ...OTHER_FIELDS, documentNumber: 'ca 48213 kd' });

    expect(duplicate).toEqual({ member: MEMBER, reason: 'document' });
  });

  it('ignores the same number from another country', () => {
    const fields = { ...OTHER_FIELDS, documentNumber: 'CA48213KD', issuingCountry: 'FRA' };

    expect(findDuplicate([MEMBER], fields)).toBeNull();
  });

  it('matches a replaced document', () => {
    const oldDocument = buildDocument({ number: OTHER_FIELDS.documentNumber, current: false });
    const member = buildMember({ documents: [buildDocument(), oldDocument] });

    expect(findDuplicate([member], OTHER_FIELDS)).toEqual({ member, reason: 'document' });
  });

  it('matches a tax code without case', () => {
    const fields = { ...OTHER_FIELDS, taxCode: DEFAULT_FIELDS.taxCode.toLowerCase() };

    expect(findDuplicate([MEMBER], fields)).toEqual({ member: MEMBER, reason: 'tax_code' });
  });

  it('does not match two null tax codes', () => {
    expect(findDuplicate([buildMember({ taxCode: null })], OTHER_FIELDS)).toBeNull();
  });

  it('matches the same name and birth date', () => {
    const fields = { ...DEFAULT_PASSPORT_FIELDS, surname: 'BIANCHI' };

    expect(findDuplicate([MEMBER], fields)).toEqual({ member: MEMBER, reason: 'name' });
  });

  it.each([{ birthDate: '1992-03-15' }, { givenNames: 'Marta' }])(
    'ignores the same surname with %j',
    overrides => {
      expect(findDuplicate([MEMBER], { ...DEFAULT_PASSPORT_FIELDS, ...overrides })).toBeNull();
    },
  );

  it('prefers a blocking match to an earlier name match', () => {
    const documents = [buildDocument({ number: 'CA00000AA' })];
    const namesake = buildMember({ id: 'member-2', taxCode: null, documents });

    expect(findDuplicate([namesake, MEMBER], DEFAULT_FIELDS)?.member).toBe(MEMBER);
  });
});

describe('listIdentityDifferences', () => {
  it('ignores the accents and apostrophes that an MRZ omits', () => {
    const member = buildMember({ surname: 'D’Angelo', givenNames: 'Niccolò' });
    const fields = { ...DEFAULT_FIELDS, surname: 'DANGELO', givenNames: 'NICCOLO' };

    expect(listIdentityDifferences(member, fields)).toEqual([]);
  });

  it('lists each field that differs or is null', () => {
    const fields = { ...DEFAULT_FIELDS, givenNames: null, birthDate: '1993-03-14' };

    expect(listIdentityDifferences(MEMBER, fields)).toEqual(['givenNames', 'birthDate']);
  });
});
