import type { Page } from '@playwright/test';
import { API_URL } from './environment';

const CACHED_PATHS = ['/business', '/entitlement', '/members'];

/** The server processes the next POST to `urlPath`, but the app receives a network error. */
export async function dropNextPostResponse(page: Page, urlPath: string): Promise<void> {
  let isDropped = false;
  await page.route(`${API_URL}${urlPath}`, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      await route.fallback();
      return;
    }
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** The result collects each HTTP request (URL, headers and body) and each sent WebSocket frame. */
export function recordOutgoingMessages(page: Page): string[] {
  const messages: string[] = [];
  page.context().on('request', request => {
    messages.push([request.url(), JSON.stringify(request.headers()), request.postData()].join(' '));
  });
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => messages.push(payload.toString())),
  );
  return messages;
}

/**
 * Call it before the socket opens. It resolves after the refetch that follows the `ready` event,
 * so that a later change can reach the app only through an event.
 */
export async function waitForLiveUpdates(page: Page): Promise<void> {
  let isSocketReady = false;
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      isSocketReady ||= JSON.parse(payload.toString()).type === 'ready';
    }),
  );
  const requests = await Promise.all(
    CACHED_PATHS.map(urlPath =>
      page.waitForRequest(request => isSocketReady && request.url() === `${API_URL}${urlPath}`),
    ),
  );
  await Promise.all(requests.map(request => request.response()));
}
