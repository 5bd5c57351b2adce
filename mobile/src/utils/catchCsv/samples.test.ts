import fc from 'fast-check';
import Papa from 'papaparse';

import { parseCsv, previewCsv, readSampleCsv } from '../../../test/catchCsv';
import { InvalidFileError } from './table';

const SAMPLE_NAMES = ['clean.csv', 'spreadsheet-metric.csv', 'anglers-log.csv'];

const EXPECTED_CATCHES = [
  {
    caughtAt: '2024-04-13T11:42:00.000Z',
    species: 'largemouth',
    weightLb: expect.closeTo(4.5, 2),
    lengthIn: expect.closeTo(18.5, 1),
    lureId: 'football_jig',
    color: 'Brown',
    lat: 34.4201,
    lng: -86.2003,
    notes: 'First cast',
  },
  {
    caughtAt: '2024-04-13T14:05:00.000Z',
    species: 'spotted',
    weightLb: expect.closeTo(0.875, 2),
    lengthIn: undefined,
    lureId: 'spinnerbait',
    color: 'White',
    timeZone: 'America/Chicago',
  },
  {
    caughtAt: '2024-07-19T04:50:00.000Z',
    species: 'largemouth',
    weightLb: undefined,
    lengthIn: 16,
    lureId: 'buzzbait',
    color: 'Black',
    notes: 'Dock light, north side',
  },
];

async function listRecords(text) {
  const { additions, errors } = await previewCsv(text);
  expect(errors).toEqual([]);
  return additions.map(({ record }) => record);
}

const saveOptions = fc.record({
  sampleName: fc.constantFrom(...SAMPLE_NAMES),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  prefix: fc.constantFrom('', '\uFEFF', 'sep=;\n', 'My log, 2024\n\n', 'Date: 2025-01-01\n'),
  hasUppercaseHeader: fc.boolean(),
  hasReversedColumns: fc.boolean(),
  hasEmptyRows: fc.boolean(),
});

function saveSample({
  sampleName,
  prefix,
  hasUppercaseHeader,
  hasReversedColumns,
  hasEmptyRows,
  ...config
}) {
  const delimiter = sampleName === 'spreadsheet-metric.csv' ? ';' : ',';
  const rows = Papa.parse(readSampleCsv(sampleName), { delimiter })
    .data.map((cells) =>
      hasUppercaseHeader && cells[0] === 'Date' ? cells.map((cell) => cell.toUpperCase()) : cells,
    )
    .map((cells) => (hasReversedColumns ? cells.reverse() : cells))
    .flatMap((cells) => (hasEmptyRows ? [cells, cells.map(() => '')] : [cells]));
  return prefix + Papa.unparse(rows, config);
}

test.each(SAMPLE_NAMES)('reads the expected catches from %s', async (sampleName) => {
  expect(await listRecords(readSampleCsv(sampleName))).toMatchObject(EXPECTED_CATCHES);
});

test('reads the same catches however a spreadsheet saves a sample', async () => {
  await fc.assert(
    fc.asyncProperty(saveOptions, async (options) => {
      expect(await listRecords(saveSample(options))).toMatchObject(EXPECTED_CATCHES);
    }),
  );
});

test('throws nothing but InvalidFileError for arbitrary text', async () => {
  const header = fc.constantFrom('', 'Date,Time,Weight,Lat,Lon\n');
  await fc.assert(
    fc.asyncProperty(header, fc.string({ unit: 'binary' }), async (headerText, body) => {
      const error = await parseCsv(headerText + body).then(
        () => undefined,
        (reason) => reason,
      );

      expect(error === undefined || error instanceof InvalidFileError).toBe(true);
    }),
  );
});

test('turns a row with any one cell corrupted into a valid catch or one error', async () => {
  const [header, cells] = Papa.parse(readSampleCsv('clean.csv')).data;
  const corruptCell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9.,:/ e+-]{1,14}$/),
    fc.double().map(String),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(cells.length - 1), corruptCell, async (index, cell) => {
      const { additions, errors } = await previewCsv(
        Papa.unparse([header, cells.with(index, cell)]),
      );

      expect(additions.length + errors.length).toBe(1);
      for (const { record } of additions) {
        expect(record.weightLb ?? 0).toBeGreaterThanOrEqual(0);
        expect(record.weightLb ?? 0).toBeLessThanOrEqual(25);
        expect(Math.abs(record.lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(record.lng)).toBeLessThanOrEqual(180);
        expect(JSON.stringify(record)).not.toContain('\\u0000');
      }
    }),
    { numRuns: 500 },
  );
});
