import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { LakeSwitcherSheet } from '@/components/LakeSwitcherSheet';
import { ListRow } from '@/components/ListRow';
import { MapStyleButton } from '@/components/map/MapStyleButton';
import { TabHeaderActions } from '@/components/TabHeaderActions';
import { SHADOWS } from '@/constants/theme';
import { useLakeActions } from '@/hooks/useLakeActions';
import { useActiveLake } from '@/hooks/useLakes';

import { DashboardMap } from './DashboardMap';
import { LakeSwitcherButton } from './LakeSwitcherButton';
import { MapActionBar } from './MapActionBar';
import { MapFilterRow } from './MapFilterRow';
import { NextStepCard } from './NextStepCard';
import { PinSummary } from './PinSummary';
import { SyncPill } from './SyncPill';
import { useMapScope } from './useMapScope';

/** Below this height, divided by the text scale, the full controls would cover half of the map. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

export function MapScreen(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const scope = useMapScope();
  const activeLake = useActiveLake();
  const { addLake } = useLakeActions();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  return (
    <View className="flex-1">
      <FocusedStatusBar style="auto" />
      <DashboardMap
        scope={scope}
        isCompact={isCompact}
        header={
          <>
            <View pointerEvents="box-none" className="flex-row items-center gap-2">
              <LakeSwitcherButton
                lake={scope.lake}
                isCompact={isCompact}
                onPress={() => setIsSwitcherVisible(true)}
              />
              <TabHeaderActions variant="floating" />
            </View>
            <MapFilterRow scope={scope} />
          </>
        }
        syncStatus={<SyncPill />}
        styleButton={<MapStyleButton />}
        legend={<PinSummary scope={scope} isCompact={isCompact} />}
        footer={
          <>
            {activeLake ? (
              <NextStepCard lake={activeLake} isCompact={isCompact} />
            ) : (
              <Card style={SHADOWS.floating} className="px-3 py-2">
                <ListRow
                  icon="water"
                  label="Add your lake"
                  description="Get its weather and a plan"
                  onPress={addLake}
                />
              </Card>
            )}
            <MapActionBar isCompact={isCompact} />
          </>
        }
      />
      <LakeSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
        allWaters={{ isSelected: scope.lake === undefined, onChange: scope.selectAllWaters }}
      />
    </View>
  );
}
