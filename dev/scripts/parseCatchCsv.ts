import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MEASUREMENTS } from '@/utils/catchCsv/measurements';
import { type BadRow, parseCatchRows, type ParsedCatch } from '@/utils/catchCsv/parseCatchRows';
import { type FormatQuestion, inspectFormat } from '@/utils/catchCsv/questions';
import { getCaughtAtMs } from '@/utils/catchCsv/rowTime';
import { assertImportableSize, InvalidFileError, readTable } from '@/utils/catchCsv/table';
import { getKnownPosition } from '@/utils/catchImport/lakes';
import { getTimeZone } from '@/utils/geo';
import { parseUnit } from '@/utils/measurementTerms';
import { toIsoString } from '@/utils/time';

import { readCatalogLures } from '../common/readCatalogLures';

/** The command-line option that answers each question of the Import screen. */
const OPTION_NAMES: Record<FormatQuestion['field'], string> = {
  dateOrder: 'date-order',
  weight: 'weight-unit',
  length: 'length-unit',
  depth: 'depth-unit',
  waterTemp: 'temperature-unit',
};
const USAGE = `usage: npm run -s parse-catch-csv -- FILE ${Object.values(OPTION_NAMES)
  .map((name) => `[--${name} VALUE]`)
  .join(' ')}`;

type Options = Record<string, string | undefined>;

interface Output {
  catches: object[];
  errors: BadRow[];
}

function listChoices({ field }: FormatQuestion): string[] {
  return field === 'dateOrder' ? ['month_first', 'day_first'] : MEASUREMENTS[field].units;
}

function findAnswer(question: FormatQuestion, options: Options): string | undefined {
  const value = options[OPTION_NAMES[question.field]] ?? '';
  return listChoices(question).find((choice) => choice === (parseUnit(value) ?? value));
}

function describeQuestion(question: FormatQuestion): BadRow {
  const { field, line, text } = question;
  const cause =
    field === 'dateOrder'
      ? `Date "${text}" has an ambiguous day and month order`
      : `${MEASUREMENTS[field].label} "${text}" has no unit`;
  return {
    line,
    message: `${cause}. Pass --${OPTION_NAMES[field]} ${listChoices(question).join('|')}.`,
  };
}

/** Without a position or a zone, a row has only `localTime` until the angler picks its lake. */
function describeCatch(parsed: ParsedCatch): object {
  const { line: _line, time, position, exported, lakeName, ...fields } = parsed;
  const knownPosition = getKnownPosition(parsed);
  const timeZone = knownPosition && getTimeZone(knownPosition);
  const timestamp = toIsoString(getCaughtAtMs(time, timeZone ?? 'UTC')).replace('.000Z', 'Z');
  const hasInstant = timeZone !== undefined || time.caughtAtMs !== undefined;
  return {
    id: exported?.id,
    ...(hasInstant ? { caughtAt: timestamp } : { localTime: timestamp.replace('Z', '') }),
    timeZone,
    ...position,
    lakeName: lakeName || undefined,
    ...fields,
  };
}

async function parseFile(filePath: string, options: Options): Promise<Output> {
  assertImportableSize(statSync(filePath).size);
  const table = readTable(readFileSync(filePath, 'utf8'));
  const { answers, questions } = inspectFormat(table);
  const openQuestions = questions.filter((question) => !findAnswer(question, options));
  if (openQuestions.length > 0) {
    return { catches: [], errors: openQuestions.map(describeQuestion) };
  }
  const optionAnswers = Object.fromEntries(
    questions.map((question) => [question.field, findAnswer(question, options)]),
  );
  const { catches, errors } = await parseCatchRows(table, {
    answers: { ...answers, ...optionAnswers },
    lures: readCatalogLures(),
    nowMs: Date.now(),
  });
  return { catches: catches.map(describeCatch), errors };
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(OPTION_NAMES).map((name) => [name, { type: 'string' as const }]),
    ),
  });
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  const output = await parseFile(filePath, values).catch((error: unknown): Output => {
    if (error instanceof InvalidFileError) {
      return { catches: [], errors: [{ line: 1, message: error.message }] };
    }
    throw error;
  });
  console.log(JSON.stringify(output, undefined, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
