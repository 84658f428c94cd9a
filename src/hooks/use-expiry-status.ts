import type { IsoDate } from '../domain/dates';
import { type ExpiryStatus, getExpiryStatus } from '../domain/expiry';
import { useStoreSelector } from '../redux/hooks';
import { selectToday, selectWarnDays } from '../redux/selectors';

export function useExpiryStatus(expiryDate: IsoDate): ExpiryStatus {
  return useStoreSelector(state =>
    getExpiryStatus(expiryDate, selectToday(state), selectWarnDays(state)),
  );
}
