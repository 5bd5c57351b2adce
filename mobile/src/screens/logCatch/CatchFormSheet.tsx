import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { finishSave, startQueuedEdit } from '@/hooks/catchLogging';
import { useAccount } from '@/hooks/useAccount';
import { useCatalog } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useLake, useLakes } from '@/hooks/useLakes';
import { usePlanForDate } from '@/hooks/usePlans';
import { discardDraft, saveDraft } from '@/stores/catchDraft/catchDraftActions';
import type { CatchDraftState } from '@/stores/catchDraft/catchDraftStore';
import type { CatchDraft, CatchFormValues } from '@/types/catchDraft';
import { getDraftContext } from '@/utils/catchDraft/catchContext';
import { formatDayAndTime } from '@/utils/relativeTime';
import { getLocalDate } from '@/utils/time';

import { DiscardSheet } from './DiscardSheet';
import { DraftNotice } from './DraftNotice';
import { MediaFields } from './MediaFields';
import { MoreFields } from './MoreFields';
import { PhotoOfferCard } from './PhotoOfferCard';
import { PositionField } from './PositionField';
import { SizeFields } from './SizeFields';
import { SpeciesField } from './SpeciesField';
import { TackleFields } from './TackleFields';
import { useCatchForm } from './useCatchForm';
import { useCullMessage } from './useCullMessage';
import { usePaywallNavigation } from './usePaywallNavigation';
import { useRevealOnGrowth } from './useRevealOnGrowth';

/** Keeps a focused field and its error above the Save button, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 124;

interface CatchFormSheetProps extends CatchDraftState {
  draft: CatchDraft;
}

export function CatchFormSheet({
  draft,
  phase,
  saveStatus,
  mediaRefusal,
  isRestored,
}: CatchFormSheetProps): ReactElement {
  const account = useAccount();
  const form = useCatchForm(draft);
  const paywall = usePaywallNavigation();
  const describeCull = useCullMessage();
  const nowMs = useCurrentTimeMs();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const revealMedia = useRevealOnGrowth(scrollViewRef, Boolean(mediaRefusal ?? draft.photoOffer));
  const revealMoreFields = useRevealOnGrowth(scrollViewRef, false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const sources = { lakes: useLakes(), catalog: useCatalog() };
  const { lakeId, timeZone, season } = getDraftContext(sources, draft);
  const lake = useLake(lakeId);
  const plan =
    usePlanForDate(lakeId, getLocalDate(draft.values.caughtAtMs, timeZone)).data ?? undefined;
  const timeText = formatDayAndTime(draft.values.caughtAtMs, timeZone, nowMs);

  async function submitDraft(): Promise<void> {
    Keyboard.dismiss();
    const saved = await saveDraft(account);
    if (saved) {
      finishSave(account, saved, { message: await describeCull(saved.id, draft.original) });
    }
  }

  // The form focuses an invalid text field itself, but the time has none.
  function revealTimeError(errors: FieldErrors<CatchFormValues>): void {
    if (errors.caughtAtMs) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (draft.isDirty || saveStatus === 'failed') {
      setIsConfirmingDiscard(true);
    } else {
      discardDraft(account);
    }
  }

  function handleHidden(): void {
    paywall.onSheetHidden();
    void startQueuedEdit(account);
  }

  return (
    <BottomSheet
      isVisible={phase === 'visible'}
      title={draft.original ? 'Edit catch' : 'Log catch'}
      subtitle={lake ? `${timeText} · ${lake.name}` : timeText}
      closesOnBackdrop={false}
      isFullHeight
      onClose={requestClose}
      onHidden={handleHidden}
      footer={
        <>
          {saveStatus === 'failed' && (
            <InlineMessage
              tone="error"
              title="Couldn’t save this catch"
              message="Free up some space on this phone, then save again."
            />
          )}
          <Button
            label="Save catch"
            icon="checkmark-circle"
            isLoading={saveStatus === 'saving'}
            isDisabled={draft.pendingPick !== undefined}
            onPress={() => void form.handleSubmit(submitDraft, revealTimeError)()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          // BottomSheet already pads for the keyboard; a second inset lets the form scroll away.
          extraKeyboardSpace={-keyboardHeight}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom: 12 }}
        >
          <DraftNotice draft={draft} isRestored={isRestored} />
          <PositionField draft={draft} lake={lake} season={season} />
          <SpeciesField />
          <SizeFields units={draft.units} />
          <TackleFields prefilledLureId={draft.prefilledLureId} plan={plan} />
          <View onLayout={revealMedia} className="gap-2">
            <MediaFields draft={draft} refusal={mediaRefusal} onLockedPress={paywall.openPaywall} />
            {draft.photoOffer && <PhotoOfferCard offer={draft.photoOffer} draft={draft} />}
          </View>
          <View onLayout={revealMoreFields}>
            <MoreFields draft={draft} lake={lake} season={season} timeZone={timeZone} />
          </View>
        </KeyboardAwareScrollView>
      </FormProvider>
      <DiscardSheet
        isVisible={isConfirmingDiscard}
        isEdit={draft.original !== undefined}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
