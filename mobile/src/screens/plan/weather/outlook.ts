import type { WeatherSnapshot } from '@/types/api';
import { formatInZone } from '@/utils/time';
import { describeSky, getSkyCondition, getSkyDetail, getWindStrength } from '@/utils/weather';

/** Exceeds the daily pressure tide of 1 to 3 hPa. */
const FRONT_PRESSURE_CHANGE_HPA = 4;

interface Outlook {
  headline: string;
  advice: string;
}

export function formatHour({ time }: WeatherSnapshot, timeZone: string): string {
  return formatInZone(time, timeZone, 'h A');
}

/** Names the event in `hours` that matters most to an angler, safety first. */
export function describeOutlook(hours: WeatherSnapshot[], timeZone: string): Outlook {
  const stormHour = hours.find((hour) => getSkyDetail(hour) === 'thunder');
  if (stormHour) {
    return {
      headline: `Storms around ${formatHour(stormHour, timeZone)}.`,
      advice: 'Stay close to the ramp.',
    };
  }
  const windyHour = hours.find((hour) => getWindStrength(hour.windSpeedMs) === 'strong');
  if (windyHour) {
    return {
      headline: `Strong wind from ${formatHour(windyHour, timeZone)}.`,
      advice: 'Expect rough open water.',
    };
  }
  const pressureChangeHpa = (hours.at(-1)?.pressureHpa ?? 0) - (hours[0]?.pressureHpa ?? 0);
  if (pressureChangeHpa <= -FRONT_PRESSURE_CHANGE_HPA) {
    return { headline: 'A front is on the way.', advice: 'Bass often feed ahead of it.' };
  }
  if (pressureChangeHpa >= FRONT_PRESSURE_CHANGE_HPA) {
    return {
      headline: 'High pressure is building.',
      advice: 'Expect bass to hold tight to cover.',
    };
  }
  const rainHour = hours.find((hour) => getSkyCondition(hour) === 'rain');
  if (rainHour) {
    return {
      headline: `${describeSky(rainHour)} around ${formatHour(rainHour, timeZone)}.`,
      advice: 'Pack the rain suit.',
    };
  }
  return { headline: 'Settled weather.', advice: 'Trust the pattern.' };
}
