import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import statesTopology from 'us-atlas/states-10m.json';

import type { LngLat } from '@/types/geo';

export type UsState = Feature<Polygon | MultiPolygon, { name: string }>;

// TypeScript widens the literal types of an imported JSON file.
const topology = statesTopology as unknown as Topology<{
  states: GeometryCollection<UsState['properties']>;
}>;

let cachedStates: UsState[] | undefined;

export function listUsStates(): UsState[] {
  cachedStates ??= feature(topology, topology.objects.states).features as UsState[];
  return cachedStates;
}

/** Returns each border between two states once, without the coasts. */
export function listStateBorders(): LngLat[][] {
  const borders = mesh(topology, topology.objects.states, (first, second) => first !== second);
  return borders.coordinates as LngLat[][];
}

/** Returns the rings of the mainland and of each island. */
export function listStatePolygons({ geometry }: UsState): LngLat[][][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons as LngLat[][][];
}
