import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CatchPin } from '@/components/map/CatchPin';
import { NamedPin, SpotFlag } from '@/components/map/SpotPin';
import { SEASON_LABELS } from '@/constants/labels';
import { MARKER_Z_INDEXES } from '@/constants/map';
import { SEASONS } from '@/constants/seasons';
import type { MapMarker } from '@/device/mapView';
import type { Season } from '@/types/api';
import type { SeasonCounts } from '@/utils/map/pinClusters';
import { getSpeciesLabel } from '@/utils/species';

import { ClusterPin } from './ClusterPin';
import type { Pin } from './usePins';

const SYNC_DESCRIPTIONS = { local: 'on this phone', error: 'sync failed', synced: 'synced' };

interface FlaggedPinProps {
  pin: Pin;
  /** The names of the spots that the pin would cover. */
  spotNames: string[];
  showsSpotNames: boolean;
}

function getMostFrequentSeason(counts: SeasonCounts): Season {
  return SEASONS.reduce((first, second) => (counts[second] > counts[first] ? second : first));
}

function summarizeSpotNames([firstName = '', ...otherNames]: string[]): string {
  return otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName;
}

function describePin({ pin, spotNames }: FlaggedPinProps): string {
  const proximityText = spotNames.length > 0 ? `, near ${summarizeSpotNames(spotNames)}` : '';
  if (pin.catchCount > 1) {
    return `Group of ${pin.catchCount} catches${proximityText}`;
  }
  const seasonLabel = SEASON_LABELS[getMostFrequentSeason(pin)];
  const syncDescription = SYNC_DESCRIPTIONS[pin.unsyncedState ?? 'synced'];
  return `Catch pin: ${getSpeciesLabel(pin.species)}, ${seasonLabel}${proximityText}, ${syncDescription}`;
}

function FlaggedPin({ pin, spotNames, showsSpotNames }: FlaggedPinProps): ReactElement {
  const plainPin =
    pin.catchCount > 1 ? (
      <ClusterPin catchCount={pin.catchCount} seasonCounts={pin} />
    ) : (
      <CatchPin season={getMostFrequentSeason(pin)} unsyncedState={pin.unsyncedState} />
    );
  if (spotNames.length === 0) {
    return plainPin;
  }
  return (
    <NamedPin name={showsSpotNames ? summarizeSpotNames(spotNames) : undefined}>
      {/* Android clips a marker to its bounds, so the padding contains the flag. */}
      <View className={`px-2.5 ${showsSpotNames ? '-my-1.5' : ''}`}>
        {plainPin}
        <View className="absolute left-1 top-0">
          <SpotFlag />
        </View>
      </View>
    </NamedPin>
  );
}

export function createCatchMarker(props: FlaggedPinProps, onPress: () => void): MapMarker {
  const { pin, spotNames, showsSpotNames } = props;
  const label = describePin(props);
  const seasonCounts = SEASONS.map((season) => pin[season]);
  const hasName = showsSpotNames && spotNames.length > 0;
  return {
    id: [pin.catchId, ...seasonCounts, label, hasName].join('/'),
    position: { lat: pin.lat, lng: pin.lng },
    label,
    zIndex: MARKER_Z_INDEXES.catch,
    content: <FlaggedPin {...props} />,
    onPress,
  };
}
