import { COUNTRY_CODES, getCountryName, parseCountryCode } from '../../src/domain/countries';

describe('getCountryName', () => {
  it.each([
    ['DEU', 'it', 'Germania'],
    ['DEU', 'en', 'Germany'],
    ['MDA', 'en', 'Moldova'],
    ['RKS', 'en', 'Kosovo'],
    ['XXA', 'it', 'Apolide'],
  ] as const)('names %s in %s', (code, language, expected) => {
    expect(getCountryName(code, language)).toBe(expected);
  });

  it('returns an unknown code unchanged', () => {
    expect(getCountryName('ZZZ', 'it')).toBe('ZZZ');
  });

  it.each(['it', 'en'] as const)('gives each listed code its own name in %s', language => {
    const names = COUNTRY_CODES.map(code => getCountryName(code, language));

    expect(new Set([...names, ...COUNTRY_CODES]).size).toBe(2 * COUNTRY_CODES.length);
  });
});

describe('parseCountryCode', () => {
  it('maps the ICAO code of Germany to its ISO code', () => {
    expect(parseCountryCode('D')).toBe('DEU');
  });

  it('returns null for an unknown code', () => {
    expect(parseCountryCode('ITX')).toBeNull();
  });
});
