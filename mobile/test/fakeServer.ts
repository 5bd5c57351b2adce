import type { Connectivity, SocketHandlers, Transport } from '@/device/network';
import type { Catalog, Change, ErrorCode, PullPage, User } from '@/types/api';

import { UNREACHABLE_TRANSPORT } from './createHeadlessServices';

type RouteHandler = (request: Request) => Response | Promise<Response>;

/**
 * Scripted responses for one user: it accepts every change and resolves no conflict. Tests of the
 * protocol itself run against the real server, in e2e/sync.
 */
export interface FakeServer {
  user: User;
  /** Every request so far, such as `POST /sync`. */
  requestedRoutes: string[];
  pushedChanges: Change[];
  /** Each pull takes the first of these, and gets an empty page when there is none. */
  queuedPages: Partial<PullPage>[];
  openSockets: Set<SocketHandlers>;
  /** Replaces the handler of a route. Without `handler`, restores the default. */
  setRoute: (route: string, handler?: RouteHandler) => void;
  /** Awaits `work` before answering the route's next request. */
  runDuringNextRequest: (route: string, work: (request: Request) => unknown) => void;
  transport: Transport;
}

export function getRoute(request: Request): string {
  return `${request.method} ${new URL(request.url).pathname}`;
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status });
}

export function sendUnavailable(): Response {
  return createErrorResponse(503, 'unavailable');
}

/** A handler that never answers, like a connection with one bar of signal. */
export function hangRequest(): Promise<Response> {
  return new Promise(() => undefined);
}

function createDefaultRoutes(server: FakeServer, catalog: Catalog): Record<string, RouteHandler> {
  const sendNoContent = (): Response => new Response(null, { status: 204 });
  const catalogEtag = '"catalog-1"';
  return {
    'POST /auth/request': sendNoContent,
    'POST /auth/verify': () => Response.json({ token: 'test-token', user: server.user }),
    'POST /auth/logout': sendNoContent,
    'GET /me': () => Response.json(server.user),
    'DELETE /me': sendNoContent,
    'GET /catalog': (request) =>
      request.headers.get('If-None-Match') === catalogEtag
        ? new Response(null, { status: 304 })
        : Response.json(catalog, { headers: { ETag: catalogEtag } }),
    'POST /sync': async (request) => {
      const { changes } = (await request.json()) as { changes: Change[] };
      server.pushedChanges.push(...changes);
      const results = changes.map(({ mutationId }) => ({ mutationId, status: 'applied' }));
      return Response.json({ results });
    },
    'GET /sync': () =>
      Response.json({
        cursor: 'test-cursor',
        hasMore: false,
        user: server.user,
        lakes: [],
        catches: [],
        confidenceBaits: [],
        preferences: [],
        plans: [],
        ...server.queuedPages.shift(),
      } satisfies PullPage),
  };
}

/** A route without a handler answers 503. Requests fail while `connectivity` is disconnected. */
export function createFakeServer(
  user: User,
  catalog: Catalog,
  connectivity: Connectivity,
): FakeServer {
  const customRoutes = new Map<string, RouteHandler | undefined>();
  const pendingWork = new Map<string, (request: Request) => unknown>();
  const server: FakeServer = {
    user,
    requestedRoutes: [],
    pushedChanges: [],
    queuedPages: [],
    openSockets: new Set(),
    setRoute: (route, handler) => customRoutes.set(route, handler),
    runDuringNextRequest: (route, work) => pendingWork.set(route, work),
    transport: {
      ...UNREACHABLE_TRANSPORT,
      async fetch(input) {
        if (!(await connectivity.getState()).isConnected) {
          return UNREACHABLE_TRANSPORT.fetch(input);
        }
        const request = input as Request;
        const route = getRoute(request);
        server.requestedRoutes.push(route);
        const work = pendingWork.get(route);
        pendingWork.delete(route);
        await work?.(request);
        const handler = customRoutes.get(route) ?? createDefaultRoutes(server, catalog)[route];
        return handler ? handler(request) : sendUnavailable();
      },
      openSocket(_url, _token, handlers) {
        server.openSockets.add(handlers);
        return () => server.openSockets.delete(handlers);
      },
    },
  };
  return server;
}
