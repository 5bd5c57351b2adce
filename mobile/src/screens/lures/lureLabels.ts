import { CLARITY_LABELS } from '@/constants/labels';
import type { Lure, LureCategory, LureColor, Units } from '@/types/api';
import { formatDepthRange } from '@/utils/units';

/** In the order in which the library lists them. */
export const CATEGORY_LABELS: Record<LureCategory, string> = {
  jig: 'Jigs',
  bladed: 'Blades',
  crankbait: 'Cranks',
  topwater: 'Topwater',
  soft_plastic: 'Plastics',
  finesse: 'Finesse',
  jerkbait: 'Jerkbaits',
  swimbait: 'Swimbaits',
  metal: 'Metal',
};

const LIGHT_LABELS = { bright: 'in sun', low: 'in low light' };

export function formatLureDepth({ minDepthFt, maxDepthFt }: Lure, units: Units): string {
  return maxDepthFt === 0 ? 'Surface' : formatDepthRange(minDepthFt, maxDepthFt, units);
}

/** A stored catalog without `metricTackle` stays imperial until the next sync replaces it. */
export function selectTackle(lure: Lure, units: Units): Pick<Lure, 'trailers' | 'gear'> {
  return units === 'metric' ? (lure.metricTackle ?? lure) : lure;
}

/** Example: `For stained or muddy water in low light`. */
export function describeColorUse({ clarities, lightLevels }: LureColor): string {
  const clarityNames = clarities.map((clarity) => CLARITY_LABELS[clarity].toLowerCase());
  const water =
    clarities.length === Object.keys(CLARITY_LABELS).length ? 'any' : clarityNames.join(' or ');
  const [lightLevel] = lightLevels;
  return lightLevel && lightLevels.length === 1
    ? `For ${water} water ${LIGHT_LABELS[lightLevel]}`
    : `For ${water} water`;
}
