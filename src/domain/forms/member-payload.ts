import type { Member, MemberDocument, MemberUpdateRequest } from '../../types/api';
import type { DocumentFields, FieldName } from '../document';
import { getCurrentDocument } from '../member';
import { type MemberFormValues, parseFormValues } from './member-form';
import { normalizeSpaces } from './validation';

export interface MemberPayload {
  person: Pick<Member, Extract<keyof Member, keyof MemberFormValues>>;
  document: Pick<MemberDocument, 'type' | 'number' | 'issuingCountry' | 'issueDate' | 'expiryDate'>;
}

function getRequiredField<Name extends FieldName>(
  fields: DocumentFields,
  name: Name,
): NonNullable<DocumentFields[Name]> {
  const value = fields[name];
  if (value === null) {
    throw new Error(`${name} is null; validate the form before building its payload.`);
  }
  return value;
}

function pickChangedValues<Values extends object>(stored: Values, next: Values): Partial<Values> {
  const changedEntries = Object.entries(next).filter(
    ([name, value]) => value !== stored[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function buildMemberPayload(values: MemberFormValues): MemberPayload {
  const fields = parseFormValues(values);
  return {
    person: {
      surname: getRequiredField(fields, 'surname'),
      givenNames: fields.givenNames ?? '',
      birthDate: getRequiredField(fields, 'birthDate'),
      birthPlace: fields.birthPlace ?? '',
      sex: getRequiredField(fields, 'sex'),
      taxCode: fields.taxCode,
      nationality: getRequiredField(fields, 'nationality'),
      guardianName: normalizeSpaces(values.guardianName),
    },
    document: {
      type: values.documentType,
      number: getRequiredField(fields, 'documentNumber'),
      issuingCountry: getRequiredField(fields, 'issuingCountry'),
      issueDate: fields.issueDate,
      expiryDate: getRequiredField(fields, 'expiryDate'),
    },
  };
}

/** Returns the fields in which `payload` differs from `member`, or null when there are none. */
export function buildMemberUpdate(
  member: Member,
  payload: MemberPayload,
): MemberUpdateRequest | null {
  const currentDocument = getCurrentDocument(member);
  const update: MemberUpdateRequest = pickChangedValues(member, payload.person);
  const documentChanges = pickChangedValues(currentDocument, payload.document);
  if (Object.keys(documentChanges).length > 0) {
    update.document = { id: currentDocument.id, ...documentChanges };
  }
  return Object.keys(update).length > 0 ? update : null;
}
