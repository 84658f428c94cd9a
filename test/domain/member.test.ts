import {
  formatFullName,
  getCurrentDocument,
  getInitials,
  getMemberFields,
} from '../../src/domain/member';
import { buildDocument, buildMember } from '../support/builders';
import { DEFAULT_FIELDS } from '../support/documents/fields';

const OLD_DOCUMENT = buildDocument({ id: 'document-0', number: 'AX1234567', current: false });

it('getMemberFields combines the person with the current document', () => {
  const member = buildMember({ documents: [OLD_DOCUMENT, buildDocument()] });

  expect(getMemberFields(member)).toEqual(DEFAULT_FIELDS);
});

it('getCurrentDocument throws with the member id when no document is current', () => {
  const member = buildMember({ documents: [OLD_DOCUMENT] });

  expect(() => getCurrentDocument(member)).toThrow('member-1');
});

describe.each([
  ['de Rosa', 'Élodie Marie', 'de Rosa Élodie Marie', 'DÉ'],
  ['Sukarno', '', 'Sukarno', 'S'],
  [null, null, '', ''],
])('with surname %p and givenNames %p', (surname, givenNames, fullName, initials) => {
  it(`formatFullName returns "${fullName}"`, () => {
    expect(formatFullName({ surname, givenNames })).toBe(fullName);
  });

  it(`getInitials returns "${initials}"`, () => {
    expect(getInitials({ surname, givenNames })).toBe(initials);
  });
});
