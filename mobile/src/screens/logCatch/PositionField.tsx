import { type ReactElement, useState } from 'react';
import { Linking, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { PinPicker } from '@/components/map/PinPicker';
import { COUNTRY_ZOOM, LAKE_ZOOM, SPOT_ZOOM } from '@/constants/map';
import { useAccount } from '@/hooks/useAccount';
import { setDraftPosition } from '@/stores/catchDraft/catchDraftActions';
import type { Season } from '@/types/api';
import type { CatchDraft, CatchPosition } from '@/types/catchDraft';
import type { Coordinates } from '@/types/geo';
import type { LakeRecord } from '@/types/records';
import { DEFAULT_MAP_CENTER, getLakeCenter } from '@/utils/geo';
import { getPositionLabel } from '@/utils/positionLabel';

const MAP_HEIGHT = 156;

const STATUS_BADGES = {
  locating: { label: 'Finding GPS…', icon: 'locate' },
  denied: { label: 'Location is off', icon: 'location', tone: 'warning' },
  timedOut: { label: 'No GPS fix', icon: 'location', tone: 'warning' },
} as const;

interface PositionFieldProps {
  draft: CatchDraft;
  lake: LakeRecord | undefined;
  season: Season;
}

export function PositionField({ draft, lake, season }: PositionFieldProps): ReactElement {
  const account = useAccount();
  const { location, units } = draft;
  const position = location.status === 'located' ? location.position : undefined;
  const hasExactSpot = position !== undefined && position.positionSource !== 'lake_center';
  const overviewZoom = lake ? LAKE_ZOOM : COUNTRY_ZOOM;
  // Spray on the screen can move the pin, and the boat may have drifted since the fix.
  const [unmovedPosition, setUnmovedPosition] = useState<CatchPosition>();

  function setManualPin({ lat, lng }: Coordinates): void {
    setDraftPosition(account, { lat, lng, positionSource: 'manual' });
  }

  function movePin(coordinates: Coordinates): void {
    setUnmovedPosition(unmovedPosition ?? position);
    setManualPin(coordinates);
  }

  function restorePin(restoredPosition: CatchPosition): void {
    setUnmovedPosition(undefined);
    setDraftPosition(account, restoredPosition);
  }

  return (
    <View className="gap-2">
      <PinPicker
        position={position ?? (lake ? getLakeCenter(lake) : DEFAULT_MAP_CENTER)}
        onChange={movePin}
        season={season}
        accuracyM={position?.positionAccuracyM}
        zoom={hasExactSpot ? SPOT_ZOOM : overviewZoom}
        badge={
          location.status === 'located'
            ? { label: getPositionLabel(location.position, units), icon: 'locate' }
            : STATUS_BADGES[location.status]
        }
        hint={hasExactSpot ? 'Drag to nudge' : 'Drag to your spot'}
        height={MAP_HEIGHT}
      >
        {unmovedPosition && (
          <View className="absolute bottom-2 left-2">
            <IconButton
              icon="arrow-undo"
              label="Put the pin back"
              variant="floating"
              onPress={() => restorePin(unmovedPosition)}
            />
          </View>
        )}
      </PinPicker>
      {location.status === 'denied' && (
        <InlineMessage
          tone="warning"
          icon="hand-left"
          message="Drop the pin where you caught it."
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      {location.status === 'timedOut' && (
        <InlineMessage
          tone="warning"
          icon="hand-left"
          message="Drop the pin where you caught it."
        />
      )}
      {position?.positionSource === 'stale_last_known' && (
        <InlineMessage
          tone="warning"
          message="No fresh GPS fix. Is this the spot?"
          action={{ label: 'Confirm', onPress: () => setManualPin(position) }}
        />
      )}
    </View>
  );
}
