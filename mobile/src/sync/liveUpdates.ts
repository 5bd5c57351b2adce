import type { DeviceServices } from '@/device/deviceServices';
import type { Unsubscribe } from '@/device/system';

import { getRetryDelayMs } from './backoff';

/** A socket can die without a close event, and some networks block sockets altogether. */
const POLL_INTERVAL_MS = 120_000;

/**
 * Calls `onChange` whenever the server may have changes: on each message, on each connection, since
 * messages are not replayed, and at a slow interval. Reconnects with backoff until unsubscribed.
 */
export function subscribeToLiveUpdates(
  { apiUrl, transport }: Pick<DeviceServices, 'apiUrl' | 'transport'>,
  token: string,
  onChange: () => void,
): Unsubscribe {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const pollTimer = setInterval(onChange, POLL_INTERVAL_MS);
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe;
  let failureCount = 0;
  let isSubscribed = true;

  function openSocket(): void {
    closeSocket = transport.openSocket(url, token, {
      onOpen() {
        failureCount = 0;
        onChange();
      },
      onMessage: onChange,
      onClose() {
        if (isSubscribed) {
          failureCount += 1;
          reconnectTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
        }
      },
    });
  }

  openSocket();
  return () => {
    isSubscribed = false;
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
