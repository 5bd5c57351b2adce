import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useAccountMutation } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDevice';
import { useLogCatch } from '@/hooks/useLogCatch';
import { setCatchPosition } from '@/stores/catchActions';
import type { CatchRecord } from '@/types/records';
import { hasPin } from '@/utils/catchPin';
import { getRemainingTimeoutMs } from '@/utils/positionFreshness';

function useIsAwaitingFix(requestedAtMs: number | undefined): boolean {
  const { clock } = useDevice();
  const [timeoutMs, setTimeoutMs] = useState(() =>
    getRemainingTimeoutMs(requestedAtMs ?? 0, clock.getTimeMs()),
  );
  useEffect(() => {
    const timeoutId = timeoutMs > 0 ? setTimeout(() => setTimeoutMs(0), timeoutMs) : undefined;
    return () => clearTimeout(timeoutId);
  }, [timeoutMs]);
  return requestedAtMs !== undefined && timeoutMs > 0;
}

/** Asks for a pin that is missing or unconfirmed. */
export function PositionNotice({ record }: { record: CatchRecord }): ReactNode {
  const { id: catchId, lakeId, positionSource, season, timeZone } = record;
  const { editCatch } = useLogCatch();
  const isAwaitingFix = useIsAwaitingFix(record.positionRequestedAtMs);
  const confirmation = useAccountMutation(setCatchPosition);
  const dropPinAction = { label: 'Drop pin', onPress: () => editCatch(catchId) };

  if (isAwaitingFix) {
    return <InlineMessage tone="info" icon="locate" message="Finding GPS for the pin…" />;
  }
  if (positionSource === 'lake_center') {
    return (
      <InlineMessage
        tone="info"
        icon="location"
        message="Imported without a spot."
        action={dropPinAction}
      />
    );
  }
  if (!hasPin(record)) {
    return (
      <InlineMessage
        tone="warning"
        icon="location"
        title="Needs a pin"
        message="It syncs once it has one."
        action={dropPinAction}
      />
    );
  }
  if (positionSource !== 'stale_last_known') {
    return null;
  }
  const { lat, lng } = record;
  return (
    <View className="rounded-card bg-warning-fill">
      <InlineMessage
        tone="warning"
        icon="location"
        title="Is the pin in the right spot?"
        message={
          confirmation.isError
            ? 'Couldn’t save that. Try again.'
            : 'With no GPS fix, it’s at your last known spot.'
        }
      />
      <View className="flex-row gap-2 px-3 pb-3">
        <Button
          label="Move pin"
          variant="outline"
          size="medium"
          onPress={() => editCatch(catchId)}
          className="flex-1"
        />
        <Button
          label="It’s right"
          variant="outline"
          size="medium"
          onPress={() =>
            confirmation.mutate({
              catchId,
              lat,
              lng,
              positionSource: 'manual',
              lakeId,
              season,
              timeZone,
            })
          }
          className="flex-1"
        />
      </View>
    </View>
  );
}
