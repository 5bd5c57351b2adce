import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CatchReadError } from '@/components/catches/CatchReadError';
import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton } from '@/components/Skeleton';
import { TabHeaderActions } from '@/components/TabHeaderActions';
import { getInsights } from '@/database/insights';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLake } from '@/hooks/useLakes';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { formatCount, formatInteger } from '@/utils/counts';

import { InsightsFilters } from './InsightsFilters';
import { InsightsReport } from './InsightsReport';

export function InsightsDashboard(): ReactElement {
  const navigation = useNavigation();
  const [selectedLakeId, setSelectedLakeId] = useState<string>();
  const lakeId = useLake(selectedLakeId)?.id;
  const { filter: sharedFilter, hasFilter, clearFilter } = useCatchFilter();
  const { isRefreshing, refresh } = usePullToRefresh();
  const filter = { ...sharedFilter, lakeId };
  const {
    data: report,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['insights', filter],
    tables: ['catches'],
    read: async (reader) => ({ filter, insights: await getInsights(reader, filter) }),
    // The tab stays mounted, and saving a catch on the Map must not recount everything.
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
  const insights = report?.insights;

  function clearAllFilters(): void {
    clearFilter();
    setSelectedLakeId(undefined);
  }

  function renderContent(): ReactElement {
    if (isError) {
      return <CatchReadError onRetry={refetch} />;
    }
    if (!report) {
      return (
        <>
          <View className="flex-row gap-2">
            <Skeleton className="h-32 flex-1" />
            <Skeleton className="h-32 flex-1" />
            <Skeleton className="h-32 flex-1" />
          </View>
          <Skeleton className="h-32" />
          <Skeleton className="h-80" />
        </>
      );
    }
    if (report.insights.catchCount > 0) {
      return <InsightsReport {...report} />;
    }
    if (hasFilter || lakeId !== undefined) {
      return (
        <EmptyState
          icon="funnel"
          title="No catches match"
          hint="Loosen a filter to see more of your fish."
          action={{ label: 'Clear filters', onPress: clearAllFilters }}
        />
      );
    }
    return (
      <EmptyState
        icon="stats-chart"
        title="No catches yet"
        hint="Log a few fish or bring in your old log, and your patterns show up here."
        action={{ label: 'Import catches', onPress: () => navigation.navigate('Import') }}
      />
    );
  }

  const subtitle = insights?.catchCount
    ? `${formatInteger(insights.catchCount)} fish, ${formatCount(insights.tripCount, 'trip')}`
    : 'What works for you';
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title="Insights" subtitle={subtitle} actions={<TabHeaderActions />} />
      <ScreenScrollView refresh={{ isRefreshing, onRefresh: refresh }}>
        <InsightsFilters lakeId={lakeId} onLakeChange={setSelectedLakeId} />
        {renderContent()}
      </ScreenScrollView>
    </View>
  );
}
