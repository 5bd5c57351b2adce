import type { KeyValueStorage } from '@/device/storage';

export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${keyPrefix}:${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${keyPrefix}:${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${keyPrefix}:${key}`)),
  };
}
