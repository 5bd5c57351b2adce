import fc from 'fast-check';

import type { Units } from '@/types/api';
import type { CatchFormValues } from '@/types/catchDraft';

import { HOUR_MS } from '../time';
import { convertFormValues, createCatchFormSchema, createFormValues } from './catchForm';

const DETAILS = {
  species: 'largemouth',
  lureId: '',
  color: '',
  technique: '',
  caughtAt: '2027-03-13T15:32:00.000Z',
};
const NOW_MS = Date.parse(DETAILS.caughtAt);

function buildValues(overrides: Partial<CatchFormValues>) {
  return { ...createFormValues(DETAILS, 'imperial'), ...overrides };
}

describe('convertFormValues', () => {
  test.each([
    ['4', '8', 4.5],
    ['0', '14', 0.875],
    ['', '20', 1.25],
    ['4.99', '', 4.99],
    ['4.5', '0', 4.5],
    ['4 lb 8 oz', '', 4.5],
    ['0', '0', undefined],
    ['', '', undefined],
  ])('reads "%s" lb and "%s" oz as %s', (weight, ounces, expected) => {
    expect(convertFormValues(buildValues({ weight, ounces }), 'imperial').weightLb).toBe(expected);
  });

  test('shows a weight typed as 2,5 kg as 2.5 in the next edit', () => {
    const saved = convertFormValues(buildValues({ weight: '2,5' }), 'metric');
    expect(createFormValues(saved, 'metric').weight).toBe('2.5');
  });

  test('keeps every untouched measurement exact in either unit system', () => {
    const measurement = fc.double({ min: 0.01, max: 11, noNaN: true });
    const measurements = fc.record({
      weightLb: measurement,
      lengthIn: measurement,
      waterTempC: measurement,
      depthFt: measurement,
    });
    fc.assert(
      fc.property(measurements, fc.constantFrom<Units>('imperial', 'metric'), (stored, units) => {
        const original = { ...DETAILS, ...stored };
        const values = { ...createFormValues(original, units), lureId: 'spinnerbait' };
        expect(convertFormValues(values, units, original)).toMatchObject({ ...stored });
      }),
    );
  });

  test('keeps the largest allowed measurements in metric units', () => {
    const original = { ...DETAILS, weightLb: 25, lengthIn: 35, depthFt: 500, waterTempC: 45 };
    const values = createFormValues(original, 'metric');
    expect(convertFormValues(values, 'metric', original)).toMatchObject(original);
  });

  test('removes a measurement whose text is cleared', () => {
    const original = { ...DETAILS, lengthIn: 18 };
    expect(convertFormValues(buildValues({}), 'imperial', original).lengthIn).toBeUndefined();
  });
});

test.each([
  [{ weight: '31.5' }, 'Enter a weight up to 25 lb.'],
  [{ weight: '25', ounces: '1' }, 'Enter a weight up to 25 lb.'],
  [{ weight: '4', ounces: '16' }, 'Enter fewer than 16 ounces.'],
  [{ weight: '4.5', ounces: '8' }, 'Use decimal pounds or ounces, not both.'],
  [{ length: '36' }, 'Enter a length up to 35 in.'],
  [{ species: ' ' }, 'Enter the species.'],
  [{ caughtAtMs: NOW_MS + HOUR_MS }, 'Pick a time that isn’t in the future.'],
])('the schema refuses %j', (overrides, expectedMessage) => {
  const result = createCatchFormSchema('imperial', NOW_MS).safeParse(buildValues(overrides));
  expect(result.error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
