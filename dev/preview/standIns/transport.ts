import type { Transport } from '@/device/network';

/** A browser sets no headers on a WebSocket, image or video. Only the dev server reads `token`. */
function addTokenParameter(url: string, token: string): string {
  return `${url}?token=${encodeURIComponent(token)}`;
}

export const transport: Transport = {
  fetch: (input, init) => fetch(input, init),
  openSocket(url, token, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(addTokenParameter(url, token));
    socket.addEventListener('open', onOpen);
    socket.addEventListener('message', onMessage);
    socket.addEventListener('close', onClose);
    return () => socket.close();
  },
  createMediaSource: (url, token) => ({ uri: addTokenParameter(url, token) }),
};
