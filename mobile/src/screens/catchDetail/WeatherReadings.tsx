import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { WeatherAttribution } from '@/components/WeatherAttribution';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { Units, WeatherSnapshot } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import {
  formatPressureValue,
  formatTemperature,
  formatWindSpeed,
  UNIT_SYMBOLS,
} from '@/utils/units';
import { describeSky, getCompassPoint, PRESSURE_TREND_LABELS } from '@/utils/weather';

interface Reading {
  label: string;
  value: string;
  detail: string;
}

function getWaterReading(
  measuredC: number | undefined,
  weather: WeatherSnapshot,
  units: Units,
): Reading {
  const tempC = measuredC ?? weather.estimatedWaterTempC;
  if (tempC === undefined) {
    return { label: 'Water', value: '–', detail: 'Unknown' };
  }
  const detail = measuredC === undefined ? 'Estimated' : 'Measured';
  return { label: 'Water', value: formatTemperature(tempC, units), detail };
}

export function WeatherReadings({ record }: { record: CatchRecord }): ReactElement {
  const { weather } = record;
  const units = useUnits();
  const isNarrow = useIsNarrow();
  if (!weather) {
    return (
      <View className="flex-row items-center gap-3">
        <IconTile icon="partly-sunny" />
        <AppText color="muted" className="flex-1">
          {record.syncState === 'synced'
            ? 'No weather for that hour yet.'
            : 'Weather is added once it syncs.'}
        </AppText>
      </View>
    );
  }
  const trend = PRESSURE_TREND_LABELS[weather.pressureTrend].toLowerCase();
  const readings: Reading[] = [
    {
      label: 'Air',
      value: formatTemperature(weather.airTempC, units),
      detail: describeSky(weather),
    },
    getWaterReading(record.waterTempC, weather, units),
    {
      label: 'Wind',
      value: formatWindSpeed(weather.windSpeedMs, units),
      detail: `From ${getCompassPoint(weather.windDirDeg)}`,
    },
    {
      label: 'Pressure',
      value: formatPressureValue(weather.pressureHpa, units),
      detail: `${UNIT_SYMBOLS[units].pressure}, ${trend}`,
    },
  ];
  return (
    <View className="gap-2 px-1">
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {readings.map(({ label, value, detail }) => (
          <View key={label} accessible className={isNarrow ? 'w-1/2' : ''}>
            <AppText variant="overline" color="muted">
              {label}
            </AppText>
            <AppText variant="subheading">{value}</AppText>
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          </View>
        ))}
      </View>
      <View className="self-end">
        <WeatherAttribution attribution={weather.attribution} />
      </View>
    </View>
  );
}
