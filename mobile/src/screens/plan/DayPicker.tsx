import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorizontalRadioGroup } from '@/components/HorizontalRadioGroup';
import { Icon } from '@/components/Icon';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useForecast } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { formatLocalDate } from '@/utils/time';
import { getSkyDetail, SKY_ICONS } from '@/utils/weather';

import { listFishingHours } from './weather/forecastHours';

interface DayPickerProps {
  lake: LakeRecord;
  /** `YYYY-MM-DD` dates, starting with today. */
  dates: string[];
  plannedDates: string[];
  value: string;
  onChange: (date: string) => void;
}

export function DayPicker({
  lake,
  dates,
  plannedDates,
  value,
  onChange,
}: DayPickerProps): ReactElement {
  const { forecast, isLoading } = useForecast(lake);
  const hours = forecast?.hours ?? [];
  return (
    <HorizontalRadioGroup
      label="Day to plan"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {dates.map((date, index) => {
        const label = index === 0 ? 'Today' : formatLocalDate(date, 'ddd D');
        const fishingHours = listFishingHours(hours, date, lake.timeZone);
        const weather = fishingHours[Math.floor(fishingHours.length / 2)];
        const isSelected = date === value;
        const hasPlan = plannedDates.includes(date);
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={hasPlan ? `${label}, planned` : label}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            className={`min-h-12 flex-row items-center gap-1.5 rounded-control border px-3 active:opacity-70 ${isSelected ? 'border-accent bg-surface' : 'border-navy bg-navy'}`}
          >
            {(weather || isLoading) && (
              <View className="size-5 items-center justify-center">
                {!weather && <View className="size-4 rounded-full bg-wave opacity-30" />}
                {weather && !isSelected && (
                  <Icon name={SKY_ICONS[getSkyDetail(weather)]} size={18} color="on-action" />
                )}
                {weather && isSelected && <WeatherIcon weather={weather} size={20} />}
              </View>
            )}
            <AppText variant="label" color={isSelected ? 'on-tint' : 'on-action'}>
              {label}
            </AppText>
            {hasPlan && (
              <Icon
                name="checkmark-circle"
                size={16}
                color={isSelected ? 'success' : 'on-action'}
              />
            )}
          </Pressable>
        );
      })}
    </HorizontalRadioGroup>
  );
}
