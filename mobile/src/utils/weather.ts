import type { PressureTrend, Units, WeatherSnapshot } from '@/types/api';
import type { SkyCondition, WindStrength } from '@/types/catchFilter';

import { formatTemperature, formatWindSpeed } from './units';

type SkyReading = Pick<WeatherSnapshot, 'cloudCode' | 'weatherCode'>;
/** A finer SkyCondition, for display. */
export type SkyDetail = SkyCondition | 'fog' | 'snow' | 'thunder';

const MAX_CLEAR_OKTAS = 3;
const MAX_MIXED_OKTAS = 5;

const WMO_FOG_CODES = [45, 48];
const WMO_SNOW_CODES = [71, 73, 75, 77, 85, 86];
const WMO_FIRST_PRECIPITATION_CODE = 51;
const WMO_FIRST_THUNDER_CODE = 95;

const MIN_LIGHT_WIND_MS = 2;
const MIN_MODERATE_WIND_MS = 4;
const MIN_STRONG_WIND_MS = 7;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export const SKY_LABELS: Record<SkyCondition, string> = {
  clear: 'Clear',
  mixed: 'Mixed',
  overcast: 'Overcast',
  rain: 'Rain',
};

export const SKY_ICONS = {
  clear: 'sunny',
  mixed: 'partly-sunny',
  overcast: 'cloudy',
  rain: 'rainy',
  fog: 'cloudy',
  snow: 'snow',
  thunder: 'thunderstorm',
} as const satisfies Record<SkyDetail, string>;

const SKY_DESCRIPTIONS: Record<SkyDetail, string> = {
  ...SKY_LABELS,
  mixed: 'Partly cloudy',
  fog: 'Fog',
  snow: 'Snow',
  thunder: 'Storms',
};

export const WIND_STRENGTH_LABELS: Record<WindStrength, string> = {
  calm: 'Calm',
  light: 'Light wind',
  moderate: 'Moderate wind',
  strong: 'Strong wind',
};

export const PRESSURE_TREND_LABELS: Record<PressureTrend, string> = {
  falling: 'Falling',
  steady: 'Steady',
  rising: 'Rising',
};

export const PRESSURE_TREND_ICONS = {
  falling: 'trending-down',
  steady: 'arrow-forward',
  rising: 'trending-up',
} as const satisfies Record<PressureTrend, string>;

/** `rain` stands for any precipitation, and fog counts as `overcast`. */
export function getSkyCondition({ cloudCode, weatherCode }: SkyReading): SkyCondition {
  if (weatherCode >= WMO_FIRST_PRECIPITATION_CODE) {
    return 'rain';
  }
  if (cloudCode > MAX_MIXED_OKTAS || WMO_FOG_CODES.includes(weatherCode)) {
    return 'overcast';
  }
  return cloudCode > MAX_CLEAR_OKTAS ? 'mixed' : 'clear';
}

export function getSkyDetail(reading: SkyReading): SkyDetail {
  if (reading.weatherCode >= WMO_FIRST_THUNDER_CODE) {
    return 'thunder';
  }
  if (WMO_SNOW_CODES.includes(reading.weatherCode)) {
    return 'snow';
  }
  return WMO_FOG_CODES.includes(reading.weatherCode) ? 'fog' : getSkyCondition(reading);
}

export function describeSky(reading: SkyReading): string {
  return SKY_DESCRIPTIONS[getSkyDetail(reading)];
}

export function getWindStrength(windSpeedMs: number): WindStrength {
  if (windSpeedMs >= MIN_STRONG_WIND_MS) {
    return 'strong';
  }
  if (windSpeedMs >= MIN_MODERATE_WIND_MS) {
    return 'moderate';
  }
  return windSpeedMs >= MIN_LIGHT_WIND_MS ? 'light' : 'calm';
}

/** Returns the nearest of the eight compass points to a bearing from 0 to 360 degrees. */
export function getCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'N';
}

/** Example: `SW 11 mph`. */
export function formatWind(weather: WeatherSnapshot, units: Units): string {
  return `${getCompassPoint(weather.windDirDeg)} ${formatWindSpeed(weather.windSpeedMs, units)}`;
}

/** Example: `58° · SW 11 mph`. */
export function formatTemperatureAndWind(weather: WeatherSnapshot, units: Units): string {
  return `${formatTemperature(weather.airTempC, units)} · ${formatWind(weather, units)}`;
}
