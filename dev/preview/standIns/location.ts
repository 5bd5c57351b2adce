import type { LocationPermission, LocationService, PositionFix } from '@/device/location';

const LAST_FIX_KEY = 'location:lastFix';
const FIX_INTERVAL_MS = 1000;

/** A dismissed prompt leaves the browser's permission at `prompt`, where a phone's is denied. */
let wasRequestRefused = false;

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') {
    return state;
  }
  return wasRequestRefused ? 'denied' : 'undetermined';
}

/** The Geolocation API with a phone's behavior: periodic fixes and a last known position. */
export const location: LocationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      wasRequestRefused = await new Promise<boolean>((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve(false),
          (error) => resolve(error.code === error.PERMISSION_DENIED),
        ),
      );
    }
    return getPermission();
  },
  async getLastKnownFix() {
    const json = localStorage.getItem(LAST_FIX_KEY);
    return json === null ? undefined : (JSON.parse(json) as PositionFix);
  },
  async watchPosition(onFix) {
    let coordinates: GeolocationCoordinates | undefined;
    function emitFix(): void {
      if (coordinates) {
        const { latitude: lat, longitude: lng, accuracy } = coordinates;
        const fix = { lat, lng, accuracyM: accuracy || undefined, timestampMs: Date.now() };
        localStorage.setItem(LAST_FIX_KEY, JSON.stringify(fix));
        onFix(fix);
      }
    }
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        coordinates = position.coords;
        emitFix();
      },
      () => (coordinates = undefined),
      { enableHighAccuracy: true },
    );
    const intervalId = setInterval(emitFix, FIX_INTERVAL_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(intervalId);
    };
  },
};
