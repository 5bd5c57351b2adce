import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { setDraftPosition } from '@/stores/catchDraft/catchDraftActions';
import { updateDraft } from '@/stores/catchDraft/catchDraftStore';
import type { CatchDraft, CatchFormValues, PhotoOffer } from '@/types/catchDraft';
import { getDistanceM } from '@/utils/geo';
import { formatDayAndTime } from '@/utils/relativeTime';
import { formatDistance } from '@/utils/units';

interface PhotoOfferCardProps {
  offer: PhotoOffer;
  draft: CatchDraft;
}

export function PhotoOfferCard({ offer, draft }: PhotoOfferCardProps): ReactElement {
  const account = useAccount();
  const nowMs = useCurrentTimeMs();
  const { setValue } = useFormContext<CatchFormValues>();
  const { caughtAtMs, position, timeZone } = offer;
  const { location, units } = draft;

  const parts: { noun: string; detail: string }[] = [];
  if (caughtAtMs !== undefined) {
    parts.push({ noun: 'time', detail: formatDayAndTime(caughtAtMs, timeZone, nowMs) });
  }
  if (position) {
    const detail =
      location.status === 'located'
        ? `${formatDistance(getDistanceM(position, location.position), units)} from the pin`
        : 'Has its own GPS position';
    parts.push({ noun: 'spot', detail });
  }

  function dismissOffer(): void {
    updateDraft(account, { photoOffer: undefined });
  }

  function acceptOffer(): void {
    if (caughtAtMs !== undefined) {
      setValue('caughtAtMs', caughtAtMs);
    }
    if (position) {
      setValue('lakeId', null);
      setDraftPosition(account, { ...position, positionSource: 'photo' });
    }
    dismissOffer();
  }

  return (
    <View aria-live="polite" className="gap-3 rounded-card border border-tint-border bg-tint p-3">
      <View>
        <AppText weight="semibold" color="on-tint">
          Use the photo’s {parts.map(({ noun }) => noun).join(' and ')}?
        </AppText>
        <AppText color="on-tint">{parts.map(({ detail }) => detail).join(' · ')}</AppText>
      </View>
      <View className="flex-row gap-2">
        <Button
          label="No thanks"
          variant="text"
          size="medium"
          onPress={dismissOffer}
          className="flex-1"
        />
        <Button
          label={parts.length > 1 ? 'Use both' : 'Use it'}
          variant="outline"
          size="medium"
          onPress={acceptOffer}
          className="flex-1"
        />
      </View>
    </View>
  );
}
