import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { MAX_FRESH_FORECAST_AGE_MS } from '@/components/weather/forecastAge';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnits } from '@/hooks/usePreferences';
import { useCurrentWeather, useForecast } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { formatAge } from '@/utils/relativeTime';
import { getLocalDate } from '@/utils/time';
import { formatTemperature } from '@/utils/units';
import { describeSky, formatWind } from '@/utils/weather';

import { listFishingHours, listHoursFrom } from './forecastHours';
import { HourlyStrip } from './HourlyStrip';
import { describeOutlook, formatHour } from './outlook';
import { WeatherSkeleton } from './WeatherSkeleton';
import { WeatherTiles } from './WeatherTiles';

interface WeatherCardProps {
  lake: LakeRecord;
  date: string;
  /** Starts as one row, so that a plan under it stays in view. */
  isCollapsible: boolean;
}

export function WeatherCard({ lake, date, isCollapsible }: WeatherCardProps): ReactElement {
  const units = useUnits();
  const nowMs = useCurrentTimeMs();
  const isOnline = useIsOnline();
  const { forecast, isLoading, refresh } = useForecast(lake);
  const currentHour = useCurrentWeather(lake).weather;
  const [selectedTime, setSelectedTime] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);

  const isCollapsed = isCollapsible && !isExpanded;
  const hours =
    date === getLocalDate(nowMs, lake.timeZone)
      ? listHoursFrom(forecast?.hours ?? [], currentHour)
      : listFishingHours(forecast?.hours ?? [], date, lake.timeZone);
  const weather = hours.find((hour) => hour.time === selectedTime) ?? hours[0];

  if (!forecast || !weather) {
    return isLoading ? (
      <WeatherSkeleton isCollapsed={isCollapsed} />
    ) : (
      <InlineMessage
        tone="info"
        icon="cloud-offline"
        title="No forecast yet"
        message={isOnline ? 'Weather isn’t available right now.' : 'It loads when you have signal.'}
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }

  const outlook = describeOutlook(hours, lake.timeZone);
  const isCurrent = weather.time === currentHour?.time;
  const ageLabel = `Updated ${formatAge(forecast.fetchedAtMs, nowMs).replaceAll(' ', '\u00A0')}`;
  return (
    <Card
      role="region"
      aria-label="Weather"
      className={`px-4 py-3 ${isCollapsed ? 'gap-1' : 'gap-3'}`}
    >
      {/* Where their touch targets overlap, the button wins over the attribution link. */}
      <View className="z-10 flex-row items-center gap-2">
        <WeatherIcon weather={weather} size={44} position={getLakeCenter(lake)} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="headline">{formatTemperature(weather.airTempC, units)}</AppText>
          <View className="min-w-20 flex-1">
            <AppText weight="semibold">
              {describeSky(weather)}
              {!isCurrent && ` at ${formatHour(weather, lake.timeZone)}`}
            </AppText>
            <AppText variant="caption" color="muted">
              {isCollapsed ? formatWind(weather, units) : ageLabel}
            </AppText>
          </View>
        </View>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Hide forecast' : 'Show forecast'}
            variant="inset"
            onPress={() => {
              setIsExpanded(!isExpanded);
              setSelectedTime(undefined);
            }}
          />
        )}
      </View>
      {!isCollapsed && (
        <>
          <AppText>
            <AppText weight="semibold">{outlook.headline}</AppText> {outlook.advice}
          </AppText>
          <WeatherTiles weather={weather} />
          <HourlyStrip
            lake={lake}
            hours={hours}
            currentTime={currentHour?.time}
            selectedTime={weather.time}
            onSelect={setSelectedTime}
          />
        </>
      )}
      {isCollapsed && nowMs - forecast.fetchedAtMs > MAX_FRESH_FORECAST_AGE_MS && (
        <Badge label={ageLabel} icon="time" tone="warning" className="self-start" />
      )}
      <WeatherAttribution attribution={weather.attribution} />
    </Card>
  );
}
