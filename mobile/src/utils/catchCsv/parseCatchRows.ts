import { validate as isUuid } from 'uuid';

import { SEASON_LABELS } from '@/constants/labels';
import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import type { Catch } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import { forEachInBatches } from '../batches';
import { memoize } from '../memoize';
import { expandExponent, foldCell, quoteCell, RowError } from './cells';
import type { Columns } from './columns';
import { CSV_POSITION_SOURCE_LABELS, findLabeledValue } from './labels';
import { getMeasurementText, type MeasuredField, MEASUREMENTS } from './measurements';
import type { FormatAnswers } from './questions';
import { readCoordinateColumns, readPosition } from './rowPosition';
import { createTextReader, type LureNames, type RowText } from './rowText';
import { createTimeReader, type RowTime } from './rowTime';
import {
  getCell,
  InvalidFileError,
  SAVE_AS_UTF8_HINT,
  type Table,
  type TableRow,
  TOO_MANY_ROWS_MESSAGE,
} from './table';
import { parseZone } from './times';

const MAX_QUANTITY = 200;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** What a row of Laydown's own export holds beyond other files. */
interface ExportedFields extends Partial<
  Pick<Catch, 'timeZone' | 'season' | 'positionSource' | 'positionAccuracyM'>
> {
  id: string;
  lakeCenter?: Coordinates;
}

/** A row's content, before the account's lakes and catches are considered. */
export interface ParsedCatch
  extends RowText, Pick<Catch, 'weightLb' | 'lengthIn' | 'depthFt' | 'waterTempC'> {
  line: number;
  time: RowTime;
  position?: Coordinates;
  exported?: ExportedFields;
}

export interface BadRow {
  line: number;
  message: string;
}

export interface ParsedRows {
  catches: ParsedCatch[];
  errors: BadRow[];
}

interface ParseOptions {
  /** Must answer every question of inspectFormat. */
  answers: FormatAnswers;
  lures: LureNames[];
  nowMs: number;
}

function assertWellFormed(row: TableRow, { columns, columnCount, minCellCount }: Table): void {
  if (row.hasUnclosedQuote) {
    throw new RowError('A quotation mark is out of place, and may hide the rows after it.');
  }
  // An extra empty cell also means shifted values, unless every row ends with one.
  const hasExtraValue = row.cells.slice(columnCount).some((cell) => cell.trim() !== '');
  if (hasExtraValue || row.cells.length > Math.max(columnCount, minCellCount)) {
    throw new RowError('There are more values than columns. Put quotes around text with commas.');
  }
  if (row.cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
    const undecodableCell = Object.values(columns)
      .map((column) => getCell(row, column))
      .find((cell) => cell.includes(REPLACEMENT_CHARACTER));
    if (undecodableCell !== undefined) {
      throw new RowError(`${quoteCell(undecodableCell)} isn’t UTF-8 text. ${SAVE_AS_UTF8_HINT}`);
    }
  }
}

function createMeasurementReader(
  field: MeasuredField,
  columns: Columns,
  answers: FormatAnswers,
): (row: TableRow) => number | undefined {
  const { label, parse } = MEASUREMENTS[field];
  const parseText = memoize((text: string) => parse(text, columns[field]?.unit ?? answers[field]));
  return (row) => {
    const text = getMeasurementText(row, columns, field);
    const measurement = parseText(text);
    if (!measurement.isValid) {
      throw new RowError(`${label} ${quoteCell(text)}: ${measurement.message}`);
    }
    return measurement.value;
  };
}

function readQuantity(row: TableRow, columns: Columns): number {
  const cell = expandExponent(foldCell(getCell(row, columns.quantity)));
  const quantity = cell === '' ? 1 : Number(/^(\d+)(?:[.,]0{1,2})?$/.exec(cell)?.[1]);
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > MAX_QUANTITY) {
    throw new RowError(`Quantity ${quoteCell(cell)}: Enter a number from 1 to ${MAX_QUANTITY}.`);
  }
  return quantity;
}

function createExportedFieldsReader(
  columns: Columns,
): (row: TableRow) => ExportedFields | undefined {
  const findTimeZone = memoize((cell: string) =>
    parseZone(cell)?.timeZone === cell ? cell : undefined,
  );
  const findSeason = memoize((cell: string) => findLabeledValue(SEASON_LABELS, cell));
  const findSource = memoize((cell: string) => findLabeledValue(CSV_POSITION_SOURCE_LABELS, cell));
  return (row) => {
    const id = getCell(row, columns.exportedId).toLowerCase();
    if (!isUuid(id)) {
      return undefined;
    }
    const accuracyM = parseFloat(getCell(row, columns.positionAccuracy).replace(',', '.'));
    return {
      id,
      timeZone: findTimeZone(getCell(row, columns.timeZone)),
      season: findSeason(getCell(row, columns.season)),
      positionSource: findSource(getCell(row, columns.positionSource)),
      positionAccuracyM: Number.isFinite(accuracyM) && accuracyM >= 0 ? accuracyM : undefined,
      lakeCenter: readCoordinateColumns(row, columns.lakeLatitude, columns.lakeLongitude),
    };
  };
}

function createRowReader(table: Table, options: ParseOptions): (row: TableRow) => ParsedCatch[] {
  const { columns } = table;
  const { answers, lures, nowMs } = options;
  const readTime = createTimeReader(columns, answers.dateOrder ?? 'month_first', nowMs);
  const readText = createTextReader(columns, lures);
  const readExportedFields = createExportedFieldsReader(columns);
  const readWeightLb = createMeasurementReader('weight', columns, answers);
  const readLengthIn = createMeasurementReader('length', columns, answers);
  const readDepthFt = createMeasurementReader('depth', columns, answers);
  const readWaterTempC = createMeasurementReader('waterTemp', columns, answers);

  return (row) => {
    assertWellFormed(row, table);
    const exported = readExportedFields(row);
    // Other logs write 0 for a fish that was not measured.
    const omitZero = (size?: number): number | undefined => (exported || size ? size : undefined);
    const parsed: ParsedCatch = {
      line: row.line,
      time: readTime(row),
      weightLb: omitZero(readWeightLb(row)),
      lengthIn: omitZero(readLengthIn(row)),
      depthFt: readDepthFt(row),
      waterTempC: readWaterTempC(row),
      position: readPosition(row, columns),
      ...readText(row, exported !== undefined),
      exported,
    };
    // A row's one weight and length describe one of its fish; copies would inflate a best five.
    const others = Array.from({ length: readQuantity(row, columns) - 1 }, () => ({
      ...parsed,
      weightLb: undefined,
      lengthIn: undefined,
    }));
    return [parsed, ...others];
  };
}

/** Every data row ends up in `catches` or in `errors`. Throws InvalidFileError. */
export async function parseCatchRows(table: Table, options: ParseOptions): Promise<ParsedRows> {
  const readRow = createRowReader(table, options);
  const catches: ParsedCatch[] = [];
  const errors: BadRow[] = [];
  await forEachInBatches(table.rows, (row) => {
    try {
      catches.push(...readRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      errors.push({ line: row.line, message: error.message });
    }
    if (catches.length > MAX_IMPORT_ROW_COUNT) {
      throw new InvalidFileError(TOO_MANY_ROWS_MESSAGE);
    }
  });
  return { catches, errors };
}
