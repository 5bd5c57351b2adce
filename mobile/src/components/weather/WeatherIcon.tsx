import type { ReactElement } from 'react';

import type { WeatherSnapshot } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import { isSunUp } from '@/utils/sunTimes';
import { getSkyDetail } from '@/utils/weather';

import { SkyArtwork } from '../artwork/SkyArtwork';

interface WeatherIconProps {
  weather: WeatherSnapshot;
  size?: number;
  /** Replaces the sun with the moon when it is night there. */
  position?: Coordinates;
}

export function WeatherIcon({ weather, size = 24, position }: WeatherIconProps): ReactElement {
  const isNight = position !== undefined && !isSunUp(position, weather.time);
  return <SkyArtwork sky={getSkyDetail(weather)} isNight={isNight} size={size} />;
}
