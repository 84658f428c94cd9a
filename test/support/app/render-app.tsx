import { fireEvent, render, screen } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { App } from '../../../App';
import { sessionStarted } from '../../../src/redux/session-actions';
import { createAppStore } from '../../../src/redux/store';
import { CredentialStore } from '../../../src/services/api/credential-store';
import { flushTasks } from '../api-client';
import { type ServerData, SIGN_IN_CODE, TOKENS } from './fake-server';
import { createFakeServices, type FakeServices } from './fake-services';
import { flushUpdates } from './interactions';
import { INSETS, WINDOW } from './phone';
import { listHostElements } from './queries';

export async function storeCredentials({ secretStorage }: FakeServices) {
  await new CredentialStore(secretStorage).saveCredentials({
    signInCode: SIGN_IN_CODE,
    tokens: TOKENS,
  });
}

/** The services of a device that has a session and an empty cache. */
export async function createSignedInServices(serverData?: ServerData) {
  const services = createFakeServices(serverData);
  await storeCredentials(services);
  const store = createAppStore(services);
  persistStore(store);
  await flushTasks();
  store.dispatch(sessionStarted({ codeSource: 'typed' }));
  await flushTasks();
  return services;
}

export async function renderApp(services: FakeServices) {
  await render(<App services={services} />);
  const [safeAreaProvider] = listHostElements('RNCSafeAreaProvider');
  await fireEvent(safeAreaProvider, 'insetsChange', {
    nativeEvent: { insets: INSETS, frame: WINDOW },
  });
  await flushUpdates();
  return services;
}

export async function renderSignedInApp(serverData?: ServerData) {
  return renderApp(await createSignedInServices(serverData));
}

/** Only what `services` stored survives. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  await renderApp(services);
}
