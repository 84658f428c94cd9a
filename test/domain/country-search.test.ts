import { COUNTRY_CODES } from '../../src/domain/countries';
import { searchCountries } from '../../src/domain/country-search';

function listCodes(query: string, language: 'it' | 'en', selectedCode = '') {
  return searchCountries(query, language, selectedCode).map(({ code }) => code);
}

describe('searchCountries', () => {
  it('lists each country once for an empty query', () => {
    expect(listCodes('', 'it', 'FRA').sort()).toEqual([...COUNTRY_CODES].sort());
  });

  it('lists Italy and the selected country before the rest', () => {
    expect(listCodes('', 'it', 'ROU').slice(0, 3)).toEqual(['ITA', 'ROU', 'AFG']);
  });

  it.each([
    ['it', 'Germania'],
    ['en', 'Germany'],
  ] as const)('returns the name in language %s', (language, name) => {
    expect(searchCountries('german', language, '')).toMatchObject([{ code: 'DEU', name }]);
  });

  it('ignores case and accents', () => {
    expect(listCodes('PERU', 'it')).toEqual(['PER']);
  });

  it('matches a later word of the name', () => {
    expect(listCodes('vaticano', 'it')).toEqual(['VAT']);
  });

  it('lists names that start with the query before names that contain it', () => {
    expect(listCodes('india', 'en')).toEqual(['IND', 'IOT']);
  });

  it('matches a whole country code', () => {
    expect(listCodes('gbr', 'it')).toEqual(['GBR']);
  });

  it('omits a pinned country that does not match', () => {
    expect(listCodes('atlantide', 'it', 'FRA')).toEqual([]);
  });
});
