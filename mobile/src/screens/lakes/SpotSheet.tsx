import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { DeferredConfirmSheet } from '@/components/DeferredConfirmSheet';
import { InlineMessage } from '@/components/InlineMessage';
import { LocateButton } from '@/components/map/LocateButton';
import { MapStyleButton } from '@/components/map/MapStyleButton';
import { PinPicker } from '@/components/map/PinPicker';
import { createSpotMarkers } from '@/components/map/SpotPin';
import { TextField } from '@/components/TextField';
import type { ToastContent } from '@/components/ToastHost';
import { LAKE_ZOOM } from '@/constants/map';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import type { CustomSpot } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import { spotFormSchema } from './lakeForm';

interface SpotSheetProps {
  /** Undefined for a new spot. */
  spot: CustomSpot | undefined;
  otherSpots: CustomSpot[];
  lakeCenter: Coordinates;
  onSave: (spot: CustomSpot) => void;
  onRemove: () => void;
  onHidden: () => void;
}

/** Names and positions one spot. It opens when it is mounted. */
export function SpotSheet({
  spot,
  otherSpots,
  lakeCenter,
  onSave,
  onRemove,
  onHidden,
}: SpotSheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [locationNotice, setLocationNotice] = useState<ToastContent>();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: {
      name: spot?.name ?? '',
      position: spot ? { lat: spot.lat, lng: spot.lng } : lakeCenter,
    },
  });

  /** Applies the change once, after the animation, however often the button is tapped. */
  function closeWithAction(action: () => void): void {
    deferAction(action);
    setIsVisible(false);
  }

  const saveSpot = handleSubmit(({ name, position }) =>
    closeWithAction(() => onSave({ name, ...position })),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={spot ? 'Edit spot' : 'Add spot'}
      closesOnBackdrop={false}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : setIsVisible(false))}
      onHidden={() => {
        runDeferredAction();
        onHidden();
      }}
      footer={
        <View className="flex-row gap-2">
          {spot && (
            <Button
              label="Remove"
              icon="trash-outline"
              variant="destructive"
              onPress={() => closeWithAction(onRemove)}
            />
          )}
          <Button
            label="Save spot"
            icon="checkmark-circle"
            onPress={() => void saveSpot()}
            className="flex-1"
          />
        </View>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Spot name"
              placeholder="Brush pile off the point"
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        {locationNotice && (
          <InlineMessage
            tone={locationNotice.tone ?? 'info'}
            message={locationNotice.title}
            action={locationNotice.actions?.[0]}
          />
        )}
        <Controller
          control={control}
          name="position"
          render={({ field }) => (
            <PinPicker
              position={field.value}
              onChange={field.onChange}
              icon="flag"
              zoom={LAKE_ZOOM}
              hint="Drag to the spot"
              height={280}
              markers={createSpotMarkers(otherSpots)}
            >
              <View className="absolute bottom-2 left-2 flex-row gap-2">
                <LocateButton
                  onLocate={(position) => {
                    setLocationNotice(undefined);
                    field.onChange(position);
                  }}
                  onNotice={setLocationNotice}
                />
                <MapStyleButton />
              </View>
            </PinPicker>
          )}
        />
      </ScrollView>
      <DeferredConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard changes?"
        message="What you entered for this spot isn’t saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => setIsVisible(false)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
