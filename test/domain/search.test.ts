import { formatFullName } from '../../src/domain/member';
import { buildSearchIndex, searchMembers } from '../../src/domain/search';
import searchVectors from '../search-vectors.json';
import { buildDocument, buildMember } from '../support/builders';

function buildIndex(...surnames: string[]) {
  return buildSearchIndex(surnames.map(surname => buildMember({ surname })));
}

describe('searchMembers', () => {
  it.each(searchVectors)('$name', ({ query, member: { documentNumbers, ...person }, isMatch }) => {
    const documents = documentNumbers.map((number, index) =>
      buildDocument({ number, current: index === 0 }),
    );
    const member = buildMember({ ...person, documents });

    const matches = searchMembers(buildSearchIndex([member]), query);

    expect(matches).toEqual(isMatch ? [member] : []);
  });

  it('returns the matches in surname order', () => {
    const matches = searchMembers(buildIndex('Rossini', 'Bianchi', 'Rosa', 'Rossi'), 'ros');

    expect(matches.map(({ surname }) => surname)).toEqual(['Rosa', 'Rossi', 'Rossini']);
  });
});

describe('buildSearchIndex', () => {
  it.each([
    ['apostrophes and spaces', ['Damiani', 'D’Angelo', 'Dell’Orto', 'De Luca']],
    ['case', ['Amato', 'de Rosa', 'ZANETTI']],
    ['accents', ['Álvarez', 'Bianchi', 'Öztürk', 'Pace']],
    ['strokes', ['Lombardi', 'Łukasik', 'Mancini']],
  ])('ignores %s when sorting', (_, sortedSurnames) => {
    const searchIndex = buildIndex(...[...sortedSurnames].reverse());

    expect(searchIndex.map(({ member }) => member.surname)).toEqual(sortedSurnames);
  });

  it('compares given names only between equal surnames', () => {
    const searchIndex = buildSearchIndex([
      buildMember({ surname: 'Rossini', givenNames: 'Ada' }),
      buildMember({ surname: 'Rossi', givenNames: 'Zeno' }),
      buildMember({ surname: 'Rossi', givenNames: 'Élodie' }),
    ]);

    const names = searchIndex.map(({ member }) => formatFullName(member));

    expect(names).toEqual(['Rossi Élodie', 'Rossi Zeno', 'Rossini Ada']);
  });
});
