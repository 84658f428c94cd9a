import moment from 'moment';
import { buildIsoDate, getLocalDate, type IsoDate } from './dates';

const DAY_FIRST_PATTERN = /^(\d{1,2})\/(\d{1,2})\/(\d{4})\/?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})\/(\d{1,2})\/(\d{1,2})\/?$/;
/** A date whose day or month was deleted, such as `/03/1992` or `14//1992`. */
const EMPTY_SEGMENT_PATTERN = /^(\d*\/)?\/\d/;

export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

/** Formats the calendar date of `instant` in the device's time zone. */
export function formatInstantDate(instant: number | string): string {
  return formatDate(getLocalDate(instant));
}

export function formatTime(timestamp: number): string {
  return moment(timestamp).format('HH:mm');
}

/** Rewrites typed or pasted text as `dd/mm/yyyy`, adding the slashes that a numeric keypad lacks. */
export function maskDateText(text: string): string {
  if (EMPTY_SEGMENT_PATTERN.test(text)) {
    return text;
  }
  const slashedText = text.replace(/^\D+/, '').replace(/\D+/g, '/');
  if (slashedText.split('/').length > 2) {
    return slashedText.replace(YEAR_FIRST_PATTERN, '$3/$2/$1');
  }
  return slashedText.replace(/^(\d{2})(\d)/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2');
}

/** Returns null unless `text` is a calendar date with a four-digit year. */
export function parseDateText(text: string): IsoDate | null {
  const match = DAY_FIRST_PATTERN.exec(maskDateText(text));
  return match && buildIsoDate(Number(match[3]), Number(match[2]), Number(match[1]));
}
