import { AppState } from 'react-native';

import type { AppLifecycle, Clock } from '../system';

export const clock: Clock = { getTimeMs: () => Date.now() };

export const lifecycle: AppLifecycle = {
  addForegroundListener(onChange) {
    // iOS reports `inactive` during a permission prompt, while the app is still in the foreground.
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
