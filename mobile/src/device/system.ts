export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}

export interface AppLifecycle {
  addForegroundListener: (onChange: (isForeground: boolean) => void) => Unsubscribe;
}
