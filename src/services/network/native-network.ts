import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network';

export function createNativeNetwork(healthUrl: string): Network {
  // By default NetInfo polls a Google address. A failed request already shows that the server is
  // unreachable, so the probe stays off and only the system's connection state is reported.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });

  return {
    subscribeToConnection(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also emits changes of signal strength, and null while the state is unknown.
      return NetInfo.addEventListener(state => {
        const isConnected = state.isConnected ?? true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
