import { createApiTransport } from '../../../src/services/api/transport';

describe('createApiTransport', () => {
  it('sets a request timeout of 15 seconds', () => {
    expect(createApiTransport('https://example.test').httpClient.defaults.timeout).toBe(15_000);
  });

  it.each([
    ['https://example.test', 'wss://example.test/events'],
    ['https://example.test/api/', 'wss://example.test/api/events'],
    ['http://example.test:8000', 'ws://example.test:8000/events'],
  ])('opens the event socket of %s at %s', (apiUrl, expectedUrl) => {
    const createSocket = jest.fn();
    Object.assign(globalThis, { WebSocket: createSocket });

    createApiTransport(apiUrl).openEventSocket();

    expect(createSocket).toHaveBeenCalledWith(expectedUrl);
  });
});
