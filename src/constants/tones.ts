import type { CheckResult } from '../domain/document';
import type { ExpiryStatus } from '../domain/expiry';
import type { Tone } from '../themes/colors';

export const STATUS_TONES: Record<ExpiryStatus, Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'error',
};

export const RESULT_TONES: Record<CheckResult, Tone> = {
  pass: 'success',
  warn: 'warning',
  fail: 'error',
};
