import * as Location from 'expo-location';

import type { LocationPermission, LocationService, PositionFix } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // With the default distance filter, an anchored boat gets no updates and its fix goes stale.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks for network positioning, and declining it would also stop GPS updates.
  mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown accuracy as negative, and Android as zero.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : undefined,
    timestampMs: Math.round(timestamp),
  };
}

/** Location services that are switched off count as denied, since no fix can arrive. */
async function convertToPermission({
  status,
}: Location.LocationPermissionResponse): Promise<LocationPermission> {
  return (await Location.hasServicesEnabledAsync()) ? status : 'denied';
}

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertToPermission),
  async requestPermission() {
    // On Android even a request that shows no dialog pauses the activity.
    const current = await Location.getForegroundPermissionsAsync();
    const needsPrompt = !current.granted && current.canAskAgain;
    return convertToPermission(
      needsPrompt ? await Location.requestForegroundPermissionsAsync() : current,
    );
  },
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position ? convertToFix(position) : undefined;
  },
  async watchPosition(onFix) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      onFix(convertToFix(position)),
    );
    return () => subscription.remove();
  },
};
