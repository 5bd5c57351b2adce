import Papa from 'papaparse';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';

import { formatInteger } from '../counts';
import { parseUnit } from '../measurementTerms';
import { formatBytes } from '../units';
import { cleanCell, isMissingValue } from './cells';
import { type Column, type Columns, matchColumns } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows above the header may fill this many rows and characters. */
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;
/** A spreadsheet can save its unused rows too, but has no more than this. */
const SPREADSHEET_ROW_COUNT = 2 ** 20;
/** Workbooks and UTF-16 files have a NUL among their first bytes. */
const BINARY_START_PATTERN = /^[^\0]{0,15}\0/;
const NON_DATA_ROW_PATTERN = /^(?:(?:grand |sub)?totals?\b|sum\b|average\b|avg\b|```)/i;

export const SAVE_AS_UTF8_HINT = 'In your spreadsheet, choose Save As, then “CSV UTF-8”.';
export const TOO_MANY_ROWS_MESSAGE = `This file has more than ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows. Split it and import each part.`;

/** A file that cannot be imported at all. `message` is shown to the angler. */
export class InvalidFileError extends Error {}

export interface TableRow {
  /** 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

export interface Table {
  columns: Columns;
  columnCount: number;
  /** The number of cells in the shortest row. */
  minCellCount: number;
  rows: TableRow[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Columns;
}

/** Returns the cleaned cell, or an empty string for a missing column or a marker such as `n/a`. */
export function getCell(row: TableRow, column: Column | undefined): string {
  const cell = column ? cleanCell(row.cells[column.index] ?? '') : '';
  return isMissingValue(cell) ? '' : cell;
}

export function assertImportableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new InvalidFileError(
      `This file is ${formatBytes(sizeBytes)}, and the limit is ${formatBytes(MAX_IMPORT_BYTES)}. Split it and import each part.`,
    );
  }
}

/** The header is the row that names the most fields under any delimiter, a date among them. */
function findHeader(text: string): Header | undefined {
  const countFields = (header: Header): number => Object.keys(header.columns).length;
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columns: matchColumns(cells),
    })),
  );
  return candidates
    .filter((header) => header.columns.date && countFields(header) > 1)
    .sort((first, second) => countFields(second) - countFields(first))[0];
}

function assertCsvText(text: string): void {
  if (text === '') {
    throw new InvalidFileError('This file is empty. Export it again and pick the new file.');
  }
  if (BINARY_START_PATTERN.test(text)) {
    throw new InvalidFileError(`This file isn’t CSV text in UTF-8. ${SAVE_AS_UTF8_HINT}`);
  }
}

function readRowsBelowHeader(text: string, header: Header): TableRow[] {
  const { delimiter } = header;
  // papaparse honors a quote only directly after the delimiter.
  const hasSpacedDelimiters = header.cells.slice(1).every((cell) => cell.startsWith(' '));
  const csvText = hasSpacedDelimiters ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  const rows: TableRow[] = [];
  let rowIndex = 0;
  let line = 1;
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      const content = cells.join('');
      if (rowIndex > header.rowIndex && content.trim() !== '') {
        rows.push({ line, cells, hasUnclosedQuote: errors.length > 0 });
      }
      if (rows.length > MAX_IMPORT_ROW_COUNT || rowIndex > SPREADSHEET_ROW_COUNT) {
        throw new InvalidFileError(TOO_MANY_ROWS_MESSAGE);
      }
      rowIndex += 1;
      line += content.split('\n').length;
    },
  });
  return rows;
}

/** Returns `columns` with the units of `row`, or undefined unless it holds nothing but units. */
function applyUnitsRow(columns: Columns, row: TableRow): Columns | undefined {
  const cells = row.cells.map((cell) => cleanCell(cell).replace(/[()[\]]/g, ''));
  if (!cells.every((cell) => isMissingValue(cell) || parseUnit(cell))) {
    return undefined;
  }
  return Object.fromEntries(
    Object.entries(columns).map(([field, column]) => [
      field,
      { ...column, unit: parseUnit(cells[column.index] ?? '') ?? column.unit },
    ]),
  );
}

/** Excludes totals, code fences, repeated headers and rows that fill only unknown columns. */
function isDataRow(row: TableRow, header: Header): boolean {
  if (/\d/.test(getCell(row, header.columns.date))) {
    return true;
  }
  const content = row.cells.join(' ').trim();
  const isBlank = Object.values(header.columns).every(
    ({ index }) => row.cells[index]?.trim() === '',
  );
  return (
    !isBlank && !NON_DATA_ROW_PATTERN.test(content) && content !== header.cells.join(' ').trim()
  );
}

/** Splits a CSV file into named columns and data rows. Throws InvalidFileError. */
export function readTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n').trimEnd();
  assertCsvText(text);
  const header = findHeader(text);
  if (!header) {
    throw new InvalidFileError(
      'No row of column names was found. Add one with Date and at least one more, such as Species or Weight.',
    );
  }
  const rows = readRowsBelowHeader(text, header).filter((row) => isDataRow(row, header));
  const columnsWithUnits = rows[0] && applyUnitsRow(header.columns, rows[0]);
  const dataRows = columnsWithUnits ? rows.slice(1) : rows;
  if (dataRows.length === 0) {
    throw new InvalidFileError('This file has column names but no catches under them.');
  }
  return {
    columns: columnsWithUnits ?? header.columns,
    columnCount: header.cells.length,
    minCellCount: dataRows.reduce((min, { cells }) => Math.min(min, cells.length), Infinity),
    rows: dataRows,
  };
}
