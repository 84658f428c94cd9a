import moment from 'moment';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type IsoDate = string;

/** The expiry date stored for a document that never expires. */
export const NO_EXPIRY_DATE: IsoDate = '9999-01-01';

const ISO_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | number | string): IsoDate {
  return moment(instant).format(ISO_FORMAT);
}

/** Returns null when `year`, `month` (1 to 12) and `day` are not a calendar date. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate | null {
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() ? date.format(ISO_FORMAT) : null;
}

/** Avoids moment's slow parser: notification planning calls this twice per member. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const timestamp = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().split('T')[0];
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function countYearsBetween(startDate: IsoDate, endDate: IsoDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'years');
}
