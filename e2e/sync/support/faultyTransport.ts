import { WebSocket } from 'ws';

import type { Transport } from '@/device/network';

import { UNREACHABLE_TRANSPORT } from '../../../mobile/test/createHeadlessServices';
import { getRoute, hangRequest } from '../../../mobile/test/fakeServer';

export type Fault = 'dropRequest' | 'loseResponse' | 'hang';

/** Real HTTP and WebSocket connections with injected faults. */
export interface FaultyTransport extends Transport {
  /** Every request so far, such as `POST /sync`. */
  requestedRoutes: string[];
  selectFault: (route: string) => Fault | undefined;
}

function openSocket(...[url, token, handlers]: Parameters<Transport['openSocket']>): () => void {
  const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  socket
    .on('open', handlers.onOpen)
    .on('message', handlers.onMessage)
    .on('close', handlers.onClose);
  // A close event follows every error.
  socket.on('error', () => undefined);
  return () => socket.terminate();
}

/** Without `hasSocket`, a device pulls only after its own changes or when a test syncs it. */
export function createFaultyTransport(hasSocket: boolean): FaultyTransport {
  const transport: FaultyTransport = {
    ...UNREACHABLE_TRANSPORT,
    ...(hasSocket && { openSocket }),
    requestedRoutes: [],
    selectFault: () => undefined,
    async fetch(input) {
      const request = input as Request;
      const route = getRoute(request);
      transport.requestedRoutes.push(route);
      switch (transport.selectFault(route)) {
        case 'hang':
          return hangRequest();
        case 'dropRequest':
          throw new TypeError(`request ${route} was dropped`);
        case 'loseResponse':
          await (await fetch(request)).arrayBuffer();
          throw new TypeError(`response to ${route} was lost`);
        case undefined:
          return fetch(request);
      }
    },
  };
  return transport;
}
