import { persistStore } from 'redux-persist';
import { businessApi } from '../../src/redux/api/business-api';
import { entitlementApi } from '../../src/redux/api/entitlement-api';
import { membersApi } from '../../src/redux/api/members-api';
import { sessionStarted } from '../../src/redux/session-actions';
import { createAppStore } from '../../src/redux/store';
import type { Credentials } from '../../src/services/api/credential-store';
import type { Services } from '../../src/services/services';
import { createApiServices, flushTasks } from './api-client';
import { buildBusiness, buildEntitlement, buildMember } from './builders';
import { FakeStorage } from './fake-storage';

export const MEMBER = buildMember();
export const SIGNATURE_PNG = 'iVBORw0KGgo=';

/** The services that the store uses, with a server whose register holds `MEMBER`. */
export function createStoreServices(credentials?: Credentials | null) {
  const services = {
    ...createApiServices(credentials),
    notifications: { cancelAll: jest.fn() },
    sharing: { removeSharedFiles: jest.fn() },
    stateStorage: new FakeStorage(),
  };
  const consent = { ...MEMBER.consent, signaturePng: SIGNATURE_PNG };
  services.apiTransport.setRoute('GET /business', buildBusiness());
  services.apiTransport.setRoute('GET /entitlement', buildEntitlement());
  services.apiTransport.setRoute('GET /members', [MEMBER]);
  services.apiTransport.setRoute('GET /members/:id', { ...MEMBER, consent });
  return services;
}

/** Creates a store and rehydrates it. Pass the `services` of another store to simulate a restart. */
export async function launchStore(services = createStoreServices()) {
  const store = createAppStore(services as unknown as Services);
  persistStore(store);
  await flushTasks();
  return {
    ...store,
    services,
    transport: services.apiTransport,
    dumpStateAndStorage: () =>
      JSON.stringify(store.getState()) + services.stateStorage.dumpValues(),
  };
}

/** Also subscribes to the queries that the app keeps open, and empties the request log. */
export async function launchSignedInStore() {
  const store = await launchStore();
  store.dispatch(sessionStarted({ codeSource: 'typed' }));
  store.dispatch(businessApi.endpoints.getBusiness.initiate());
  store.dispatch(entitlementApi.endpoints.getEntitlement.initiate());
  store.dispatch(membersApi.endpoints.listMembers.initiate());
  store.dispatch(membersApi.endpoints.getMember.initiate(MEMBER.id, { subscribe: false }));
  await flushTasks();
  store.transport.requests.length = 0;
  return store;
}
