import type { Transport } from '../network';

/** React Native's WebSocket takes a third argument, which the DOM type definitions lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

function createAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export const transport: Transport = {
  fetch: (input, init) => fetch(input, init),
  openSocket(url, token, { onOpen, onMessage, onClose }) {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
    const socket = new NativeWebSocket(url, undefined, {
      headers: createAuthorizationHeaders(token),
    });
    socket.onopen = onOpen;
    socket.onmessage = onMessage;
    socket.onclose = onClose;
    return () => socket.close();
  },
  createMediaSource: (url, token) => ({ uri: url, headers: createAuthorizationHeaders(token) }),
};
