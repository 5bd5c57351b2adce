import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { RetryMessage } from '@/components/RetryMessage';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabFooter } from '@/components/TabFooter';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { TabParamList } from '@/navigation/routes';
import type { LakeRecord } from '@/types/records';
import { addDays, getLocalDate } from '@/utils/time';

import { AfterSunsetNotice } from './AfterSunsetNotice';
import { DayPicker } from './DayPicker';
import { PlanOutput } from './output/PlanOutput';
import { PastPlans } from './PastPlans';
import { GenerateButton } from './request/GenerateButton';
import { PlanOptionsCard } from './request/PlanOptionsCard';
import { usePlanGeneration } from './request/usePlanGeneration';
import { usePlanOptions } from './request/usePlanOptions';
import { useWeekPlans } from './useWeekPlans';
import { WeatherCard } from './weather/WeatherCard';
import { WeatherSkeleton } from './weather/WeatherSkeleton';

const PLANNABLE_DAY_COUNT = 7;

/**
 * A day without a plan leads with its weather, above a fixed "Generate plan". A day with one leads
 * with the plan: the weather collapses and the button moves under the output.
 */
export function LakePlanner({ lake }: { lake: LakeRecord }): ReactElement {
  const today = getLocalDate(useCurrentTimeMs(), lake.timeZone);
  const dates = Array.from({ length: PLANNABLE_DAY_COUNT }, (_, index) => addDays(today, index));
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Plan'>>();
  const selectedDate = useRoute<RouteProp<TabParamList, 'Plan'>>().params?.date ?? today;
  const date = dates.includes(selectedDate) ? selectedDate : today;

  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { isRefreshing, refresh } = usePullToRefresh();
  const weekPlans = useWeekPlans(lake.id, dates);
  const plans = weekPlans.data ?? [];
  const plan = plans.find((candidate) => candidate.date === date);
  const options = usePlanOptions(date);
  const generation = usePlanGeneration({
    lake,
    date,
    options,
    onReady: () => scrollViewRef.current?.scrollTo({ y: 0, animated: false }),
  });
  const generateButton = <GenerateButton generation={generation} />;

  function selectDate(newDate: string): void {
    navigation.setParams({ date: newDate });
  }

  const dayPicker = (
    <DayPicker
      lake={lake}
      dates={dates}
      plannedDates={plans.map((weekPlan) => weekPlan.date)}
      value={date}
      onChange={selectDate}
    />
  );

  if (weekPlans.isPending) {
    return (
      <ScreenScrollView headerControls={dayPicker}>
        <WeatherSkeleton />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView
        ref={scrollViewRef}
        refresh={{ isRefreshing, onRefresh: refresh }}
        headerControls={dayPicker}
      >
        {weekPlans.isError && (
          <RetryMessage message="Couldn’t open your saved plans." onRetry={weekPlans.refetch} />
        )}
        <WeatherCard key={date} lake={lake} date={date} isCollapsible={plan !== undefined} />
        {plan && <PlanOutput key={plan.id} plan={plan} />}
        <PlanOptionsCard lake={lake} date={date} options={options}>
          {plan && generateButton}
        </PlanOptionsCard>
        <PastPlans lake={lake} excludedPlanId={plan?.id} />
      </ScreenScrollView>
      {!plan && (
        <TabFooter>
          <View className="gap-2">
            <AfterSunsetNotice lake={lake} date={date} onSelectDate={selectDate} />
            {generateButton}
          </View>
        </TabFooter>
      )}
    </>
  );
}
