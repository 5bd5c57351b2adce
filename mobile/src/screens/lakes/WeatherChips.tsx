import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Skeleton } from '@/components/Skeleton';
import { TONES } from '@/components/tones';
import { MAX_FRESH_FORECAST_AGE_MS } from '@/components/weather/forecastAge';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/usePreferences';
import { useCurrentWeather } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { formatAge } from '@/utils/relativeTime';
import { formatTemperature } from '@/utils/units';
import { formatWind } from '@/utils/weather';

function CurrentWeatherChips({ lake }: { lake: LakeRecord }): ReactNode {
  const units = useUnits();
  const nowMs = useCurrentTimeMs();
  const { weather, fetchedAtMs = nowMs, isLoading } = useCurrentWeather(lake);
  const tone = lake.isActive ? 'surface' : 'neutral';
  if (!weather) {
    return isLoading ? (
      <Skeleton className="h-7 w-36" />
    ) : (
      <Badge label="No weather yet" icon="cloud-offline" tone={tone} />
    );
  }
  return (
    <>
      <View
        className={`min-h-7 flex-row items-center gap-1 rounded-full pl-2 pr-2.5 ${TONES[tone].className}`}
      >
        <WeatherIcon weather={weather} size={20} position={getLakeCenter(lake)} />
        <AppText variant="caption" weight="semibold" color={TONES[tone].color}>
          {formatTemperature(weather.airTempC, units)}
        </AppText>
      </View>
      <Badge label={formatWind(weather, units)} icon="flag" tone={tone} />
      {lake.isActive && weather.estimatedWaterTempC !== undefined && (
        <Badge
          label={`Water about ${formatTemperature(weather.estimatedWaterTempC, units)}`}
          icon="thermometer"
          tone={tone}
        />
      )}
      {nowMs - fetchedAtMs > MAX_FRESH_FORECAST_AGE_MS && (
        <Badge label={formatAge(fetchedAtMs, nowMs)} icon="time" tone="warning" />
      )}
    </>
  );
}

export function WeatherChips({ lake }: { lake: LakeRecord }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <CurrentWeatherChips lake={lake} />
    </View>
  );
}
