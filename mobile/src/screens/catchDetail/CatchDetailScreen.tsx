import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { MapSnippet } from '@/components/map/MapSnippet';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useLake } from '@/hooks/useLakes';
import type { RootScreenProps } from '@/navigation/routes';
import type { CatchRecord } from '@/types/records';
import { hasPin } from '@/utils/catchPin';
import { formatDay } from '@/utils/relativeTime';
import { getSpeciesLabel } from '@/utils/species';
import { formatTime } from '@/utils/time';

import { CatchActions } from './CatchActions';
import { CatchHero } from './CatchHero';
import { CatchSkeleton } from './CatchSkeleton';
import { ConditionsCard } from './ConditionsCard';
import { DetailsCard } from './DetailsCard';
import { MediaCard } from './MediaCard';
import { PositionNotice } from './PositionNotice';
import { SummaryCard } from './SummaryCard';
import { SyncErrorNotices } from './SyncErrorNotices';
import { useCatch } from './useCatch';
import { type CatchDeletion, useCatchDeletion } from './useCatchDeletion';

interface CatchDetailProps {
  record: CatchRecord;
  deletion: CatchDeletion;
}

function CatchDetail({ record, deletion }: CatchDetailProps): ReactElement {
  const { caughtAt, timeZone } = record;
  const nowMs = useCurrentTimeMs();
  const lake = useLake(record.lakeId);
  const map = hasPin(record) && <MapSnippet pins={[record]} label={lake?.name} />;
  const isPinUnconfirmed = record.positionSource === 'stale_last_known';
  return (
    <View className="flex-1 bg-background">
      {/* The hero continues behind the header's rounded corners. */}
      <View className="z-10 -mb-6">
        <ScreenHeader
          title={getSpeciesLabel(record.species)}
          subtitle={`${formatDay(caughtAt, timeZone, nowMs)} · ${formatTime(caughtAt, timeZone)}`}
          hasBackButton
        />
      </View>
      <ScrollView>
        <CatchHero record={record} />
        <View className="-mt-8 gap-3 px-4 pb-4">
          <SummaryCard record={record} />
          <PositionNotice record={record} />
          {isPinUnconfirmed && map}
          <SyncErrorNotices record={record} />
          <ConditionsCard record={record} />
          {!isPinUnconfirmed && map}
          <MediaCard record={record} />
          <DetailsCard record={record} lakeName={lake?.name} />
        </View>
      </ScrollView>
      <CatchActions record={record} deletion={deletion} />
    </View>
  );
}

export function CatchDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CatchDetail'>): ReactElement {
  const query = useCatch(route.params.catchId);
  const deletion = useCatchDeletion();
  const record = query.data ?? deletion.variables;
  if (record) {
    return <CatchDetail record={record} deletion={deletion} />;
  }
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title="Catch" hasBackButton />
      <ScreenScrollView>
        {query.isPending && <CatchSkeleton />}
        {query.isError && (
          <ErrorState
            title="Couldn’t open this catch"
            hint="It’s still on this phone."
            onRetry={query.refetch}
          />
        )}
        {query.isSuccess && (
          <EmptyState
            icon="fish"
            title="This catch was deleted"
            hint="It may have been removed on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenScrollView>
    </View>
  );
}
