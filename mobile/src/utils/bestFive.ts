import type { Units } from '@/types/api';

import { isBass } from './species';
import { formatDecimalWeight, formatWeight, OUNCES_PER_POUND } from './units';

export const BEST_FIVE_COUNT = 5;

interface Fish {
  id: string;
  species: string;
  weightLb?: number;
}

export type Weighed<Item> = Item & { weightLb: number };

/** The effect of a catch that displaces the lightest of a full best five. */
export interface Cull {
  replacedWeightLb: number;
  gainLb: number;
  totalLb: number;
}

export function sumWeightLb(catches: Pick<Fish, 'weightLb'>[]): number {
  return catches.reduce((sum, { weightLb = 0 }) => sum + weightLb, 0);
}

/** Returns up to five weighed bass, heaviest first. */
export function selectBestFive<Item extends Fish>(catches: Item[]): Weighed<Item>[] {
  return catches
    .filter((fish): fish is Weighed<Item> => isBass(fish.species) && (fish.weightLb ?? 0) > 0)
    .sort((first, second) => second.weightLb - first.weightLb)
    .slice(0, BEST_FIVE_COUNT);
}

/** Returns undefined unless the catch `catchId` outweighs one of five other weighed bass. */
export function findCull(tripCatches: Fish[], catchId: string): Cull | undefined {
  const previousFive = selectBestFive(tripCatches.filter(({ id }) => id !== catchId));
  const [added] = selectBestFive(tripCatches.filter(({ id }) => id === catchId));
  const replaced = previousFive[BEST_FIVE_COUNT - 1];
  if (!added || !replaced || added.weightLb <= replaced.weightLb) {
    return undefined;
  }
  const gainLb = added.weightLb - replaced.weightLb;
  return {
    replacedWeightLb: replaced.weightLb,
    gainLb,
    totalLb: sumWeightLb(previousFive) + gainLb,
  };
}

/** Follows the angler's scale: pounds and ounces if every weight is whole ounces, else decimals. */
export function formatCull({ replacedWeightLb, gainLb, totalLb }: Cull, units: Units): string {
  const weightsLb = [replacedWeightLb, gainLb, totalLb];
  const isWholeOunces = weightsLb.every((weightLb) =>
    Number.isInteger(weightLb * OUNCES_PER_POUND),
  );
  const formatValue = isWholeOunces ? formatWeight : formatDecimalWeight;
  const [replaced, gain, total] = weightsLb.map((weightLb) => formatValue(weightLb, units));
  return `Replaces your ${replaced}. Best five up ${gain} to ${total}.`;
}
