import { useStoreSelector } from '../redux/hooks';
import { selectBusiness } from '../redux/selectors';
import type { Business } from '../types/api';

/** For the screens that the navigator mounts only once a business is loaded. */
export function useBusiness(): Business {
  const business = useStoreSelector(selectBusiness);
  if (!business) {
    throw new Error('useBusiness was called while state.business.details is null.');
  }
  return business;
}
