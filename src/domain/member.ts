import type { Member, MemberDocument } from '../types/api';
import type { IsoDate } from './dates';
import type { DocumentFields } from './document';

type PersonName = Pick<DocumentFields, 'surname' | 'givenNames'>;

export function getCurrentDocument(member: Member): MemberDocument {
  const currentDocument = member.documents.find(document => document.current);
  if (!currentDocument) {
    throw new Error(`Member ${member.id} has no document with current=true.`);
  }
  return currentDocument;
}

export function getExpiryDate(member: Member): IsoDate {
  return getCurrentDocument(member).expiryDate;
}

export function formatFullName({ surname, givenNames }: PersonName): string {
  return [surname, givenNames].filter(Boolean).join(' ');
}

export function getInitials({ surname, givenNames }: PersonName): string {
  return [surname, givenNames].map(name => [...(name ?? '')][0]?.toUpperCase()).join('');
}

/** Returns the person's fields with those of the current document. */
export function getMemberFields(member: Member): DocumentFields {
  const { surname, givenNames, birthDate, birthPlace, sex, taxCode, nationality } = member;
  const { number, issuingCountry, issueDate, expiryDate } = getCurrentDocument(member);
  const person = { surname, givenNames, birthDate, birthPlace, sex, taxCode, nationality };
  return { ...person, documentNumber: number, issuingCountry, issueDate, expiryDate };
}
