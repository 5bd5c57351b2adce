import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { ALL_WATERS_LABEL } from '@/constants/labels';
import { SHADOWS } from '@/constants/theme';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/usePreferences';
import { useCurrentWeather } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { formatAge } from '@/utils/relativeTime';
import { formatTemperatureAndWind } from '@/utils/weather';

interface LakeSwitcherButtonProps {
  /** Undefined in the "All waters" view. */
  lake: LakeRecord | undefined;
  isCompact: boolean;
  onPress: () => void;
}

export function LakeSwitcherButton({
  lake,
  isCompact,
  onPress,
}: LakeSwitcherButtonProps): ReactElement {
  const units = useUnits();
  const nowMs = useCurrentTimeMs();
  const { weather, fetchedAtMs, isLoading } = useCurrentWeather(lake);
  const title = lake?.name ?? ALL_WATERS_LABEL;
  const reading = weather && formatTemperatureAndWind(weather, units);

  function getNote(): string {
    if (!lake) return 'Every catch';
    if (weather && fetchedAtMs !== undefined) return formatAge(fetchedAtMs, nowMs);
    return isLoading ? 'Getting weather…' : 'No weather yet';
  }

  return (
    <Pressable
      role="button"
      aria-label={`Switch lake: ${title}`}
      accessibilityHint={[reading, getNote()].filter(Boolean).join(', ')}
      onPress={onPress}
      style={SHADOWS.floating}
      className={`min-h-[58px] flex-1 flex-row items-center gap-2 rounded-card border border-border bg-surface py-1.5 active:opacity-70 ${isCompact ? 'px-2.5' : 'px-2'}`}
    >
      {!isCompact && (
        <View className="size-10 items-center justify-center rounded-control bg-tint">
          {lake && weather ? (
            <WeatherIcon weather={weather} size={28} position={getLakeCenter(lake)} />
          ) : (
            <Icon name={lake ? 'water' : 'earth'} size={24} color="accent" />
          )}
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-1">
          <AppText
            variant={isCompact ? 'body' : 'subheading'}
            weight="semibold"
            numberOfLines={1}
            className="shrink"
          >
            {title}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
        <View className="flex-row flex-wrap gap-x-1.5">
          {reading !== undefined && (
            <AppText variant="caption" weight="semibold">
              {reading}
            </AppText>
          )}
          <AppText variant="caption" weight="regular" color="muted">
            {getNote()}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
