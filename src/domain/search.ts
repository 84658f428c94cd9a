import type { Member } from '../types/api';
import { compareText } from './ordering';
import { foldName, normalizeCode } from './text';

const MIN_QUERY_LENGTH = 2;

interface SearchEntry {
  member: Member;
  surnameKey: string;
  givenNamesKey: string;
  codes: string[];
}

function buildSearchEntry(member: Member): SearchEntry {
  const documentNumbers = member.documents.map(document => document.number);
  return {
    member,
    surnameKey: foldName(member.surname),
    givenNamesKey: foldName(member.givenNames),
    codes: [member.taxCode ?? '', ...documentNumbers].map(normalizeCode),
  };
}

/** Sorts letter by letter, as Italian indexes do: Damiani, D’Angelo, Dell’Orto, De Luca. */
export function buildSearchIndex(members: Member[]): SearchEntry[] {
  return members
    .map(buildSearchEntry)
    .sort(
      (first, second) =>
        compareText(first.surnameKey, second.surnameKey) ||
        compareText(first.givenNamesKey, second.givenNamesKey),
    );
}

export function isQueryTooShort(query: string): boolean {
  return foldName(query).length < MIN_QUERY_LENGTH;
}

export function searchMembers(searchIndex: SearchEntry[], query: string): Member[] {
  if (isQueryTooShort(query)) {
    return [];
  }
  const surnamePrefix = foldName(query);
  const code = normalizeCode(query);
  return searchIndex
    .filter(entry => entry.surnameKey.startsWith(surnamePrefix) || entry.codes.includes(code))
    .map(entry => entry.member);
}
