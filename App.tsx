import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { ServicesContext } from './src/hooks/use-services';
import { AppShell } from './src/navigation/AppShell';
import { createAppStore } from './src/redux/store';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [persistor] = useState(() => persistStore(store));

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <AppShell />
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
