import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { CatchReadError } from '@/components/catches/CatchReadError';
import { ExportSheet } from '@/components/catches/ExportSheet';
import { EmptyState } from '@/components/EmptyState';
import { HeaderExtension } from '@/components/HeaderExtension';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ALL_WATERS_LABEL } from '@/constants/labels';
import { useLures } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useLake, useLakes } from '@/hooks/useLakes';
import { useLogCatch } from '@/hooks/useLogCatch';
import type { RootScreenProps } from '@/navigation/routes';
import { parseSearch } from '@/utils/catchSearch';
import { listLakeOptions } from '@/utils/options';

import { CatchListSkeleton } from './CatchListSkeleton';
import { LogbookList } from './LogbookList';
import { LogbookListHeader } from './LogbookListHeader';
import { NO_QUICK_FILTER } from './quickFilters';
import { useLogbook } from './useLogbook';

function NoCatches({ onImport }: { onImport: () => void }): ReactElement {
  const { openLogCatch } = useLogCatch();
  return (
    <ScrollView contentContainerClassName="grow justify-center pb-8">
      <View>
        <EmptyState
          icon="book-outline"
          title="No catches yet"
          hint="Every fish you log lands here, sorted into trips with your best five."
          action={{ label: 'Log catch', onPress: openLogCatch }}
        />
        <Button
          label="Import past catches"
          variant="text"
          icon="download-outline"
          onPress={onImport}
          className="-mt-6 self-center"
        />
      </View>
    </ScrollView>
  );
}

export function LogbookScreen({ navigation }: RootScreenProps<'Logbook'>): ReactElement {
  const lakes = useLakes();
  const lures = useLures();
  const nowMs = useCurrentTimeMs();
  const [lakeId, setLakeId] = useState<string>();
  const [query, setQuery] = useState('');
  const [quickFilter, setQuickFilter] = useState(NO_QUICK_FILTER);
  const [openSheet, setOpenSheet] = useState<'lake' | 'export'>();
  const lake = useLake(lakeId);
  const searchWords = useMemo(() => parseSearch(query, lakes, lures), [query, lakes, lures]);
  const { logbook, loadMore } = useLogbook({
    lakeId: lake?.id,
    searchWords,
    ...quickFilter.filter,
  });
  const scopeName = lake?.name ?? ALL_WATERS_LABEL;

  function openImport(): void {
    setOpenSheet(undefined);
    navigation.navigate('Import');
  }

  function showAllCatches(): void {
    setLakeId(undefined);
    setQuery('');
    setQuickFilter(NO_QUICK_FILTER);
  }

  function renderBody(): ReactElement {
    if (logbook.isError) {
      return <CatchReadError onRetry={logbook.refetch} />;
    }
    if (!logbook.data) {
      return (
        <View>
          <HeaderExtension isOverlapped>
            <Skeleton className="h-14" />
          </HeaderExtension>
          <Skeleton className="mx-4 mt-3 h-44" />
          <CatchListSkeleton />
        </View>
      );
    }
    if (!logbook.data.hasCatches) {
      return <NoCatches onImport={openImport} />;
    }
    const isFiltered = searchWords.length > 0 || quickFilter !== NO_QUICK_FILTER;
    return (
      <LogbookList
        trips={logbook.data.trips}
        nowMs={nowMs}
        showsLakes={!lake && lakes.length > 1}
        onEndReached={loadMore}
        header={
          <LogbookListHeader
            bestFive={logbook.data.bestFive}
            nowMs={nowMs}
            query={query}
            onQueryChange={setQuery}
            quickFilter={quickFilter}
            onQuickFilterChange={setQuickFilter}
          />
        }
        emptyState={
          <EmptyState
            icon={isFiltered ? 'search' : 'water-outline'}
            title={isFiltered ? 'No matches' : 'No catches on this lake'}
            hint={
              isFiltered
                ? 'Try a lure, color, lake, month or a word from your notes.'
                : 'Your catches so far are on other waters.'
            }
            action={{ label: 'Show all catches', onPress: showAllCatches }}
          />
        }
      />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title="Logbook"
        subtitle={scopeName}
        hasBackButton
        menu={{ label: `Logbook lake: ${scopeName}`, onPress: () => setOpenSheet('lake') }}
        actions={
          <IconButton
            icon="share-outline"
            label="Import and export"
            onPress={() => setOpenSheet('export')}
          />
        }
      />
      {renderBody()}
      <OptionSheet
        isVisible={openSheet === 'lake'}
        title="Show catches from"
        options={[{ value: undefined, label: ALL_WATERS_LABEL }, ...listLakeOptions(lakes)]}
        value={lake?.id}
        onChange={setLakeId}
        onClose={() => setOpenSheet(undefined)}
      />
      <ExportSheet
        isVisible={openSheet === 'export'}
        onClose={() => setOpenSheet(undefined)}
        onImport={openImport}
      />
    </View>
  );
}
