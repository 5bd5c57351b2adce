import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { REGION_LABELS } from '@/constants/labels';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { useLakeActions } from '@/hooks/useLakeActions';
import { useLakes } from '@/hooks/useLakes';
import type { LakeRecord } from '@/types/records';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { LakeThumbnail } from './map/LakeThumbnail';
import { OptionRow } from './OptionRow';

interface LakeSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Adds an "All waters" row, which leaves the active lake unchanged. */
  allWaters?: { isSelected: boolean; onChange: (isAllWaters: boolean) => void };
}

/** Switches the active lake. */
export function LakeSwitcherSheet({
  isVisible,
  onClose,
  allWaters,
}: LakeSwitcherSheetProps): ReactElement {
  const lakes = useLakes();
  const { addLake, switchLake, isLocked, openPaywall } = useLakeActions();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function closeAndNavigate(navigate: () => void): void {
    deferAction(navigate);
    onClose();
  }

  function handleSelect(lake: LakeRecord): void {
    if (isLocked(lake)) {
      closeAndNavigate(openPaywall);
      return;
    }
    switchLake(lake);
    allWaters?.onChange(false);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Switch lake"
      onClose={onClose}
      onHidden={runDeferredAction}
      footer={
        <Button
          label="Add lake"
          icon="add-circle"
          variant="secondary"
          onPress={() => closeAndNavigate(addLake)}
        />
      }
    >
      <ScrollView role="radiogroup" aria-label="Switch lake" contentContainerClassName="px-2 pb-3">
        {lakes.map((lake) => (
          <OptionRow
            key={lake.id}
            label={lake.name}
            description={isLocked(lake) ? 'Locked · Switch with Pro' : REGION_LABELS[lake.region]}
            leading={<LakeThumbnail lake={lake} className="size-12 rounded-control" />}
            isSelected={lake.isActive && !allWaters?.isSelected}
            onPress={() => handleSelect(lake)}
          />
        ))}
        {allWaters && (
          <OptionRow
            label="All waters"
            description="Every catch, on any lake or none"
            leading={
              <View className="size-12 items-center justify-center rounded-control bg-inset">
                <Icon name="earth" size={26} color="accent" />
              </View>
            }
            isSelected={allWaters.isSelected}
            onPress={() => {
              allWaters.onChange(true);
              onClose();
            }}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
}
