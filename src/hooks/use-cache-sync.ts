import { useEffect, useState } from 'react';
import { useGetEntitlementQuery } from '../redux/api/entitlement-api';
import { useListMembersQuery } from '../redux/api/members-api';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import { selectIsOffline, selectToday } from '../redux/selectors';
import { connectionLost } from '../redux/slices/connection-slice';
import { refreshCache, startLiveUpdates } from '../redux/thunks/sync';
import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';

const OFFLINE_RETRY_INTERVAL_MS = 30_000;

/** Keeps the cache current: on launch, foreground, midnight, reconnection and live events. */
export function useCacheSync(): void {
  const dispatch = useStoreDispatch();
  const { network } = useServices();
  const isForeground = useIsForeground();
  const isOffline = useStoreSelector(selectIsOffline);
  const today = useStoreSelector(selectToday);
  const [hasNetwork, setHasNetwork] = useState(true);
  useListMembersQuery();
  useGetEntitlementQuery();

  useEffect(() => {
    if (isForeground) {
      dispatch(refreshCache());
    }
  }, [dispatch, isForeground, today]);

  // A timeout or a 5xx response is followed by no reconnection event.
  useEffect(() => {
    if (!isForeground || !isOffline) {
      return;
    }
    const timer = setInterval(() => dispatch(refreshCache()), OFFLINE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isOffline]);

  useEffect(
    () => (isForeground && hasNetwork ? dispatch(startLiveUpdates()) : undefined),
    [dispatch, hasNetwork, isForeground],
  );

  useEffect(
    () =>
      network.subscribeToConnection(isConnected => {
        setHasNetwork(isConnected);
        if (isConnected) {
          dispatch(refreshCache());
        } else {
          dispatch(connectionLost());
        }
      }),
    [dispatch, network],
  );
}
