import { COUNTRY_CODES, getCountryName } from './countries';
import type { Language } from './languages';
import { compareText } from './ordering';
import { foldName, normalizeCode } from './text';

interface Country {
  code: string;
  name: string;
  foldedName: string;
}

/**
 * Matches part of a name or a whole code. Lists `selectedCode` and Italy first, then the names
 * that start with `query`, then the rest.
 */
export function searchCountries(
  query: string,
  language: Language,
  selectedCode: string,
): Country[] {
  const foldedQuery = foldName(query);
  const queryCode = normalizeCode(query);

  function getRank({ code, foldedName }: Country): number {
    if (code === selectedCode || code === 'ITA') {
      return 0;
    }
    return foldedName.startsWith(foldedQuery) ? 1 : 2;
  }

  return COUNTRY_CODES.map(code => {
    const name = getCountryName(code, language);
    return { code, name, foldedName: foldName(name) };
  })
    .filter(({ code, foldedName }) => foldedName.includes(foldedQuery) || code === queryCode)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || compareText(first.foldedName, second.foldedName),
    );
}
