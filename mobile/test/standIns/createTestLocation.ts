import type { LocationPermission, LocationService, PositionFix } from '@/device/location';

export interface TestLocation extends LocationService {
  permission: LocationPermission;
  /** The permission that results from a prompt. */
  promptResult: LocationPermission;
  lastKnownFix: PositionFix | undefined;
  watchers: Set<(fix: PositionFix) => void>;
  emitFix: (fix: PositionFix) => void;
}

/** Starts with permission granted and no fix. */
export function createTestLocation(): TestLocation {
  const location: TestLocation = {
    permission: 'granted',
    promptResult: 'granted',
    lastKnownFix: undefined,
    watchers: new Set(),
    emitFix(fix) {
      location.lastKnownFix = fix;
      location.watchers.forEach((onFix) => onFix(fix));
    },
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') {
        location.permission = location.promptResult;
      }
      return location.permission;
    },
    getLastKnownFix: async () => location.lastKnownFix,
    async watchPosition(onFix) {
      location.watchers.add(onFix);
      return () => location.watchers.delete(onFix);
    },
  };
  return location;
}
