import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

import type { Region } from '@/types/api';
import type { Coordinates, LngLat } from '@/types/geo';

import { getTimeZone } from './geo';
import { containsPosition, getLineBounds, padBounds } from './map/bounds';
import { listStatePolygons, listUsStates, type UsState } from './map/usStates';

const STATE_NAMES_BY_REGION: [Region, string[]][] = [
  [
    'northeast',
    [
      'Connecticut',
      'Delaware',
      'District of Columbia',
      'Maine',
      'Maryland',
      'Massachusetts',
      'New Hampshire',
      'New Jersey',
      'New York',
      'Pennsylvania',
      'Rhode Island',
      'Vermont',
      'West Virginia',
    ],
  ],
  [
    'southeast',
    [
      'Alabama',
      'Florida',
      'Georgia',
      'Kentucky',
      'Mississippi',
      'North Carolina',
      'Puerto Rico',
      'South Carolina',
      'Tennessee',
      'Virginia',
    ],
  ],
  [
    'midwest',
    [
      'Illinois',
      'Indiana',
      'Iowa',
      'Kansas',
      'Michigan',
      'Minnesota',
      'Missouri',
      'Nebraska',
      'North Dakota',
      'Ohio',
      'South Dakota',
      'Wisconsin',
    ],
  ],
  ['south_central', ['Arkansas', 'Louisiana', 'Oklahoma', 'Texas']],
];

const US_TIME_ZONE_PATTERN =
  /^(America\/(Adak|Anchorage|Boise|Chicago|Denver|Detroit|Indiana\/.+|Juneau|Kentucky\/.+|Los_Angeles|Menominee|Metlakatla|New_York|Nome|North_Dakota\/.+|Phoenix|Puerto_Rico|Sitka|Yakutat)|Pacific\/Honolulu)$/;

const MAX_STATE_DISTANCE_KM = 10;
/** Exceeds the distance from any point of the Great Lakes to a US shore. */
const SEARCH_RADIUS_DEGREES = 2;

function findNearestState(
  position: Coordinates,
): { state: UsState; distanceKm: number } | undefined {
  const point: LngLat = [position.lng, position.lat];
  const candidates = listUsStates().flatMap((state) =>
    listStatePolygons(state)
      .filter((rings) =>
        containsPosition(padBounds(getLineBounds(rings.flat()), SEARCH_RADIUS_DEGREES), position),
      )
      .map((rings) => ({
        state,
        distanceKm: pointToPolygonDistance(point, { type: 'Polygon', coordinates: rings }),
      })),
  );
  return candidates.sort((first, second) => first.distanceKm - second.distanceKm)[0];
}

/** Returns the US state that contains `position`, or whose waters do. */
export function findStateName(position: Coordinates): string | undefined {
  const containingState = listUsStates().find((state) =>
    booleanPointInPolygon([position.lng, position.lat], state),
  );
  if (containingState) {
    return containingState.properties.name;
  }
  // State outlines exclude the Great Lakes and coastal bays.
  const nearest = findNearestState(position);
  const isNearby = nearest !== undefined && nearest.distanceKm <= MAX_STATE_DISTANCE_KM;
  return isNearby || US_TIME_ZONE_PATTERN.test(getTimeZone(position))
    ? nearest?.state.properties.name
    : undefined;
}

export function getRegion(position: Coordinates): Region {
  const stateName = findStateName(position);
  if (stateName === undefined) {
    return position.lat < 0 ? 'south_intl' : 'north_intl';
  }
  const entry = STATE_NAMES_BY_REGION.find(([, names]) => names.includes(stateName));
  return entry?.[0] ?? 'west';
}
