import type { TermUnit } from '../measurementTerms';
import { type CalendarDate, type DateOrder, parseDateReadings, splitDateTime } from './dates';
import {
  getMeasurementText,
  MEASURED_FIELDS,
  type MeasuredField,
  MEASUREMENTS,
} from './measurements';
import { getCell, type Table, type TableRow } from './table';

export type FormatAnswers = { dateOrder?: DateOrder } & Partial<Record<MeasuredField, TermUnit>>;

interface CellSample {
  line: number;
  text: string;
}

export interface DateQuestion extends CellSample {
  field: 'dateOrder';
  readings: Record<DateOrder, CalendarDate>;
}

export interface UnitQuestion extends CellSample {
  field: MeasuredField;
}

/** An ambiguity that only the angler can resolve, with the first cell that shows it. */
export type FormatQuestion = DateQuestion | UnitQuestion;

export interface FormatInspection {
  /** What the file itself settles. */
  answers: FormatAnswers;
  questions: FormatQuestion[];
}

function listDistinctCells(rows: TableRow[], getText: (row: TableRow) => string): CellSample[] {
  const samples = new Map<string, CellSample>();
  for (const row of rows) {
    const text = getText(row);
    if (!samples.has(text)) {
      samples.set(text, { line: row.line, text });
    }
  }
  return [...samples.values()];
}

/** One date such as 13/04/2024 settles the order, unless another date contradicts it. */
function inspectDates({ columns, rows }: Table): FormatInspection {
  const provenOrders = new Set<DateOrder>();
  let question: DateQuestion | undefined;
  const getDateText = (row: TableRow): string => splitDateTime(getCell(row, columns.date)).dateText;
  for (const sample of listDistinctCells(rows, getDateText)) {
    const { month_first, day_first } = parseDateReadings(sample.text);
    if (month_first && day_first) {
      if (month_first.day !== day_first.day) {
        question ??= { ...sample, field: 'dateOrder', readings: { month_first, day_first } };
      }
    } else if (month_first ?? day_first) {
      provenOrders.add(month_first ? 'month_first' : 'day_first');
    }
  }
  if (provenOrders.size === 1) {
    const [dateOrder] = provenOrders;
    return { answers: { dateOrder }, questions: [] };
  }
  return { answers: {}, questions: question ? [question] : [] };
}

function listUnitQuestions({ columns, rows }: Table): UnitQuestion[] {
  const unitlessFields = MEASURED_FIELDS.filter((field) => columns[field] && !columns[field].unit);
  return unitlessFields.flatMap((field) => {
    const samples = listDistinctCells(rows, (row) => getMeasurementText(row, columns, field));
    const sample = samples.find(({ text }) => {
      const measurement = MEASUREMENTS[field].parse(text, undefined);
      return !measurement.isValid && measurement.reason === 'missing_unit';
    });
    return sample ? [{ ...sample, field }] : [];
  });
}

export function inspectFormat(table: Table): FormatInspection {
  const { answers, questions } = inspectDates(table);
  return { answers, questions: [...questions, ...listUnitQuestions(table)] };
}
