import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ALL_WATERS_LABEL, REGION_LABELS } from '@/constants/labels';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { useLakeActions } from '@/hooks/useLakeActions';
import { useActiveLake, useLakes } from '@/hooks/useLakes';
import { useUnits } from '@/hooks/usePreferences';
import { useCurrentWeather } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { formatTemperatureAndWind } from '@/utils/weather';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { LakeThumbnail } from './map/LakeThumbnail';
import { OptionRow } from './OptionRow';
import { WeatherAttribution } from './weather/WeatherAttribution';

interface LakeSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Adds an "All waters" row, which leaves the active lake unchanged. */
  allWaters?: { isSelected: boolean; onChange: (isAllWaters: boolean) => void };
}

interface LakeOptionProps {
  lake: LakeRecord;
  isLocked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function LakeOption({ lake, isLocked, ...rowProps }: LakeOptionProps): ReactElement {
  const units = useUnits();
  const { weather } = useCurrentWeather(lake);
  const summary = weather ? formatTemperatureAndWind(weather, units) : REGION_LABELS[lake.region];
  return (
    <OptionRow
      label={lake.name}
      description={isLocked ? 'Locked · Switch with Pro' : summary}
      leading={<LakeThumbnail lake={lake} className="size-12 rounded-control" />}
      {...rowProps}
    />
  );
}

/** Switches the active lake. */
export function LakeSwitcherSheet({
  isVisible,
  onClose,
  allWaters,
}: LakeSwitcherSheetProps): ReactElement {
  const lakes = useLakes();
  const { weather } = useCurrentWeather(useActiveLake());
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
          <LakeOption
            key={lake.id}
            lake={lake}
            isLocked={isLocked(lake)}
            isSelected={lake.isActive && !allWaters?.isSelected}
            onPress={() => handleSelect(lake)}
          />
        ))}
        {allWaters && (
          <OptionRow
            label={ALL_WATERS_LABEL}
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
        {weather && (
          <View className="px-3 pt-3">
            <WeatherAttribution attribution={weather.attribution} />
          </View>
        )}
      </ScrollView>
    </BottomSheet>
  );
}
