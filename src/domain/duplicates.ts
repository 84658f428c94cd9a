import type { Member, MemberDocument } from '../types/api';
import type { DocumentFields } from './document';
import { foldName, normalizeCode } from './text';

type IdentityField = 'surname' | 'givenNames' | 'birthDate';

/** A `name` match may be a namesake, so it does not block an enrolment. */
export type DuplicateReason = 'document' | 'tax_code' | 'name';

export interface Duplicate {
  member: Member;
  reason: DuplicateReason;
}

const IDENTITY_FIELDS: IdentityField[] = ['surname', 'givenNames', 'birthDate'];

function isSameCode(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && normalizeCode(first) === normalizeCode(second);
}

/** Searches the member's old documents as well as the current one. */
export function findDocumentOnFile(
  member: Member,
  fields: DocumentFields,
): MemberDocument | undefined {
  return member.documents.find(
    document =>
      document.issuingCountry === fields.issuingCountry &&
      isSameCode(document.number, fields.documentNumber),
  );
}

export function listIdentityDifferences(member: Member, fields: DocumentFields): IdentityField[] {
  return IDENTITY_FIELDS.filter(name => foldName(member[name]) !== foldName(fields[name] ?? ''));
}

export function findDuplicate(members: Member[], fields: DocumentFields): Duplicate | null {
  const rules: [DuplicateReason, (member: Member) => boolean][] = [
    ['document', member => findDocumentOnFile(member, fields) !== undefined],
    ['tax_code', member => isSameCode(member.taxCode, fields.taxCode)],
    ['name', member => listIdentityDifferences(member, fields).length === 0],
  ];
  for (const [reason, isMatch] of rules) {
    const member = members.find(isMatch);
    if (member) {
      return { member, reason };
    }
  }
  return null;
}
