import { type ServerEvent, subscribeToServerEvents } from '../../services/api/server-events';
import { baseApi, CACHE_TAGS, type CacheTag } from '../api/base-api';
import { businessApi } from '../api/business-api';
import { entitlementApi } from '../api/entitlement-api';
import { membersApi } from '../api/members-api';
import type { StoreThunk } from '../store';

const TAGS_BY_EVENT: Record<ServerEvent, readonly CacheTag[]> = {
  // Events sent while the socket was closed are lost.
  ready: CACHE_TAGS,
  members_changed: ['Members', 'Entitlement'],
  entitlement_changed: ['Entitlement'],
  business_changed: ['Business'],
  // Any request then renews the session, or learns that the sign-in code is no longer valid.
  session_ended: ['Business'],
};

/** Refetches the business, the entitlement and the members, and resolves when they have settled. */
export function refreshCache(): StoreThunk<Promise<void>> {
  return async dispatch => {
    const options = { forceRefetch: true, subscribe: false };
    await Promise.all([
      dispatch(businessApi.endpoints.getBusiness.initiate(undefined, options)),
      dispatch(entitlementApi.endpoints.getEntitlement.initiate(undefined, options)),
      dispatch(membersApi.endpoints.listMembers.initiate(undefined, options)),
    ]);
  };
}

/** Returns the function that stops the updates. */
export function startLiveUpdates(): StoreThunk<() => void> {
  return (dispatch, _, { apiClient, services }) =>
    subscribeToServerEvents(services.apiTransport, apiClient, event => {
      // A newer server may send an event type that this release does not know.
      dispatch(baseApi.util.invalidateTags([...(TAGS_BY_EVENT[event] ?? CACHE_TAGS)]));
    });
}
