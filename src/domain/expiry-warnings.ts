import moment from 'moment';
import { addDays, type IsoDate, NO_EXPIRY_DATE } from './dates';

const WARNING_HOUR = 9;
// Android keeps at most 50 pending notifications, and iOS 64.
const MAX_WARNING_COUNT = 25;

export interface ExpiryWarning {
  date: IsoDate;
  /** 09:00 of `date` in the device's time zone. */
  timestamp: number;
  expiringCount: number;
  expiredCount: number;
}

function getWarningTimestamp(date: IsoDate): number {
  return moment(date).hour(WARNING_HOUR).valueOf();
}

/**
 * Lists the next dates on which a document starts expiring or becomes expired. `today` is listed
 * after 09:00 too: Android may not have delivered its warning yet, and omitting it would cancel it.
 */
export function planExpiryWarnings(
  expiryDates: IsoDate[],
  warnDays: number,
  today: IsoDate,
): ExpiryWarning[] {
  const finiteDates = expiryDates.filter(date => date !== NO_EXPIRY_DATE);
  const expiringDates = finiteDates.map(date => addDays(date, -warnDays));
  const expiredDates = finiteDates.map(date => addDays(date, 1));

  return [...new Set([...expiringDates, ...expiredDates])]
    .filter(date => date >= today)
    .sort()
    .slice(0, MAX_WARNING_COUNT)
    .map(date => ({
      date,
      timestamp: getWarningTimestamp(date),
      expiringCount: expiringDates.filter(expiringDate => expiringDate === date).length,
      expiredCount: expiredDates.filter(expiredDate => expiredDate === date).length,
    }));
}
