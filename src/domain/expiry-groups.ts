import type { Member } from '../types/api';
import type { IsoDate } from './dates';
import { type ExpiryStatus, getExpiryStatus } from './expiry';
import { getExpiryDate } from './member';
import { compareText } from './ordering';

export interface ExpiryGroups {
  expired: Member[];
  expiring: Member[];
}

/** Each group lists the earliest expiry date first. */
export function groupByExpiry(members: Member[], today: IsoDate, warnDays: number): ExpiryGroups {
  const listMembers = (status: ExpiryStatus): Member[] =>
    members
      .filter(member => getExpiryStatus(getExpiryDate(member), today, warnDays) === status)
      .sort((first, second) => compareText(getExpiryDate(first), getExpiryDate(second)));
  return { expired: listMembers('expired'), expiring: listMembers('expiring') };
}
