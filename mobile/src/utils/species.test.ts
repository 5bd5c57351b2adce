import { getSpeciesLabel, isBass, normalizeSpecies } from './species';

test.each([
  ['Largemouth Bass', 'largemouth'],
  ['large-mouth', 'largemouth'],
  ['Smallie', 'smallmouth'],
  ['SPOTTED BASS ', 'spotted'],
  [' White bass ', 'White bass'],
])('normalizeSpecies maps "%s" to "%s"', (text, expected) => {
  expect(normalizeSpecies(text)).toBe(expected);
});

test.each(['crappie', 'constructor', ''])('isBass rejects "%s"', (species) => {
  expect(isBass(species)).toBe(false);
});

test('getSpeciesLabel capitalizes the angler’s own text', () => {
  expect(getSpeciesLabel('chain pickerel')).toBe('Chain pickerel');
});
