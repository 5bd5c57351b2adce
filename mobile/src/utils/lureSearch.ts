import type { Lure, LureColor } from '@/types/api';

/** No lure name or alias has more words, so longer phrases need no lookup. */
const MAX_PHRASE_WORD_COUNT = 5;
const TRAILER_CLAUSE = /\s(with\s|w\/).*/i;

function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(/&/g, ' and ')
      .match(/[^\s!-/:-@[-`{-~–—]+/g) ?? []
  );
}

/** Ignores case, spacing, punctuation and a plural, so "Rat-L-Traps" equals "rat l trap". */
function createMatchKey(text: string): string {
  return splitWords(text).join('').replace(/s$/, '');
}

/** Tests whether `query` starts at a word of `text`, however either is spaced. */
function containsPhrase(text: string, query: string): boolean {
  const words = splitWords(text);
  const key = query.length > 1 ? createMatchKey(query) : query;
  return words.some((_, index) => words.slice(index).join('').startsWith(key));
}

function matchesQuery(text: string, query: string): boolean {
  const queryWords = splitWords(query);
  return (
    containsPhrase(text, queryWords.join('')) ||
    queryWords.every((word) => containsPhrase(text, word))
  );
}

function listRetrieveTerms(lure: Lure): string[] {
  return [...lure.retrieves.map((retrieve) => retrieve.name), ...lure.techniques];
}

/** Returns matches by name, then by alias, then by retrieve or technique. A blank query keeps all. */
export function searchLures(lures: Lure[], query: string): Lure[] {
  const isMatch = (text: string): boolean => matchesQuery(text, query);
  return [
    ...new Set([
      ...lures.filter((lure) => isMatch(lure.name)),
      ...lures.filter((lure) => lure.aliases.some(isMatch)),
      ...lures.filter((lure) => listRetrieveTerms(lure).some(isMatch)),
    ]),
  ];
}

/** Returns the name, alias, retrieve or technique through which searchLures found `lure`. */
export function findMatchedText(lure: Lure, query: string): string | undefined {
  return [lure.name, ...lure.aliases, ...listRetrieveTerms(lure)].find((text) =>
    matchesQuery(text, query),
  );
}

/**
 * Creates a lookup of the lure that free text names, such as "1/2 oz white Chatterbait". The
 * longest name or alias in the text wins. A trailer after "with" is ignored.
 */
export function createLureMatcher<NamedLure extends Pick<Lure, 'id' | 'name' | 'aliases'>>(
  lures: NamedLure[],
): (text: string) => NamedLure | undefined {
  const luresByKey = new Map<string, NamedLure>();
  for (const lure of lures) {
    for (const name of [lure.id, lure.name, ...lure.aliases]) {
      luresByKey.set(createMatchKey(name), lure);
    }
  }
  return (text) => {
    const [longestKey] = listPhrases(splitWords(text.replace(TRAILER_CLAUSE, '')))
      .map(createMatchKey)
      .filter((key) => luresByKey.has(key))
      .sort((first, second) => second.length - first.length);
    return longestKey === undefined ? undefined : luresByKey.get(longestKey);
  };
}

function listPhrases(words: string[]): string[] {
  return words.flatMap((_, startIndex) => {
    const phraseWords = words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT);
    return phraseWords.map((_word, endIndex) => phraseWords.slice(0, endIndex + 1).join(' '));
  });
}

function createColorKey(colorName: string): string {
  return splitWords(colorName)
    .filter((word) => word !== 'and')
    .join('');
}

/** Finds a color as anglers write it: "black/blue" is "Black and blue". */
export function findLureColor(
  lure: Pick<Lure, 'colors'>,
  colorName: string,
): LureColor | undefined {
  const key = createColorKey(colorName);
  return lure.colors.find((color) => createColorKey(color.name) === key);
}
