import type { Units, WeatherSnapshot } from '@/types/api';

import { formatWindSpeed } from './units';
import { getCompassPoint } from './weather';

/** Example: `SW 11 mph`. */
export function formatWind(weather: WeatherSnapshot, units: Units): string {
  return `${getCompassPoint(weather.windDirDeg)} ${formatWindSpeed(weather.windSpeedMs, units)}`;
}
