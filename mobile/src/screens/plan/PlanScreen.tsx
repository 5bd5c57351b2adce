import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { LakeSwitcherSheet } from '@/components/LakeSwitcherSheet';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabHeaderActions } from '@/components/TabHeaderActions';
import { useLakeActions } from '@/hooks/useLakeActions';
import { useActiveLake } from '@/hooks/useLakes';

import { LakePlanner } from './LakePlanner';

export function PlanScreen(): ReactElement {
  const lake = useActiveLake();
  const { addLake } = useLakeActions();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title="Plan"
        subtitle={lake?.name ?? 'No lake yet'}
        menu={
          lake && { label: `Switch lake: ${lake.name}`, onPress: () => setIsSwitcherVisible(true) }
        }
        actions={<TabHeaderActions />}
      />
      {lake ? (
        <LakePlanner key={lake.id} lake={lake} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="compass"
            title="Where are you fishing?"
            hint="Add a lake to get a plan for its weather and season."
            action={{ label: 'Add lake', onPress: addLake }}
          />
        </ScreenScrollView>
      )}
      <LakeSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </View>
  );
}
