import { COUNTRY_CODES, getCountryName } from './countries';
import { compareText } from './ordering';
import { foldName, normalizeCode } from './text';

interface Country {
  code: string;
  name: string;
}

/** Matches part of a name or a whole code. Lists `selectedCode` and Italy before the rest. */
export function searchCountries(
  query: string,
  language: 'it' | 'en',
  selectedCode: string,
): Country[] {
  const foldedQuery = foldName(query);
  const matches = COUNTRY_CODES.map(code => {
    const name = getCountryName(code, language);
    return { code, name, foldedName: foldName(name) };
  })
    .filter(
      ({ code, foldedName }) => foldedName.includes(foldedQuery) || code === normalizeCode(query),
    )
    .sort((first, second) => compareText(first.foldedName, second.foldedName));
  const isPinned = ({ code }: Country): boolean => code === selectedCode || code === 'ITA';
  return [...matches.filter(isPinned), ...matches.filter(country => !isPinned(country))];
}
