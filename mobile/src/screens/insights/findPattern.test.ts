import { findPattern } from './findPattern';

function buildTopLure(overrides) {
  return { lureId: 'spinnerbait', catchCount: 10, byHour: [], bySky: [], ...overrides };
}

test('fewer than 10 catches yield no pattern', () => {
  expect(findPattern({ catchCount: 9, topLure: buildTopLure({ catchCount: 9 }) })).toBeUndefined();
});

test('a top lure with fewer than 5 catches yields no pattern', () => {
  expect(findPattern({ catchCount: 30, topLure: buildTopLure({ catchCount: 4 }) })).toBeUndefined();
});

test('a time period with most of the catches is a finding', () => {
  const topLure = buildTopLure({
    byHour: [
      { value: 6, count: 4 },
      { value: 7, count: 3 },
    ],
  });

  expect(findPattern({ catchCount: 20, tripCount: 3, topLure }).findings).toContain(
    '7 of them came from 5 to 8 AM.',
  );
});

test('a sky with only half of the catches is not a finding', () => {
  const topLure = buildTopLure({ bySky: [{ value: 'rain', count: 5 }] });

  expect(findPattern({ catchCount: 20, tripCount: 3, topLure }).findings).toEqual([
    'It caught 10 of these 20 fish.',
  ]);
});

test('the sky of a single trip is not a finding', () => {
  const topLure = buildTopLure({ bySky: [{ value: 'clear', count: 10 }] });

  expect(findPattern({ catchCount: 20, tripCount: 1, topLure }).findings).toEqual([
    'It caught 10 of these 20 fish.',
  ]);
});
