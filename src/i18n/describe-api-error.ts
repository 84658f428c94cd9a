import type { ParseKeys, TFunction } from 'i18next';
import type { ApiErrorCode } from '../services/api/api-error';

const MESSAGE_KEYS: Record<string, ParseKeys | undefined> = {
  offline: 'errors.offline',
  throttled: 'errors.throttled',
  validation_error: 'errors.validation',
  payload_too_large: 'errors.tooLarge',
  not_found: 'errors.memberDeleted',
  member_deleted: 'errors.memberDeleted',
  duplicate_member: 'errors.duplicate',
  document_on_file: 'errors.documentOnFile',
  document_not_current: 'errors.documentReplaced',
  invalid_receipt: 'errors.invalidReceipt',
  receipt_in_use: 'errors.receiptInUse',
  no_active_plan: 'errors.noActivePlan',
} satisfies Partial<Record<ApiErrorCode, ParseKeys>>;

export function describeApiError(t: TFunction, { code = '' }: { code?: string }): string {
  return t(MESSAGE_KEYS[code] ?? 'errors.unexpected');
}
