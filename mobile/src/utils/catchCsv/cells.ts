const MAX_FRACTION_DIGITS = 10;
const MAX_QUOTED_LENGTH = 40;
const NON_PRINTABLE_ASCII_PATTERN = /[^ -~]/;
// PostgreSQL rejects NUL in text. Tabs and line feeds are kept.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0B-\x1F\x7F\uFEFF]/g;
const MISSING_VALUE_PATTERN = /^(?:[-–—?]+|n\/?a|none|null|unknown)$/i;

/** Text that a spreadsheet would evaluate. Leading apostrophes match so that escaping reverses. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** A row that cannot be imported. `message` is shown to the angler. */
export class RowError extends Error {}

export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, '');
}

/** Removes the apostrophe that an export puts before text matching FORMULA_PATTERN. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Removes the invisible differences between copies of the same text. */
export function cleanCell(cell: string): string {
  if (!NON_PRINTABLE_ASCII_PATTERN.test(cell)) {
    return cell.trim();
  }
  return removeControlCharacters(cell)
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Folds letter case, full-width forms and typographic dashes, for a cell that is parsed. */
export function foldCell(cell: string): string {
  if (!NON_PRINTABLE_ASCII_PATTERN.test(cell)) {
    return cell.toLowerCase();
  }
  return cell.normalize('NFKC').replace(/[−–‐]/g, '-').toLowerCase();
}

export function isMissingValue(cell: string): boolean {
  return cell === '' || MISSING_VALUE_PATTERN.test(cell);
}

/** Rewrites a spreadsheet's scientific notation, such as `8.75E-01`, as a plain decimal. */
export function expandExponent(cell: string): string {
  return /^-?\d+(?:[.,]\d+)?e[+-]?\d+$/i.test(cell)
    ? Number(cell.replace(',', '.'))
        .toFixed(MAX_FRACTION_DIGITS)
        .replace(/\.?0+$/, '')
    : cell;
}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
