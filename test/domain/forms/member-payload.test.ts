import { buildMemberFormValues } from '../../../src/domain/forms/member-form';
import { buildMemberPayload, buildMemberUpdate } from '../../../src/domain/forms/member-payload';
import { buildDocument, buildMember } from '../../support/builders';
import { DEFAULT_FIELDS } from '../../support/documents/fields';

const MEMBER = buildMember({
  documents: [buildDocument({ id: 'document-0', current: false }), buildDocument()],
});

function buildPayload(overrides = {}) {
  return buildMemberPayload({ ...buildMemberFormValues(MEMBER), ...overrides });
}

describe('buildMemberPayload', () => {
  it('splits the form into the person and the document', () => {
    const { documentNumber, issuingCountry, issueDate, expiryDate, ...person } = DEFAULT_FIELDS;

    expect(buildPayload({ guardianName: ' Anna  Neri ' })).toEqual({
      person: { ...person, guardianName: 'Anna Neri' },
      document: { type: 'id_card', number: documentNumber, issuingCountry, issueDate, expiryDate },
    });
  });

  it('uses the empty value that the API defines for each optional field', () => {
    const payload = buildPayload({ givenNames: '', birthPlace: '', taxCode: '', issueDate: '' });

    expect(payload).toMatchObject({
      person: { givenNames: '', birthPlace: '', taxCode: null },
      document: { issueDate: null },
    });
  });

  it('throws with the name of an empty required field', () => {
    expect(() => buildPayload({ birthDate: '' })).toThrow('birthDate');
  });
});

describe('buildMemberUpdate', () => {
  it('returns null when only the formatting differs', () => {
    const payload = buildPayload({ birthDate: '14/3/1992', documentNumber: 'ca 48213 kd' });

    expect(buildMemberUpdate(MEMBER, payload)).toBeNull();
  });

  it('includes only the changed field of the person', () => {
    const update = buildMemberUpdate(MEMBER, buildPayload({ surname: 'Bianco' }));

    expect(update).toEqual({ surname: 'Bianco' });
  });

  it('includes null for a cleared tax code', () => {
    expect(buildMemberUpdate(MEMBER, buildPayload({ taxCode: '' }))).toEqual({ taxCode: null });
  });

  it('adds the id of the current document to its changed field', () => {
    const update = buildMemberUpdate(MEMBER, buildPayload({ expiryDate: '15/03/2033' }));

    expect(update).toEqual({ document: { id: 'document-1', expiryDate: '2033-03-15' } });
  });
});
