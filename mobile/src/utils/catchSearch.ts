import { SEASON_LABELS, STRUCTURE_LABELS } from '@/constants/labels';
import type { Lure, Season, StructureTag } from '@/types/api';
import type { LakeInput } from '@/types/records';

import { parseMonthName } from './catchCsv/dates';
import { searchLures } from './lureSearch';
import { listOptions } from './options';
import { BASS_SPECIES_LABELS, normalizeSpecies } from './species';

const MAX_WORD_COUNT = 8;

/** One word of a search, with the stored values whose names it matches. */
export interface SearchWord {
  /** Lowercase in ASCII letters only, like the result of SQLite's lower(). */
  text: string;
  lakeIds: string[];
  lureIds: string[];
  species: string[];
  seasons: Season[];
  structureTags: StructureTag[];
  /** 1 to 12. */
  month?: number;
}

function listMatchingValues<Value extends string>(
  labels: Record<Value, string>,
  word: string,
): Value[] {
  return listOptions(labels)
    .filter(({ label }) => ` ${label.toLowerCase()}`.includes(` ${word}`))
    .map(({ value }) => value);
}

export function parseSearch(query: string, lakes: LakeInput[], lures: Lure[]): SearchWord[] {
  // A catch matches by the technique that it records, not by those that its lure allows.
  const namedLures = lures.map((lure) => ({ ...lure, retrieves: [], techniques: [] }));
  const typedWords: string[] = query.match(/[^\s,]+/g) ?? [];
  return typedWords.slice(0, MAX_WORD_COUNT).map((typedWord) => {
    const word = typedWord.toLowerCase();
    return {
      text: typedWord.replace(/[A-Z]/g, (letter) => letter.toLowerCase()),
      lakeIds: lakes.filter(({ name }) => name.toLowerCase().includes(word)).map(({ id }) => id),
      lureIds: /[a-z\d]/.test(word) ? searchLures(namedLures, word).map(({ id }) => id) : [],
      species: word === 'bass' ? Object.keys(BASS_SPECIES_LABELS) : [normalizeSpecies(word)],
      seasons: listMatchingValues(SEASON_LABELS, word),
      structureTags: listMatchingValues(STRUCTURE_LABELS, word),
      month: parseMonthName(word),
    };
  });
}
