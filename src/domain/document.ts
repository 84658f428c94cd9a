import type { IsoDate } from './dates';

export type DocumentType = 'id_card' | 'passport';

export type Sex = 'M' | 'F' | 'X';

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

export type CheckCode =
  | 'expired'
  | 'expiring'
  | 'taxcode_mismatch'
  | 'taxcode_invalid'
  | 'mrz_checksum'
  | 'underage'
  | 'unreadable_field';

export type CheckResult = 'pass' | 'warn' | 'fail';

export interface Check {
  code: CheckCode;
  result: CheckResult;
  /** Language-neutral: a date, a reason code or comma-separated field names. */
  detail: string;
}
