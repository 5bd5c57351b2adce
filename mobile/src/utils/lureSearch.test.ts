import { buildLure } from '../../test/builders';
import { createLureMatcher, findLureColor, findMatchedText, searchLures } from './lureSearch';

const bladedJig = buildLure({
  id: 'bladed_jig',
  name: 'Bladed jig',
  aliases: ['chatterbait'],
  techniques: ['Ripping grass'],
});
const lures = [
  buildLure({ id: 'blade_bait', name: 'Blade bait', techniques: ['Vertical jigging'] }),
  bladedJig,
  buildLure({ id: 'flipping_jig', name: 'Flipping jig', aliases: ['jig'] }),
  buildLure({ id: 'lipless_crankbait', name: 'Lipless crankbait', aliases: ['rat-l-trap'] }),
  buildLure({ id: 'texas_rig', name: 'Texas rig', aliases: ['creature bait'] }),
];

describe('searchLures', () => {
  const searchIds = (query: string) => searchLures(lures, query).map((lure) => lure.id);

  test.each([
    ['  TEXAS ', 'texas_rig'],
    ['chatter bait', 'bladed_jig'],
    ['chatterbaits', 'bladed_jig'],
    ['ratltrap', 'lipless_crankbait'],
    ['crank lipless', 'lipless_crankbait'],
    ['grass', 'bladed_jig'],
  ])('"%s" finds only %s', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  test('ranks names above techniques', () => {
    expect(searchIds('jig')).toEqual(['bladed_jig', 'flipping_jig', 'blade_bait']);
  });

  test('matches a retrieve name', () => {
    expect(searchLures([bladedJig], 'steady wind')).toEqual([bladedJig]);
  });

  test('does not match the middle of a word', () => {
    expect(searchIds('ipless')).toEqual([]);
  });

  test('keeps every lure for a blank query', () => {
    expect(searchLures(lures, ' ')).toEqual(lures);
  });
});

test('findMatchedText returns the alias that matched', () => {
  expect(findMatchedText(bladedJig, 'chatter')).toBe('chatterbait');
});

describe('createLureMatcher', () => {
  const matchLure = createLureMatcher(lures);

  test.each([
    ['Z-Man ChatterBait 1/2 oz', 'bladed_jig'],
    ['Jigs - Bladed Jig', 'bladed_jig'],
    ['Rat L Traps', 'lipless_crankbait'],
    ['texas_rig', 'texas_rig'],
    ['jig w/ creature bait', 'flipping_jig'],
    ['jigsaw', undefined],
    ['', undefined],
  ])('"%s" is %s', (text, expectedId) => {
    expect(matchLure(text)?.id).toBe(expectedId);
  });
});

test.each(['black/blue', 'Black & Blue'])('findLureColor reads "%s" as Black and blue', (text) => {
  expect(findLureColor(bladedJig, text)?.name).toBe('Black and blue');
});
