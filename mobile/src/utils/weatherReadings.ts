import type { Units, WeatherSnapshot } from '@/types/api';

import { formatPressureValue, formatWindSpeed, UNIT_SYMBOLS } from './units';
import { getCompassPoint, PRESSURE_TREND_LABELS } from './weather';

export interface Reading {
  label: string;
  value: string;
  detail: string;
}

export function getWindReading(weather: WeatherSnapshot, units: Units): Reading {
  return {
    label: 'Wind',
    value: formatWindSpeed(weather.windSpeedMs, units),
    detail: `From ${getCompassPoint(weather.windDirDeg)}`,
  };
}

export function getPressureReading(weather: WeatherSnapshot, units: Units): Reading {
  const trend = PRESSURE_TREND_LABELS[weather.pressureTrend].toLowerCase();
  return {
    label: 'Pressure',
    value: formatPressureValue(weather.pressureHpa, units),
    detail: `${UNIT_SYMBOLS[units].pressure}, ${trend}`,
  };
}
