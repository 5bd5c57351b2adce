import fc from 'fast-check';
import Papa from 'papaparse';

import { STRUCTURE_LABELS } from '@/constants/labels';
import { SEASONS } from '@/constants/seasons';

import { buildCatchInput, buildLakeInput, buildWeather } from '../../../test/builders';
import { IMPORT_CATALOG, previewCsv } from '../../../test/catchCsv';
import { normalizeSpecies } from '../species';
import { formatCatchCsv } from './formatCatchCsv';
import { CSV_POSITION_SOURCE_LABELS } from './labels';

const LAKES = [buildLakeInput(), buildLakeInput({ name: '=Pond, "north"', centerLat: 45 })];

function exportCsv(catches, units = 'imperial') {
  return formatCatchCsv(catches, { lakes: LAKES, lures: IMPORT_CATALOG.lures, units });
}

function exportRow(overrides, units) {
  return Papa.parse(exportCsv([buildCatchInput(overrides)], units), { header: true }).data[0];
}

async function importCsv(text) {
  const { additions, errors } = await previewCsv(text, { lakes: LAKES });
  expect(errors).toEqual([]);
  return additions.map(({ record }) => record);
}

const createOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const createDecimals = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((micros) => micros / 1e6);
const typedText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }).filter((text) => !text.includes('\uFFFD')),
  fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\na`) }),
  fc.constantFrom('n/a', 'none', 'BROWN', 'Total', 'bass'),
);
const typedLabel = typedText.map((text) => text.trim());
const storedCatch = fc.record({
  id: fc.uuid(),
  lakeId: createOptional(fc.constantFrom(...LAKES.map(({ id }) => id))),
  lat: createDecimals(-90, 90),
  lng: fc.double({ min: -180, max: -1e-9, noNaN: true }),
  positionSource: createOptional(fc.constantFrom(...Object.keys(CSV_POSITION_SOURCE_LABELS))),
  positionAccuracyM: createOptional(createDecimals(0, 1000)),
  caughtAt: fc
    .date({ min: new Date('1960-01-01'), max: new Date('2026-04-01'), noInvalidDate: true })
    .map((date) => date.toISOString()),
  timeZone: fc.constantFrom('America/Chicago', 'America/Indiana/Tell_City', 'Asia/Kolkata', 'UTC'),
  species: fc.oneof(
    fc.constantFrom('largemouth', 'smallmouth', 'spotted'),
    typedText.map(normalizeSpecies).filter(Boolean),
  ),
  weightLb: createOptional(createDecimals(0, 25)),
  lengthIn: createOptional(createDecimals(0, 35)),
  lureId: fc.constantFrom('', ...IMPORT_CATALOG.lures.map(({ id }) => id)),
  color: typedLabel,
  technique: typedLabel,
  season: fc.constantFrom(...SEASONS),
  waterTempC: createOptional(createDecimals(-2, 45)),
  depthFt: createOptional(createDecimals(0, 500)),
  structureTag: createOptional(fc.constantFrom(...Object.keys(STRUCTURE_LABELS))),
  notes: createOptional(typedText.filter(Boolean)),
});

test('restores every field of any catches, in either units', async () => {
  const catchLists = fc.uniqueArray(storedCatch, {
    minLength: 1,
    maxLength: 3,
    selector: ({ id }) => id,
  });
  await fc.assert(
    fc.asyncProperty(catchLists, fc.constantFrom('imperial', 'metric'), async (catches, units) => {
      expect(await importCsv(exportCsv(catches, units))).toEqual(catches);
    }),
    { numRuns: 200 },
  );
});

test('restores a time in the hour that repeats when clocks go back', async () => {
  const caughtAt = '2024-11-03T07:30:00.000Z';

  expect(await importCsv(exportCsv([buildCatchInput({ caughtAt })]))).toMatchObject([{ caughtAt }]);
});

test('prefers a time that was edited in the file to the exported instant', async () => {
  const text = exportCsv([buildCatchInput({ caughtAt: '2024-04-13T11:42:00.000Z' })]);

  const [record] = await importCsv(text.replace('06:42:00', '07:00'));

  expect(record.caughtAt).toBe('2024-04-13T12:00:00.000Z');
});

test.each(['=1+1', '+1', '-1', '@home', '=1\n+1'])('keeps %j from being a formula', (notes) => {
  expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
});

test('leaves a negative number a number', () => {
  expect(exportRow({ lng: -86.2 }).Longitude).toBe('-86.2');
});

test('writes measurements in the angler’s units', () => {
  expect(Number(exportRow({ weightLb: 5.511557 }, 'metric')['Weight (kg)'])).toBe(2.5);
});

test('writes the weather', () => {
  expect(exportRow({ weather: buildWeather() })).toMatchObject({
    Sky: 'Overcast',
    'Air Temp (°F)': '63',
    'Wind (mph)': '9',
    'Wind From': 'SW',
  });
});

test('gives no coordinates to a catch that has only a lake', () => {
  expect(exportRow({ positionSource: 'lake_center' })).toMatchObject({
    Latitude: '',
    Longitude: '',
  });
});
