import type { Catch } from '@/types/api';

/** Off the east shore of Lake Okeechobee. */
const SPOT = { lat: 26.985, lng: -80.623 };
export const SPOT_GEOLOCATION = { latitude: SPOT.lat, longitude: SPOT.lng, accuracy: 4 };
export const TACKLE = { lureId: 'bladed_jig', color: 'Fire craw', technique: 'Ripping grass' };
export const TROPHY: Partial<Catch> = {
  ...SPOT,
  ...TACKLE,
  caughtAt: '2026-03-13T13:32:00Z',
  season: 'pre_spawn',
  weightLb: 5.75,
  lengthIn: 21.5,
  positionSource: 'gps',
  positionAccuracyM: 4,
  depthFt: 5,
  structureTag: 'grass',
  notes: 'Hit on the second rip out of the outside hydrilla edge.',
};
