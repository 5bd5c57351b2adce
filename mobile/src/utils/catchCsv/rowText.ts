import { STRUCTURE_LABELS } from '@/constants/labels';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { Catch, Lure } from '@/types/api';

import { formatInteger } from '../counts';
import { createLureMatcher } from '../lureSearch';
import { memoize } from '../memoize';
import { DEFAULT_SPECIES, isBass, normalizeSpecies } from '../species';
import { cleanCell, foldCell, removeControlCharacters, RowError, unescapeFormula } from './cells';
import type { Columns } from './columns';
import { findLabeledValue } from './labels';
import { readLocationPair } from './rowPosition';
import { getCell, type TableRow } from './table';

export type LureNames = Pick<Lure, 'id' | 'name' | 'aliases'>;

export interface RowText extends Pick<
  Catch,
  'species' | 'lureId' | 'color' | 'technique' | 'structureTag' | 'notes'
> {
  /** Empty when the row names no lake. */
  lakeName: string;
}

type FreeText = Record<'species' | 'color' | 'technique' | 'notes' | 'lakeName', string>;

/** Anglers' Log writes `Football Jig (Brown, 3/4 oz)` and `East Point (Pine Lake)`. */
const TRAILING_BRACKETS_PATTERN = /\(([^()]*)\)$/;
/** A live minnow or frog is not the lure of that name. Live Target is a lure brand. */
const LIVE_BAIT_PATTERN = /\blive\b(?! target)/i;
const UNSPECIFIED_BASS_PATTERN = /^(?:(?:black )?bass)?$/;

/** Gives `BROWN` and `brown` one spelling, so that Insights counts them together. */
function normalizeCase(label: string): string {
  const hasUniformCase = /^(?:[a-z /-]+|[A-Z /-]+)$/.test(label);
  return hasUniformCase ? label.charAt(0).toUpperCase() + label.slice(1).toLowerCase() : label;
}

function parseSpecies(cell: string): string {
  const name = foldCell(cell).replace(/\.$/, '');
  const species = UNSPECIFIED_BASS_PATTERN.test(name) ? DEFAULT_SPECIES : normalizeSpecies(name);
  return isBass(species) ? species : normalizeCase(cell);
}

function findBracketedColor(lureCell: string): string {
  const [firstDetail = ''] = TRAILING_BRACKETS_PATTERN.exec(lureCell)?.[1]?.split(',') ?? [];
  return /\d/.test(firstDetail) ? '' : firstDetail.trim();
}

function readExportedText(row: TableRow, columns: Columns): FreeText {
  const readText = (field: keyof Columns): string => {
    const cell = columns[field] && row.cells[columns[field].index];
    return unescapeFormula(removeControlCharacters(cell ?? ''));
  };
  return {
    species: normalizeSpecies(readText('species')) || DEFAULT_SPECIES,
    color: readText('color').trim(),
    technique: readText('technique').trim(),
    notes: readText('notes'),
    lakeName: readText('lake').trim(),
  };
}

function readThirdPartyText(row: TableRow, columns: Columns): FreeText {
  const lakeCell = readLocationPair(row, columns) ? '' : getCell(row, columns.lake);
  const isSpotColumn = columns.lake?.name === 'fishingspot';
  const color = getCell(row, columns.color) || findBracketedColor(getCell(row, columns.lure));
  return {
    species: parseSpecies(getCell(row, columns.species)),
    color: normalizeCase(color),
    technique: normalizeCase(getCell(row, columns.technique)),
    notes: cleanCell((columns.notes && row.cells[columns.notes.index]) ?? ''),
    lakeName: (isSpotColumn && TRAILING_BRACKETS_PATTERN.exec(lakeCell)?.[1]?.trim()) || lakeCell,
  };
}

function assertMaxLength(label: string, text: string, maxLength: number): void {
  if (text.length > maxLength) {
    throw new RowError(`${label}: Shorten it to ${formatInteger(maxLength)} characters.`);
  }
}

/** Creates a reader of each row's names and notes. Laydown's own rows keep their exact text. */
export function createTextReader(
  columns: Columns,
  lures: LureNames[],
): (row: TableRow, isExported: boolean) => RowText {
  const matchLure = createLureMatcher(lures);
  const findLure = memoize((cell: string) => {
    // In `Jigs - Football Jig (Brown)`, neither the category nor the variant names the lure.
    const text = cell.slice(0, MAX_LABEL_LENGTH).normalize('NFKC');
    const name = text.replace(/^.*? - /, '').replace(TRAILING_BRACKETS_PATTERN, '');
    return LIVE_BAIT_PATTERN.test(text) ? undefined : (matchLure(name) ?? matchLure(text));
  });
  const findStructureTag = memoize((cell: string) => findLabeledValue(STRUCTURE_LABELS, cell));

  return (row, isExported) => {
    const text = isExported ? readExportedText(row, columns) : readThirdPartyText(row, columns);
    const lureCell = getCell(row, columns.lure);
    const structureCell = getCell(row, columns.structure);
    const lure = findLure(lureCell);
    const structureTag = findStructureTag(structureCell);
    const notes = [
      text.notes,
      lureCell !== '' && !lure ? `Lure: ${lureCell}` : '',
      structureCell !== '' && !structureTag ? `Structure: ${structureCell}` : '',
    ]
      .filter((line) => line !== '')
      .join('\n');
    assertMaxLength('Species', text.species, MAX_NAME_LENGTH);
    assertMaxLength('Color', text.color, MAX_LABEL_LENGTH);
    assertMaxLength('Technique', text.technique, MAX_LABEL_LENGTH);
    assertMaxLength('Notes', notes, MAX_NOTES_LENGTH);
    return { ...text, lureId: lure?.id ?? '', structureTag, notes: notes || undefined };
  };
}
