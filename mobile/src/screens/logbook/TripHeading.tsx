import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { SeasonBadge } from '@/components/SeasonBadge';
import { SeasonDot } from '@/components/SeasonDot';
import type { LogbookTrip } from '@/database/logbook';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLake } from '@/hooks/useLakes';
import { useUnits } from '@/hooks/usePreferences';
import { formatDay } from '@/utils/relativeTime';
import { formatTemperature } from '@/utils/units';
import { getSkyDetail, SKY_ICONS } from '@/utils/weather';

import { describeTripCatches } from './tripSummary';

interface TripHeadingProps {
  trip: LogbookTrip;
  nowMs: number;
  showsLake: boolean;
}

export function TripHeading({ trip, nowMs, showsLake }: TripHeadingProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const { records, isComplete } = trip;
  const firstCatch = records.at(-1) ?? records[0];
  const lake = useLake(firstCatch.lakeId);
  const weather = records.find((record) => record.weather)?.weather;
  const day = formatDay(firstCatch.caughtAt, firstCatch.timeZone, nowMs);
  const summary = describeTripCatches(records, units, isComplete);
  return (
    <Pressable
      role="button"
      aria-label={[`Trip: ${day}`, lake?.name, summary].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Trip', { catchId: firstCatch.id })}
      className="mx-4 px-0.5 pb-2 pt-4 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <View className="flex-row items-center">
          <AppText variant="subheading">{day}</AppText>
          <Icon name="chevron-forward" size={16} color="accent" />
        </View>
        <View className="flex-row gap-1">
          {weather && (
            <Badge
              tone="info"
              icon={SKY_ICONS[getSkyDetail(weather)]}
              label={formatTemperature(weather.airTempC, units)}
            />
          )}
          {isNarrow ? (
            <SeasonDot season={firstCatch.season} size={28} />
          ) : (
            <SeasonBadge season={firstCatch.season} />
          )}
        </View>
      </View>
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {showsLake && lake ? `${summary} · ${lake.name}` : summary}
      </AppText>
    </Pressable>
  );
}
