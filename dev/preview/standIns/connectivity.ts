import { connectivity as expoConnectivity } from '@/device/expo/connectivity';
import type { Connectivity, NetworkState } from '@/device/network';

/** The Network Information API. Only Chromium has it, and only on a phone does it have `type`. */
const { connection } = navigator as Navigator & { connection?: EventTarget & { type?: string } };

async function getState(): Promise<NetworkState> {
  return { ...(await expoConnectivity.getState()), isCellular: connection?.type === 'cellular' };
}

/** Adds the connection type, which expo-network never reports in a browser. */
export const connectivity: Connectivity = {
  getState,
  addListener(onChange) {
    const emitState = (): void => void getState().then(onChange);
    const removeExpoListener = expoConnectivity.addListener(emitState);
    connection?.addEventListener('typechange', emitState);
    return () => {
      removeExpoListener();
      connection?.removeEventListener('typechange', emitState);
    };
  },
};
