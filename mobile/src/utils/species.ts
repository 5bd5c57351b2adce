export const BASS_SPECIES_LABELS = {
  largemouth: 'Largemouth',
  smallmouth: 'Smallmouth',
  spotted: 'Spotted',
} as const;

type BassSpecies = keyof typeof BASS_SPECIES_LABELS;

export const DEFAULT_SPECIES: BassSpecies = 'largemouth';

/** Keys are lowercase, without spaces, hyphens or a trailing "bass". */
const BASS_SPECIES_BY_ALIAS = new Map<string, BassSpecies>([
  ['largemouth', 'largemouth'],
  ['largie', 'largemouth'],
  ['lm', 'largemouth'],
  ['lmb', 'largemouth'],
  ['smallmouth', 'smallmouth'],
  ['smallie', 'smallmouth'],
  ['bronzeback', 'smallmouth'],
  ['sm', 'smallmouth'],
  ['smb', 'smallmouth'],
  ['spotted', 'spotted'],
  ['spot', 'spotted'],
  ['kentucky', 'spotted'],
]);

export function isBass(species: string): species is BassSpecies {
  return Object.hasOwn(BASS_SPECIES_LABELS, species);
}

export function getSpeciesLabel(species: string): string {
  return isBass(species)
    ? BASS_SPECIES_LABELS[species]
    : species.charAt(0).toUpperCase() + species.slice(1);
}

/** Maps a typed name of a bass to its stored value. Any other text is returned trimmed. */
export function normalizeSpecies(text: string): string {
  const alias = text.toLowerCase().replace(/[\s-]/g, '').replace(/bass$/, '');
  return BASS_SPECIES_BY_ALIAS.get(alias) ?? text.trim();
}
