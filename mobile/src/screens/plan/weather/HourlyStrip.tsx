import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorizontalRadioGroup } from '@/components/HorizontalRadioGroup';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useUnits } from '@/hooks/usePreferences';
import type { WeatherSnapshot } from '@/types/api';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { formatTemperature, formatWindSpeed } from '@/utils/units';
import { describeSky } from '@/utils/weather';

import { formatHour } from './outlook';

interface HourlyStripProps {
  lake: LakeRecord;
  hours: WeatherSnapshot[];
  currentTime: string | undefined;
  selectedTime: string;
  onSelect: (time: string) => void;
}

export function HourlyStrip({
  lake,
  hours,
  currentTime,
  selectedTime,
  onSelect,
}: HourlyStripProps): ReactElement {
  const units = useUnits();
  return (
    <HorizontalRadioGroup
      label="Hourly forecast"
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      {hours.map((hour) => {
        const label = hour.time === currentTime ? 'Now' : formatHour(hour, lake.timeZone);
        const temperature = formatTemperature(hour.airTempC, units);
        const windSpeed = formatWindSpeed(hour.windSpeedMs, units);
        const isSelected = hour.time === selectedTime;
        return (
          <Pressable
            key={hour.time}
            role="radio"
            aria-label={`${label}, ${describeSky(hour)}, ${temperature}, wind ${windSpeed}`}
            aria-checked={isSelected}
            onPress={() => onSelect(hour.time)}
            className={`min-w-[60px] items-center gap-0.5 rounded-control px-2 py-1.5 active:opacity-70 ${isSelected ? 'bg-tint' : 'bg-surface'}`}
          >
            <AppText variant="caption" color={isSelected ? 'accent' : 'muted'}>
              {label}
            </AppText>
            <WeatherIcon weather={hour} size={26} position={getLakeCenter(lake)} />
            <AppText variant="label">{temperature}</AppText>
            <AppText variant="caption" weight="regular" color="muted">
              {windSpeed}
            </AppText>
          </Pressable>
        );
      })}
    </HorizontalRadioGroup>
  );
}
