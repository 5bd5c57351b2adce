import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ReadingTile } from '@/components/weather/ReadingTile';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { Units, WeatherSnapshot } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { formatTemperature } from '@/utils/units';
import { describeSky } from '@/utils/weather';
import { getPressureReading, getWindReading, type Reading } from '@/utils/weatherReadings';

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
  const readings: Reading[] = [
    {
      label: 'Air',
      value: formatTemperature(weather.airTempC, units),
      detail: describeSky(weather),
    },
    getWaterReading(record.waterTempC, weather, units),
    getWindReading(weather, units),
    getPressureReading(weather, units),
  ];
  return (
    <View className="gap-2 px-1">
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {readings.map((reading) => (
          <ReadingTile key={reading.label} reading={reading} className={isNarrow ? 'w-1/2' : ''} />
        ))}
      </View>
      <View className="self-end">
        <WeatherAttribution attribution={weather.attribution} />
      </View>
    </View>
  );
}
