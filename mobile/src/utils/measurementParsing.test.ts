import fc from 'fast-check';

import { parseDepthFt, parseLengthIn, parseWaterTempC, parseWeightLb } from './measurementParsing';
import { formatWeight } from './units';

function buildValidResult(value: number | undefined) {
  return { isValid: true, value: value === undefined ? undefined : expect.closeTo(value, 3) };
}

describe('parseWeightLb', () => {
  test.each([
    ['4 lb 8 oz', 4.5],
    ['0 lb 14 oz', 0.875],
    ['4lbs. 8oz.', 4.5],
    ['4 Pounds, 8 Ounces', 4.5],
    ['4 lb 8', 4.5],
    ['4-08', 4.5],
    ['4,5', 4.5],
    ['4 1/2', 4.5],
    ['4½#', 4.5],
    ['\u00a0４.５ ', 4.5],
    ['.75', 0.75],
    ['4.', 4],
    ['72 oz', 4.5],
    ['2,041 kg', 4.4996],
    ['2,041 g', 4.4996],
    ['25', 25],
    ['  ', undefined],
  ])('reads "%s" as %s lb', (text, expected) => {
    expect(parseWeightLb(text, 'lb')).toEqual(buildValidResult(expected));
  });

  test.each(['big', '4 8', '4.5.1', '4 lb 16 oz', '8 oz 4 lb', '4 in', '41/2', '1/0', '1e1', '.'])(
    'refuses "%s" with an example',
    (text) => {
      expect(parseWeightLb(text, 'lb')).toMatchObject({
        message: 'Enter a weight like 4.5 or 4 lb 8 oz.',
      });
    },
  );

  test.each([
    ['31.5', 'Enter a weight up to 25 lb.'],
    ['25 lb 1 oz', 'Enter a weight up to 25 lb.'],
    ['-1', 'Enter a weight up to 25 lb.'],
    ['12 kg', 'Enter a weight up to 11.3 kg.'],
  ])('names the limit for "%s"', (text, expectedMessage) => {
    expect(parseWeightLb(text, 'lb')).toMatchObject({ reason: 'range', message: expectedMessage });
  });

  test('asks for a unit when there is no default', () => {
    expect(parseWeightLb('4.5')).toMatchObject({ reason: 'missing_unit' });
  });

  test('reads back every displayed weight in pounds and ounces', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 400 }), (ounces) => {
        const text = formatWeight(ounces / 16, 'imperial');
        expect(parseWeightLb(text)).toEqual({ isValid: true, value: ounces / 16 });
      }),
    );
  });

  test('displays every typed metric weight unchanged, with either decimal separator', () => {
    const separators = fc.constantFrom('.', ',');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1133 }), separators, (hundredths, separator) => {
        const kilograms = String(hundredths / 100);
        const result = parseWeightLb(kilograms.replace('.', separator), 'kg');
        const text = result.isValid && formatWeight(result.value ?? NaN, 'metric');
        expect(text).toBe(`${kilograms} kg`);
      }),
    );
  });

  test('gives a weight within the limits or a message for any text', () => {
    const tokens = fc.constantFrom('0', '4', '25', '.', ',', '/', '-', ' ', 'lb', 'oz', 'kg', '½');
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokens }));
    fc.assert(
      fc.property(texts, (text) => {
        const result = parseWeightLb(text, 'lb');
        const weightLb = result.isValid ? (result.value ?? 0) : 0;
        expect(weightLb).toBeGreaterThanOrEqual(0);
        expect(weightLb).toBeLessThanOrEqual(25);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('parseLengthIn', () => {
  test.each([
    ['18 ½ in', 18.5],
    ['18-1/2”', 18.5],
    ['18⅜', 18.375],
    [`1' 6"`, 18],
    ['88.9 cm', 35],
  ])('reads "%s" as %d in', (text, expected) => {
    expect(parseLengthIn(text, 'in')).toEqual(buildValidResult(expected));
  });

  test('names the limit', () => {
    expect(parseLengthIn('36', 'in')).toMatchObject({ message: 'Enter a length up to 35 in.' });
  });
});

test('parseDepthFt reads feet and inches', () => {
  expect(parseDepthFt('10 ft 6 in', 'm')).toEqual(buildValidResult(10.5));
});

describe('parseWaterTempC', () => {
  test.each([
    ['68°F', 20],
    ['20 ℃', 20],
    ['20°', 20],
    ['−1,5', -1.5],
  ])('reads "%s" as %d °C', (text, expected) => {
    expect(parseWaterTempC(text, '°C')).toEqual(buildValidResult(expected));
  });

  test('names both limits', () => {
    expect(parseWaterTempC('18', '°F')).toMatchObject({
      message: 'Enter a water temp from 29 to 113°F.',
    });
  });
});
