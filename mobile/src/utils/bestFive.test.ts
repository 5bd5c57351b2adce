import { findCull, formatCull, selectBestFive } from './bestFive';

function buildFish(weightLb, species = 'largemouth', id = `${species}-${weightLb}`) {
  return { id, species, weightLb };
}

const FIVE_BASS = [2.1, 2.45, 3, 3.2, 4.05].map((weightLb) => buildFish(weightLb));

describe('selectBestFive', () => {
  test('keeps the five heaviest, heaviest first', () => {
    const bestFive = selectBestFive([...FIVE_BASS, buildFish(2.6, 'spotted')]);

    expect(bestFive.map(({ weightLb }) => weightLb)).toEqual([4.05, 3.2, 3, 2.6, 2.45]);
  });

  test('excludes other species', () => {
    expect(selectBestFive([buildFish(9, 'Walleye')])).toEqual([]);
  });

  test('excludes unweighed bass', () => {
    expect(selectBestFive([buildFish(undefined), buildFish(0)])).toEqual([]);
  });
});

describe('findCull', () => {
  test('replaces the lightest of five with a heavier sixth', () => {
    const cull = findCull([...FIVE_BASS, buildFish(2.6, 'largemouth', 'added')], 'added');

    expect(formatCull(cull, 'imperial')).toBe(
      'Replaces your 2.10 lb. Best five up 0.50 lb to 15.30 lb.',
    );
  });

  test('words weights of whole ounces in pounds and ounces', () => {
    expect(formatCull({ replacedWeightLb: 2.125, gainLb: 0.4375, totalLb: 15.5 }, 'imperial')).toBe(
      'Replaces your 2 lb 2 oz. Best five up 7 oz to 15 lb 8 oz.',
    );
  });

  test('finds none for the fifth bass', () => {
    const tripCatches = [...FIVE_BASS.slice(1), buildFish(6, 'largemouth', 'added')];

    expect(findCull(tripCatches, 'added')).toBeUndefined();
  });

  test.each([
    ['a lighter bass', 2, 'largemouth'],
    ['a tie', 2.1, 'largemouth'],
    ['an unweighed bass', undefined, 'largemouth'],
    ['another species', 8, 'Catfish'],
  ])('finds none for %s', (_name, weightLb, species) => {
    const tripCatches = [...FIVE_BASS, buildFish(weightLb, species, 'added')];

    expect(findCull(tripCatches, 'added')).toBeUndefined();
  });
});
