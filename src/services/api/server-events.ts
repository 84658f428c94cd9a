import type { ApiClient } from './api-client';
import type { ApiTransport } from './transport';

const SESSION_REFUSED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type ServerEvent =
  'ready' | 'members_changed' | 'entitlement_changed' | 'business_changed' | 'session_ended';

// The token travels in a message because proxies log URLs.
async function authenticateSocket(socket: WebSocket, apiClient: ApiClient): Promise<void> {
  try {
    socket.send(JSON.stringify({ accessToken: await apiClient.getAccessToken() }));
  } catch {
    socket.close();
  }
}

/** Keeps a socket open, reconnecting with exponential backoff, until the result is called. */
export function subscribeToServerEvents(
  transport: ApiTransport,
  apiClient: ApiClient,
  listener: (event: ServerEvent) => void,
): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function openSocket(): void {
    socket = transport.openEventSocket();
    socket.onopen = () => authenticateSocket(socket, apiClient);
    socket.onmessage = message => {
      const event: ServerEvent = JSON.parse(message.data).type;
      if (event === 'ready') {
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
      listener(event);
    };
    socket.onclose = ({ code }) => {
      retryTimer = setTimeout(openSocket, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      if (code === SESSION_REFUSED_CLOSE_CODE) {
        listener('session_ended');
      }
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
