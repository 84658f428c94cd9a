import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The connections to the server, without authentication. */
export interface ApiTransport {
  httpClient: AxiosInstance;
  openEventSocket(): WebSocket;
}

export function createApiTransport(apiUrl: string): ApiTransport {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const eventsUrl = httpClient.getUri({ url: '/events' }).replace(/^http/, 'ws');
  return { httpClient, openEventSocket: () => new WebSocket(eventsUrl) };
}
