import Supercluster from 'supercluster';

import { MAX_ZOOM } from '@/constants/map';
import { SEASONS } from '@/constants/seasons';
import type { Season } from '@/types/api';
import type { Bounds, Camera, Coordinates, LngLat, Viewport } from '@/types/geo';

import { mergeBounds } from './bounds';
import {
  clampZoom,
  getScreenDistance,
  getViewportBounds,
  getWorldSize,
  type Padding,
  padViewport,
} from './mercator';
import { fitPinCamera } from './pinFraming';

/** Pins within this many points merge, so that 48 pt touch targets rarely overlap. */
const CLUSTER_RADIUS = 48;
const CELL_SIZE = 32;
/** A grid's bounds are multiples of this many cells, so that a short pan reuses the query. */
const BLOCK_CELL_COUNT = 4;
/** Clusters at a grid's edge are incomplete, so the grid extends this many points off screen. */
const GRID_MARGIN = 128;
/** A native map reports a requested zoom of 12 as, for example, 11.998. */
const ZOOM_TOLERANCE = 0.05;
/** Leaves room, in points, around an expanded cluster's pins for the names of their spots. */
const NAMED_PIN_MARGIN = 64;

/** Square cells that are aligned to the world, so that a pan moves no catch to another cell. */
export interface PinGrid {
  zoom: number;
  cellDegrees: number;
  bounds: Bounds;
}

export type SeasonCounts = Record<Season, number>;

/** The position, extent and counts of one or more catches, with the ID and species of the first. */
export interface PinCell extends Coordinates, Bounds, SeasonCounts {
  catchCount: number;
  catchId: string;
  species: string;
}

export type PinCluster = PinCell;

function getClusterZoom(zoom: number): number {
  return clampZoom(Math.floor(zoom + ZOOM_TOLERANCE));
}

export function getPinGrid(viewport: Viewport): PinGrid {
  const zoom = getClusterZoom(viewport.zoom);
  const cellDegrees = (CELL_SIZE * 360) / getWorldSize(zoom);
  const blockDegrees = cellDegrees * BLOCK_CELL_COUNT;
  const { west, south, east, north } = getViewportBounds(padViewport(viewport, GRID_MARGIN));
  return {
    zoom,
    cellDegrees,
    bounds: {
      west: Math.floor(west / blockDegrees) * blockDegrees,
      south: Math.floor(south / blockDegrees) * blockDegrees,
      east: Math.ceil(east / blockDegrees) * blockDegrees,
      north: Math.ceil(north / blockDegrees) * blockDegrees,
    },
  };
}

function addCell(cluster: PinCluster, cell: PinCell): void {
  Object.assign(cluster, mergeBounds(cluster, cell));
  cluster.catchCount += cell.catchCount;
  for (const season of SEASONS) {
    cluster[season] += cell[season];
  }
}

/** Merges the cells that would overlap at `zoom`. */
export function clusterCells(cells: PinCell[], zoom: number): PinCluster[] {
  const index = new Supercluster<PinCell, PinCluster>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    reduce: addCell,
  });
  index.load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.lng, cell.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
    const [lng, lat] = geometry.coordinates as LngLat;
    return { ...properties, lat, lng };
  });
}

/** Reports whether zooming in from `zoom` can separate the catches of `cluster`. */
export function canSplitCluster({ west, south, east, north }: Bounds, zoom: number): boolean {
  const diagonal = getScreenDistance(
    { lat: north, lng: west },
    { lat: south, lng: east },
    MAX_ZOOM,
  );
  return getClusterZoom(zoom) < MAX_ZOOM && diagonal > CLUSTER_RADIUS;
}

/** Returns a camera that frames `cluster` and is at least one cluster zoom closer. */
export function getExpansionCamera(cluster: Bounds, viewport: Viewport, padding?: Padding): Camera {
  const { center, zoom } = fitPinCamera(cluster, viewport.size, {
    padding,
    pinMargin: NAMED_PIN_MARGIN,
  });
  return {
    center,
    zoom: Math.max(zoom, getClusterZoom(viewport.zoom) + 1),
  };
}
