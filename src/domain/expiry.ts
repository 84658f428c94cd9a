import { countDaysBetween, type IsoDate } from './dates';

export const DEFAULT_WARN_DAYS = 30;

export type ExpiryStatus = 'valid' | 'expiring' | 'expired';

export function getExpiryStatus(
  expiryDate: IsoDate,
  today: IsoDate,
  warnDays: number,
): ExpiryStatus {
  if (expiryDate < today) {
    return 'expired';
  }
  return countDaysBetween(today, expiryDate) <= warnDays ? 'expiring' : 'valid';
}
