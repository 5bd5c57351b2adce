import { HOUR_MS } from './time';

/** Catches on one lake belong to one trip while each gap between them is shorter than this. */
export const TRIP_GAP_MS = 6 * HOUR_MS;

export interface TripMember {
  /** Catches without a lake count as one water. */
  lakeId: string | null;
  caughtAtMs: number;
}

/** Groups catches that are sorted by time, in either direction. Trips and catches keep that order. */
export function groupIntoTrips<Item extends TripMember>(catches: Item[]): Item[][] {
  const trips: Item[][] = [];
  const openTripsByLakeId = new Map<string | null, Item[]>();
  for (const item of catches) {
    const openTrip = openTripsByLakeId.get(item.lakeId) ?? [];
    const previous = openTrip.at(-1);
    if (previous && Math.abs(item.caughtAtMs - previous.caughtAtMs) < TRIP_GAP_MS) {
      openTrip.push(item);
    } else {
      const trip = [item];
      trips.push(trip);
      openTripsByLakeId.set(item.lakeId, trip);
    }
  }
  return trips;
}
