import type { Member, MemberDocument } from '../types/api';
import type { IsoDate } from './dates';

export type DocumentType = MemberDocument['type'];
export const DOCUMENT_TYPES: DocumentType[] = ['id_card', 'passport'];

export type Sex = Member['sex'];
export const SEXES: Sex[] = ['M', 'F', 'X'];

/** The values that an identity document states. A value that was not read is null. */
export interface DocumentFields {
  surname: string | null;
  givenNames: string | null;
  birthDate: IsoDate | null;
  birthPlace: string | null;
  sex: Sex | null;
  taxCode: string | null;
  nationality: string | null;
  documentNumber: string | null;
  issuingCountry: string | null;
  issueDate: IsoDate | null;
  expiryDate: IsoDate | null;
}

export type FieldName = keyof DocumentFields;

/** What one photo should show. */
export type CaptureTarget = 'card_front' | 'card_back' | 'passport_page';

/** The result of reconciling every photo of one document. */
export interface DocumentReading {
  documentType: DocumentType;
  fields: DocumentFields;
  mrzStatus: 'valid' | 'invalid' | 'not_found';
  /** Fields whose own MRZ check digit is wrong. Empty when only the composite digit is. */
  mrzInvalidFields: FieldName[];
  /** Fields that have a value, but whose sources disagree. */
  uncertainFields: FieldName[];
}

/** `detail` is language-neutral: a date, a reason code or comma-separated field names. */
export type Check = MemberDocument['checks'][number];
export type CheckCode = Check['code'];
export type CheckResult = Check['result'];

export function isFlag(check: Check): boolean {
  return check.result !== 'pass';
}
