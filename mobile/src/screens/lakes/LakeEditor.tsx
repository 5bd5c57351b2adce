import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Controller, type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { useAccountMutation } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDevice';
import { useIsPro } from '@/hooks/useUser';
import { saveLake } from '@/stores/lakeActions';
import type { LakeRecord } from '@/types/records';
import { getLakeSyncErrorMessage } from '@/utils/syncErrorMessage';

import { CustomizationFields } from './CustomizationFields';
import { DeleteLakeButton } from './DeleteLakeButton';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import {
  createLakeInput,
  getInitialValues,
  lakeFormSchema,
  type LakeFormValues,
  type ValidLakeFormValues,
} from './lakeForm';
import { LakeLocationFields } from './LakeLocationFields';
import { LockedCustomization } from './LockedCustomization';

interface LakeEditorProps {
  /** Undefined for a new lake. */
  lake: LakeRecord | undefined;
  onDone: () => void;
}

export function LakeEditor({ lake, onDone }: LakeEditorProps): ReactElement {
  const { createUuid } = useDevice();
  const isPro = useIsPro();
  const save = useAccountMutation(saveLake);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  // One ID per form, so that a double tap on Save cannot add two lakes.
  const [lakeId] = useState(() => lake?.id ?? createUuid());
  const [defaultValues] = useState(() => getInitialValues(lake));
  const [isDone, setIsDone] = useState(false);
  const form = useForm({ resolver: zodResolver(lakeFormSchema), defaultValues });

  // Leaves in an effect, after the render that lifts the unsaved-changes guard.
  const leaveScreen = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) {
      leaveScreen();
    }
  }, [isDone]);

  function saveValues(values: ValidLakeFormValues): void {
    save.mutate(createLakeInput(lakeId, values), {
      onSuccess: () => {
        showToast({ title: 'Lake saved' });
        setIsDone(true);
      },
    });
  }

  /** An invalid text field takes the focus and scrolls by itself, but the map cannot. */
  function revealPinError(errors: FieldErrors<LakeFormValues>): void {
    if (errors.center) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title={lake ? 'Edit lake' : 'Add lake'}
        subtitle={lake?.name ?? 'Name it and drop a pin'}
        hasBackButton
      />
      <FormProvider {...form}>
        <ScreenScrollView ref={scrollViewRef}>
          {lake?.syncErrorCode && (
            <InlineMessage
              tone="warning"
              title="Only on this phone"
              message={getLakeSyncErrorMessage(lake.syncErrorCode)}
            />
          )}
          <Controller
            control={form.control}
            name="name"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Lake name"
                placeholder="What do you call it?"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                value={field.value}
                onChangeText={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
          <LakeLocationFields />
          {isPro ? <CustomizationFields /> : <LockedCustomization lake={lake} />}
          {lake && <DeleteLakeButton lake={lake} onDeleted={() => setIsDone(true)} />}
        </ScreenScrollView>
      </FormProvider>
      <BottomBar>
        <View className="flex-1 gap-2">
          {save.isError && (
            <InlineMessage
              tone="error"
              title="Couldn’t save the lake"
              message="Free up some space on this phone, then save again."
            />
          )}
          <Button
            label="Save lake"
            icon="checkmark-circle"
            isLoading={save.isPending}
            onPress={() => void form.handleSubmit(saveValues, revealPinError)()}
          />
        </View>
      </BottomBar>
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isDone} />
    </View>
  );
}
