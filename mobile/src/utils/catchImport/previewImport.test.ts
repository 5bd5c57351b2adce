import { buildCatchInput, buildLakeInput } from '../../../test/builders';
import { previewCsv, readSampleCsv } from '../../../test/catchCsv';

const HEADER = 'Date,Time,Lake,Lbs,Lure,Lat,Lon';
const ROW = '2024-04-13,06:42,,4.5,Spinnerbait,34.42,-86.2';
const GUNTERSVILLE = buildLakeInput();
const CHAMPLAIN = buildLakeInput({ name: 'Lake Champlain', centerLat: 44.5, centerLng: -73.3 });

async function listAdditions(text, context) {
  const { additions } = await previewCsv(text, context);
  return additions.map(({ record }) => record);
}

describe('duplicates', () => {
  test.each(['clean.csv', 'spreadsheet-metric.csv', 'anglers-log.csv'])(
    'finds every catch of clean.csv again in %s',
    async (sampleName) => {
      const storedCatches = await listAdditions(readSampleCsv('clean.csv'));

      const { additions, duplicates } = await previewCsv(readSampleCsv(sampleName), {
        storedCatches,
      });

      expect(additions).toEqual([]);
      expect(duplicates).toHaveLength(3);
    },
  );

  test('recognizes an imported catch that was edited since', async () => {
    const [imported] = await listAdditions(`${HEADER}\n${ROW}`);
    const storedCatches = [{ ...imported, weightLb: 5 }];

    expect(await listAdditions(`${HEADER}\n${ROW}`, { storedCatches })).toEqual([]);
  });

  test.each([
    ['lacks the weight', { weightLb: undefined }, 0],
    ['has another weight', { weightLb: 2 }, 1],
  ])(
    'compares a row with a catch of the same minute that %s',
    async (_name, size, expectedCount) => {
      const storedCatches = [buildCatchInput({ caughtAt: '2024-04-13T11:42:00Z', ...size })];

      expect(await listAdditions(`${HEADER}\n${ROW}`, { storedCatches })).toHaveLength(
        expectedCount,
      );
    },
  );

  test('requires every detail to match for a row without a time', async () => {
    const storedCatches = [buildCatchInput({ caughtAt: '2024-04-13T17:00:00Z' })];
    const text = `${HEADER}\n${ROW.replace('06:42', '')}`;

    expect(await listAdditions(text, { storedCatches })).toHaveLength(1);
  });

  test('treats identical rows as separate fish', async () => {
    const additions = await listAdditions(`${HEADER}\n${ROW}\n${ROW}`);

    expect(new Set(additions.map(({ id }) => id)).size).toBe(2);
  });

  test('matches one catch logged in the app to one of two identical rows', async () => {
    const storedCatches = [
      buildCatchInput({ caughtAt: '2024-04-13T11:42:31.500Z', weightLb: 4.5 }),
    ];

    expect(await listAdditions(`${HEADER}\n${ROW}\n${ROW}`, { storedCatches })).toHaveLength(1);
  });
});

describe('lakes', () => {
  const lakes = [GUNTERSVILLE, CHAMPLAIN];

  test('takes the nearby lake for a row that names none', async () => {
    expect(await listAdditions(`${HEADER}\n${ROW}`, { lakes })).toMatchObject([
      { lakeId: GUNTERSVILLE.id },
    ]);
  });

  test('puts a row without coordinates at the center and in the zone of the lake it names', async () => {
    const additions = await listAdditions(`${HEADER}\n2024-04-13,06:42,champlain,,,,`, { lakes });

    expect(additions).toMatchObject([
      {
        lakeId: CHAMPLAIN.id,
        lat: 44.5,
        positionSource: 'lake_center',
        caughtAt: '2024-04-13T10:42:00.000Z',
      },
    ]);
  });

  test('takes the picked lake for an unknown name', async () => {
    const lakeAnswers = new Map([['Home', CHAMPLAIN.id]]);

    const additions = await listAdditions(`${HEADER}\n2024-04-13,06:42,Home,,,,`, {
      lakes,
      lakeAnswers,
    });

    expect(additions).toMatchObject([{ lakeId: CHAMPLAIN.id }]);
  });

  test('reports a row whose lake was skipped', async () => {
    const lakeAnswers = new Map([
      ['Home', ''],
      ['', CHAMPLAIN.id],
    ]);

    const { errors } = await previewCsv(`${HEADER}\n2024-04-13,06:42,Home,,,,`, {
      lakes,
      lakeAnswers,
    });

    expect(errors).toEqual([
      { line: 2, message: 'It has no coordinates, and no lake was picked.' },
    ]);
  });
});

test('derives the season from the local date', async () => {
  const additions = await listAdditions(`${HEADER}\n2024-03-15,23:50,,,,34.42,-86.2`);

  expect(additions).toMatchObject([{ season: 'pre_spawn' }]);
});
