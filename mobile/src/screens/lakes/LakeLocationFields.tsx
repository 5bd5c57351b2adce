import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { LocateButton } from '@/components/map/LocateButton';
import { MapCaption } from '@/components/map/MapCaption';
import { MapStyleButton } from '@/components/map/MapStyleButton';
import { PinPicker } from '@/components/map/PinPicker';
import { OptionSheet } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { REGION_LABELS } from '@/constants/labels';
import { COUNTRY_ZOOM } from '@/constants/map';
import { useWarmPosition } from '@/hooks/useWarmPosition';
import type { Region } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import { DEFAULT_MAP_CENTER } from '@/utils/geo';
import { listOptions } from '@/utils/options';
import { findStateName, getRegion } from '@/utils/region';

import type { LakeFormValues } from './lakeForm';

/** Shows about 90 km across, enough to recognize a lake by its shape. */
const AREA_ZOOM = 9;
const MAP_HEIGHT_FRACTION = 0.42;

const REGION_DESCRIPTIONS: Record<Region, string> = {
  northeast: 'Maine to West Virginia',
  southeast: 'Virginia to Mississippi',
  midwest: 'Ohio to the Dakotas',
  south_central: 'Texas to Arkansas',
  west: 'The Rockies to the Pacific',
  north_intl: 'Outside the US',
  south_intl: 'Seasons are reversed',
};
const REGION_OPTIONS = listOptions(REGION_LABELS).map((option) => ({
  ...option,
  description: REGION_DESCRIPTIONS[option.value],
}));

function describePosition(position: Coordinates): string {
  const { lat, lng } = position;
  return (
    findStateName(position) ??
    `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(2)}° ${lng < 0 ? 'W' : 'E'}`
  );
}

function RegionField({ center }: { center: Coordinates | null }): ReactElement {
  const { field } = useController<LakeFormValues, 'selectedRegion'>({ name: 'selectedRegion' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pinRegion = useMemo(() => (center ? getRegion(center) : undefined), [center]);
  const region = field.value ?? pinRegion;
  return (
    <>
      <SelectField
        label="Region"
        value={region && REGION_LABELS[region]}
        placeholder="Set by the pin"
        source={pinRegion && !field.value ? { label: 'From pin', icon: 'location' } : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Region"
        options={REGION_OPTIONS}
        value={region}
        onChange={(selectedRegion) =>
          field.onChange(selectedRegion === pinRegion ? null : selectedRegion)
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** The lake's pin, and the region that follows from it. */
export function LakeLocationFields(): ReactElement {
  const { height } = useWindowDimensions();
  const { resetField } = useFormContext<LakeFormValues>();
  const { field, fieldState } = useController<LakeFormValues, 'center'>({ name: 'center' });
  const { value: center, onChange } = field;
  const { fix, requestPermission } = useWarmPosition(useIsFocused());
  // An angler who starts by dragging across the country also zooms in by hand.
  const [hasManualStart, setHasManualStart] = useState(false);
  const positionLabel = useMemo(() => center && describePosition(center), [center]);

  const needsPin = center === null;
  useEffect(() => {
    if (needsPin) {
      void requestPermission();
    }
  }, [needsPin, requestPermission]);

  const startAtOwnPosition = useEffectEvent(() => {
    if (fix && needsPin) {
      // As a default value, the position does not count as an unsaved change.
      resetField('center', { defaultValue: { lat: fix.lat, lng: fix.lng } });
    }
  });
  useEffect(() => startAtOwnPosition(), [fix]);

  return (
    <>
      <View className="gap-1.5">
        <AppText variant="overline" color="muted">
          Location
        </AppText>
        {fieldState.error?.message !== undefined && (
          <FieldError message={fieldState.error.message} />
        )}
        <PinPicker
          position={center ?? DEFAULT_MAP_CENTER}
          onChange={(position) => {
            setHasManualStart(hasManualStart || needsPin);
            onChange(position);
          }}
          icon="water"
          zoom={needsPin || hasManualStart ? COUNTRY_ZOOM : AREA_ZOOM}
          badge={positionLabel ? { label: positionLabel, icon: 'location' } : undefined}
          hint="Drag to your lake"
          height={Math.round(height * MAP_HEIGHT_FRACTION)}
        >
          <View className="absolute bottom-2 left-2 flex-row gap-2">
            <LocateButton
              onLocate={(position) => {
                onChange(position);
                setHasManualStart(false);
              }}
            />
            <MapStyleButton />
          </View>
        </PinPicker>
        <MapCaption center={center ?? DEFAULT_MAP_CENTER} />
      </View>
      <RegionField center={center} />
    </>
  );
}
