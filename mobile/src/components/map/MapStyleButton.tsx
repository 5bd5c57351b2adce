import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { InlineMessage } from '@/components/InlineMessage';
import { OptionRow } from '@/components/OptionRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type BaseMap, useBaseMapStore } from '@/stores/baseMapStore';

import { useBaseMap } from './useBaseMap';
import { useTileset } from './useTileset';

/** Opens the choice of base map, with the bundled tileset's attribution. */
export function MapStyleButton(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  const baseMap = useBaseMap();
  const selectBaseMap = useBaseMapStore((state) => state.selectBaseMap);
  const { data: tileset } = useTileset();

  function handleSelect(selectedBaseMap: BaseMap): void {
    selectBaseMap(selectedBaseMap);
    setIsSheetVisible(false);
  }

  return (
    <>
      <IconButton
        icon="layers-outline"
        label="Map style"
        variant="floating"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Map style"
        subtitle="Not for navigation"
        onClose={() => setIsSheetVisible(false)}
      >
        <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
          <View role="radiogroup" aria-label="Map style">
            <OptionRow
              label="Offline map"
              description="Shorelines, even with no signal."
              leading={<IconTile icon="water" />}
              isSelected={baseMap === 'bundled'}
              onPress={() => handleSelect('bundled')}
            />
            {isOnline && (
              <OptionRow
                label="Street map"
                description="Place names, roads and small ponds."
                leading={<IconTile icon="trail-sign" />}
                isSelected={baseMap === 'platform'}
                onPress={() => handleSelect('platform')}
              />
            )}
          </View>
          {!isOnline && (
            <InlineMessage
              tone="info"
              icon="cloud-offline"
              message="The street map, with place names and small ponds, needs a connection."
            />
          )}
          <AppText variant="caption" color="muted">
            {tileset?.attribution}
          </AppText>
        </ScrollView>
      </BottomSheet>
    </>
  );
}
