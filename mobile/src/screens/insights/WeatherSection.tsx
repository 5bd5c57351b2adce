import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { formatInteger } from '@/utils/counts';
import {
  PRESSURE_TREND_ICONS,
  PRESSURE_TREND_LABELS,
  SKY_ICONS,
  SKY_LABELS,
  WIND_STRENGTH_LABELS,
} from '@/utils/weather';

import { BarButton, BarList } from './BarList';
import { listLabeledCounts } from './listLabeledCounts';
import type { SectionProps } from './sectionProps';

function SkyTiles({ insights, filter }: SectionProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {listLabeledCounts(SKY_LABELS, insights.bySky).map(({ value: sky, label, count }) => {
        const isLargest = count === insights.bySky[0]?.count;
        return (
          <BarButton
            key={sky}
            bar={{ label, count, filter: { ...filter, sky } }}
            className={`min-w-[20%] grow items-center rounded-control px-1 py-2.5 ${isLargest ? 'bg-action' : 'bg-inset'}`}
          >
            <Icon name={SKY_ICONS[sky]} size={24} color={isLargest ? 'on-action' : 'accent'} />
            <AppText variant="heading" color={isLargest ? 'on-action' : 'foreground'}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption" color={isLargest ? 'on-action' : 'muted'}>
              {label}
            </AppText>
          </BarButton>
        );
      })}
    </View>
  );
}

function describeSample(sampleSize: number, catchCount: number): string {
  if (sampleSize === 0) {
    return 'No weather yet';
  }
  return sampleSize === catchCount
    ? `${formatInteger(sampleSize)} fish`
    : `Weather for ${formatInteger(sampleSize)} of ${formatInteger(catchCount)} fish`;
}

export function WeatherSection({ insights, filter }: SectionProps): ReactElement {
  const sampleSize = insights.bySky.reduce((total, { count }) => total + count, 0);
  const windBars = listLabeledCounts(WIND_STRENGTH_LABELS, insights.byWindStrength).map(
    ({ value, label, count }) => ({
      label,
      count,
      filter: { ...filter, windStrength: value },
      leading: <Icon name={value === 'calm' ? 'flag-outline' : 'flag'} color="muted" />,
    }),
  );
  const pressureBars = listLabeledCounts(PRESSURE_TREND_LABELS, insights.byPressureTrend).map(
    ({ value, label, count }) => ({
      label: `${label} pressure`,
      count,
      filter: { ...filter, pressureTrend: value },
      leading: <Icon name={PRESSURE_TREND_ICONS[value]} color="muted" />,
    }),
  );
  return (
    <SectionCard
      icon="partly-sunny"
      title="By weather"
      subtitle={describeSample(sampleSize, insights.catchCount)}
    >
      {sampleSize === 0 ? (
        <AppText color="muted">Weather is added to each catch once it syncs.</AppText>
      ) : (
        <>
          <SkyTiles insights={insights} filter={filter} />
          <BarList bars={windBars} />
          <View className="h-px bg-border" />
          <BarList bars={pressureBars} />
        </>
      )}
    </SectionCard>
  );
}
