import type { TFunction } from 'i18next';
import {
  listUnfilledPlaceholders,
  MAX_WARN_DAYS,
  MIN_WARN_DAYS,
} from '../domain/forms/business-form';
import {
  type FieldErrorCode,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTICE_LENGTH,
  MIN_NOTICE_LENGTH,
} from '../domain/forms/validation';
import { NOTICE_PLACEHOLDERS } from './notice-templates';

const LIMITS = {
  maxCodeLength: MAX_CODE_LENGTH,
  maxNameLength: MAX_NAME_LENGTH,
  maxNoticeLength: MAX_NOTICE_LENGTH,
  maxWarnDays: MAX_WARN_DAYS,
  minNoticeLength: MIN_NOTICE_LENGTH,
  minWarnDays: MIN_WARN_DAYS,
};

export function describeFieldError(t: TFunction, errorCode: string, fieldText: string): string {
  const placeholders = listUnfilledPlaceholders(fieldText, NOTICE_PLACEHOLDERS).join(', ');
  return t(`validation.${errorCode as FieldErrorCode}`, { ...LIMITS, placeholders });
}
