import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/utils/time';

import { useDevice } from './useDevice';

/** Returns the time, updated at the start of each minute and on return to the foreground. */
export function useCurrentTimeMs(): number {
  const { clock, lifecycle } = useDevice();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
    }
    function updateTime(): void {
      clearTimeout(timer);
      setTimeMs(clock.getTimeMs());
      scheduleUpdate();
    }

    scheduleUpdate();
    const removeListener = lifecycle.addForegroundListener(updateTime);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [clock, lifecycle]);

  return timeMs;
}
