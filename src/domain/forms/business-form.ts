import { object, string, type StringSchema } from 'yup';
import type { BusinessType } from '../../types/api';
import { foldName } from '../text';
import {
  buildNameSchema,
  countCharacters,
  FIELD_ERRORS,
  MAX_NOTICE_LENGTH,
  MIN_NOTICE_LENGTH,
} from './validation';

export const MIN_WARN_DAYS = 7;
export const MAX_WARN_DAYS = 90;

export const businessDetailsSchema = object({
  name: buildNameSchema().required(FIELD_ERRORS.required),
  type: string<BusinessType>().required(FIELD_ERRORS.required),
});

export const warnDaysSchema = object({
  warnDays: string()
    .trim()
    .defined()
    .test(
      'range',
      FIELD_ERRORS.warnDaysOutOfRange,
      text => /^\d+$/.test(text) && Number(text) >= MIN_WARN_DAYS && Number(text) <= MAX_WARN_DAYS,
    ),
});

export function listUnfilledPlaceholders(text: string, placeholders: string[]): string[] {
  return placeholders.filter(placeholder => text.includes(placeholder));
}

export function buildNoticeSchema(placeholders: string[]): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test('min', FIELD_ERRORS.noticeTooShort, text => countCharacters(text) >= MIN_NOTICE_LENGTH)
    .test('max', FIELD_ERRORS.noticeTooLong, text => countCharacters(text) <= MAX_NOTICE_LENGTH)
    .test(
      'placeholders',
      FIELD_ERRORS.unfilledPlaceholder,
      text => listUnfilledPlaceholders(text, placeholders).length === 0,
    );
}

/** Ignores case, accents, spaces and punctuation, such as the two forms of the apostrophe. */
export function isBusinessNameTyped(text: string, businessName: string): boolean {
  return text.trim() !== '' && foldName(text) === foldName(businessName);
}
