import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RetryMessage } from '@/components/RetryMessage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { Skeleton } from '@/components/Skeleton';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { useLake } from '@/hooks/useLakes';
import { usePlan } from '@/hooks/usePlans';
import { useUnits } from '@/hooks/usePreferences';
import type { RootScreenProps } from '@/navigation/routes';
import type { WeatherSnapshot } from '@/types/api';
import { formatLocalDate } from '@/utils/time';
import { formatTemperature } from '@/utils/units';
import { describeSky, getSkyDetail, SKY_ICONS } from '@/utils/weather';

import { PlanOutput } from './output/PlanOutput';
import { WeatherTiles } from './weather/WeatherTiles';

export function PlanDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PlanDetail'>): ReactElement {
  const { data: plan, isPending, isError, refetch } = usePlan(route.params.planId);
  const lake = useLake(plan?.lakeId);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        hasBackButton
        title={plan ? formatLocalDate(plan.date) : 'Plan'}
        subtitle={lake?.name}
      />
      <ScreenScrollView>
        {isPending && <Skeleton className="h-96" />}
        {isError && <RetryMessage message="Couldn’t open this plan." onRetry={refetch} />}
        {plan === null && (
          <EmptyState
            icon="compass"
            title="Plan not found"
            hint="It isn’t on this phone."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
        {plan && <PlanOutput plan={plan} />}
        {plan?.weather && <PlanWeatherCard weather={plan.weather} />}
      </ScreenScrollView>
    </View>
  );
}

function PlanWeatherCard({ weather }: { weather: WeatherSnapshot }): ReactElement {
  const units = useUnits();
  return (
    <SectionCard
      icon={SKY_ICONS[getSkyDetail(weather)]}
      title="Weather for this plan"
      subtitle={`${describeSky(weather)}, ${formatTemperature(weather.airTempC, units)}`}
    >
      <WeatherTiles weather={weather} />
      <WeatherAttribution attribution={weather.attribution} />
    </SectionCard>
  );
}
