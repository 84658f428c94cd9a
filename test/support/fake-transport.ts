import axios, {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ApiTransport } from '../../src/services/api/transport';
import type { ErrorResponse } from '../../src/types/api';

interface FakeRequest {
  /** The method and the path, such as `DELETE /members/member-1`. */
  route: string;
  body: Record<string, unknown> | undefined;
  accessToken: string | undefined;
}

/** Returns a response body, a failure from one of the builders below, or a promise of either. */
type RouteHandler = (request: FakeRequest) => unknown;

class FakeFailure {
  constructor(readonly response?: { status: number; data: unknown }) {}
}

export function buildErrorResponse(status: number, code: ErrorResponse['code']) {
  return new FakeFailure({ status, data: { code, detail: `Fake ${code}.` } });
}

export function buildNetworkFailure() {
  return new FakeFailure();
}

/** Give `promise` to a route. Its requests stay pending until `resolve` supplies the response. */
export function createDeferredResponse() {
  let resolve!: (response?: unknown) => void;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** The `emit` methods play the server's side. */
export class FakeSocket {
  onopen: (() => unknown) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.emitClose(1000);
  }

  async emitOpen() {
    await this.onopen?.();
  }

  emitEvent(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }

  emitClose(code = 1006) {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({ code });
    }
  }
}

function isRouteMatch(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

/** Answers each request from scripted routes. It implements no rule of the server. */
export class FakeTransport implements ApiTransport {
  readonly httpClient = axios.create({
    adapter: config =>
      new Promise((resolve, reject) => {
        const rejectAsCanceled = () => reject(new CanceledError());
        config.signal?.addEventListener?.('abort', rejectAsCanceled);
        this.answerRequest(config)
          .then(resolve, reject)
          .then(() => config.signal?.removeEventListener?.('abort', rejectAsCanceled));
      }),
  });
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  private readonly routes: { pattern: string; handler: RouteHandler }[] = [];

  /**
   * `pattern` may have parameters, as in `GET /members/:id`; the latest match wins. Each response
   * or handler answers one request, and the last answers all the rest.
   */
  setRoute(pattern: string, ...responses: (RouteHandler | object | null)[]) {
    const handler: RouteHandler = request => {
      const response = responses.length > 1 ? responses.shift() : responses[0];
      return typeof response === 'function' ? response(request) : response;
    };
    this.routes.unshift({ pattern, handler });
  }

  listRequests(pattern: string) {
    return this.requests.filter(({ route }) => isRouteMatch(pattern, route));
  }

  openEventSocket() {
    const socket = new FakeSocket();
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }

  private async answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data ? JSON.parse(config.data) : undefined,
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const route = this.routes.find(({ pattern }) => isRouteMatch(pattern, request.route));
    if (!route) {
      throw new Error(`FakeTransport has no route for "${request.route}".`);
    }

    const result = await route.handler(request);
    const baseResponse = { statusText: '', headers: {}, config };
    if (result instanceof FakeFailure) {
      const response = result.response && { ...baseResponse, ...result.response };
      throw new AxiosError(`${request.route} failed.`, undefined, config, undefined, response);
    }
    return { ...baseResponse, status: 200, data: result ? JSON.stringify(result) : '' };
  }
}
