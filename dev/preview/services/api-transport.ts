import { AxiosError } from 'axios';
import { type ApiTransport, createApiTransport } from '../../../src/services/api/transport';
import { isConnected, network } from './network';

const API_URL: string = import.meta.env.VITE_API_URL ?? 'http://localhost:8000';

/** The real transport, except that requests and sockets fail while the preview is offline. */
export function createPreviewApiTransport(): ApiTransport {
  const { httpClient, openEventSocket } = createApiTransport(API_URL);

  httpClient.interceptors.request.use(config => {
    if (!isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });

  return {
    httpClient,
    openEventSocket() {
      const socket = openEventSocket();
      const unsubscribe = network.subscribeToConnection(isOnline => {
        if (!isOnline) {
          socket.close();
        }
      });
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
