import type { Unsubscribe } from './system';

export interface NetworkState {
  isConnected: boolean;
  isCellular: boolean;
}

export interface Connectivity {
  getState: () => Promise<NetworkState>;
  addListener: (onChange: (state: NetworkState) => void) => Unsubscribe;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: () => void;
  onClose: () => void;
}

/** A source for expo-image or expo-video. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface Transport {
  fetch: typeof fetch;
  /** Opens an authenticated WebSocket and returns the function that closes it. */
  openSocket: (url: string, token: string, handlers: SocketHandlers) => Unsubscribe;
  createMediaSource: (url: string, token: string) => MediaSource;
}
