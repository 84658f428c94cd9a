import { string, type StringSchema } from 'yup';

export const MAX_NAME_LENGTH = 100;
export const MAX_CODE_LENGTH = 32;
export const MIN_NOTICE_LENGTH = 50;
export const MAX_NOTICE_LENGTH = 10_000;

/** Schemas report these codes as their messages, and the form translates them. */
export const FIELD_ERRORS = {
  required: 'required',
  nameTooLong: 'nameTooLong',
  codeTooLong: 'codeTooLong',
  invalidDate: 'invalidDate',
  yearTooEarly: 'yearTooEarly',
  futureDate: 'futureDate',
  issueAfterExpiry: 'issueAfterExpiry',
  noticeTooShort: 'noticeTooShort',
  noticeTooLong: 'noticeTooLong',
  unfilledPlaceholder: 'unfilledPlaceholder',
  warnDaysOutOfRange: 'warnDaysOutOfRange',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERRORS;

export function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function buildNameSchema(): StringSchema<string> {
  return string()
    .transform(normalizeSpaces)
    .max(MAX_NAME_LENGTH, FIELD_ERRORS.nameTooLong)
    .defined();
}
