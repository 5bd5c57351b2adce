import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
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
import { PlanSkeleton } from './output/PlanSkeleton';
import { WeatherTiles } from './weather/WeatherTiles';

export function PlanDetailScreen({ route }: RootScreenProps<'PlanDetail'>): ReactElement {
  const { data: plan, isPending, refetch } = usePlan(route.params.planId);
  const lake = useLake(plan?.lakeId);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        hasBackButton
        title={plan ? formatLocalDate(plan.date) : 'Plan'}
        subtitle={lake?.name}
      />
      <ScreenScrollView>
        {isPending && <PlanSkeleton />}
        {!isPending && !plan && (
          <ErrorState
            title="Couldn’t open this plan"
            hint="It’s still on this phone."
            onRetry={refetch}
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
