import type { TFunction } from 'i18next';
import { formatDate } from '../domain/date-text';
import { countDaysBetween, type IsoDate, NO_EXPIRY_DATE } from '../domain/dates';
import type { ExpiryStatus } from '../domain/expiry';

const MAX_RELATIVE_DAYS = 60;

export function formatExpiryDate(t: TFunction, expiryDate: IsoDate): string {
  return expiryDate === NO_EXPIRY_DATE ? t('fields.hasNoExpiry') : formatDate(expiryDate);
}

export function describeValidity(
  t: TFunction,
  expiryDate: IsoDate,
  status: ExpiryStatus,
  today: IsoDate,
): string {
  const count = Math.abs(countDaysBetween(today, expiryDate));
  switch (status) {
    case 'expired':
      return count > MAX_RELATIVE_DAYS
        ? t('validity.expiredOn', { date: formatDate(expiryDate) })
        : t('validity.expiredAgo', { count });
    case 'expiring':
      return count === 0 ? t('validity.expiresToday') : t('validity.expiresIn', { count });
    case 'valid':
      return expiryDate === NO_EXPIRY_DATE
        ? t('validity.unlimited')
        : t('validity.until', { date: formatDate(expiryDate) });
  }
}
