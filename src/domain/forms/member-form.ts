import type { Member } from '../../types/api';
import { formatDate, parseDateText } from '../date-text';
import { type IsoDate, NO_EXPIRY_DATE } from '../dates';
import type { DocumentFields, DocumentType, FieldName, Sex } from '../document';
import { getCurrentDocument, getMemberFields } from '../member';
import { foldName, normalizeCode } from '../text';
import { normalizeSpaces } from './validation';

/** The form of Review and Edit, as typed. Dates are `dd/mm/yyyy`. */
export interface MemberFormValues extends Record<FieldName, string> {
  sex: Sex | '';
  guardianName: string;
  documentType: DocumentType;
  hasNoExpiry: boolean;
}

function formatOptionalDate(date: IsoDate | null): string {
  return date === null || date === NO_EXPIRY_DATE ? '' : formatDate(date);
}

export function buildFormValues(
  fields: DocumentFields,
  documentType: DocumentType,
): MemberFormValues {
  return {
    surname: fields.surname ?? '',
    givenNames: fields.givenNames ?? '',
    birthDate: formatOptionalDate(fields.birthDate),
    birthPlace: fields.birthPlace ?? '',
    sex: fields.sex ?? '',
    taxCode: fields.taxCode ?? '',
    nationality: fields.nationality ?? '',
    guardianName: '',
    documentType,
    documentNumber: fields.documentNumber ?? '',
    issuingCountry: fields.issuingCountry ?? '',
    issueDate: formatOptionalDate(fields.issueDate),
    expiryDate: formatOptionalDate(fields.expiryDate),
    hasNoExpiry: fields.expiryDate === NO_EXPIRY_DATE,
  };
}

export function buildMemberFormValues(member: Member): MemberFormValues {
  const values = buildFormValues(getMemberFields(member), getCurrentDocument(member).type);
  return { ...values, guardianName: member.guardianName };
}

/** Keeps what the register knows and the new document omits, accents and apostrophes included. */
export function mergeStoredValues(values: MemberFormValues, member: Member): MemberFormValues {
  const chooseText = (name: 'surname' | 'givenNames' | 'birthPlace'): string =>
    foldName(values[name]) === foldName(member[name]) ? member[name] : values[name];
  return {
    ...values,
    surname: chooseText('surname'),
    givenNames: chooseText('givenNames'),
    birthPlace: chooseText('birthPlace') || member.birthPlace,
    taxCode: values.taxCode || (member.taxCode ?? ''),
    guardianName: values.guardianName || member.guardianName,
  };
}

/** An empty or unparsable value becomes null. */
export function parseFormValues(values: MemberFormValues): DocumentFields {
  return {
    surname: normalizeSpaces(values.surname) || null,
    givenNames: normalizeSpaces(values.givenNames) || null,
    birthDate: parseDateText(values.birthDate),
    birthPlace: normalizeSpaces(values.birthPlace) || null,
    sex: values.sex || null,
    taxCode: normalizeCode(values.taxCode) || null,
    nationality: values.nationality || null,
    documentNumber: normalizeCode(values.documentNumber) || null,
    issuingCountry: values.issuingCountry || null,
    issueDate: parseDateText(values.issueDate),
    expiryDate: values.hasNoExpiry ? NO_EXPIRY_DATE : parseDateText(values.expiryDate),
  };
}
