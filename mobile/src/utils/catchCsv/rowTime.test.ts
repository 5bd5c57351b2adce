import { previewCsv } from '../../../test/catchCsv';

/** The position is in America/Chicago. */
function previewTime(date, time, zone = '', timeHeader = 'Time') {
  return previewCsv(`Date;${timeHeader};Time Zone;Lat;Lon\n${date};${time};${zone};34.42;-86.2`);
}

async function getCaughtAt(...cells) {
  const { additions, errors } = await previewTime(...cells);
  expect(errors).toEqual([]);
  return additions[0].record.caughtAt;
}

test.each([
  '2024-04-13',
  '2024/4/13',
  '20240413',
  '4/13/2024',
  '4/13/24',
  '13.04.2024',
  '13-Apr-24',
  '13 April 2024',
  'APR 13, 2024',
  'Saturday, April 13th, 2024',
  'Sat 4/13/2024',
  '45395',
  '2024-04-13 00:00:00',
])('reads the date %s', async (date) => {
  expect(await getCaughtAt(date, '06:42')).toBe('2024-04-13T11:42:00.000Z');
});

test.each([
  ['6:42', '11:42:00'],
  ['06:42:10', '11:42:10'],
  ['6:42 AM', '11:42:00'],
  ['6:42\u202FPM', '23:42:00'],
  ['6:42p', '23:42:00'],
  ['6:42 p.m.', '23:42:00'],
  ['12:05 AM', '05:05:00'],
  ['12:05 PM', '17:05:00'],
  ['6pm', '23:00:00'],
  ['0642', '11:42:00'],
  ['642', '11:42:00'],
  ['6.42', '11:42:00'],
  ['0.279167', '11:42:00'],
  ['12/30/1899 6:42:00', '11:42:00'],
  ['6:42 AM EST', '10:42:00'],
  ['Morning', '14:00:00'],
])('reads the time %s as %s UTC', async (time, expectedTime) => {
  expect(await getCaughtAt('2024-04-13', time)).toBe(`2024-04-13T${expectedTime}.000Z`);
});

test.each([
  '2024-04-13 06:42',
  '2024-04-13T06:42:00',
  '2024-04-13T11:42:00.000Z',
  '2024-04-13T13:42:00+02:00',
  '2024-04-13T07:42-04:00',
  '4/13/2024 6:42 AM',
  'Apr 13, 2024 at 6:42 AM',
  '45395.2791667',
])('reads the date and time %s', async (dateTime) => {
  expect(await getCaughtAt(dateTime, '')).toBe('2024-04-13T11:42:00.000Z');
});

test.each(['America/New York', 'america/new_york', 'EDT', 'UTC-4', '-04:00'])(
  'prefers the zone %s to that of the position',
  async (zone) => {
    expect(await getCaughtAt('2024-04-13', '07:42', zone)).toBe('2024-04-13T11:42:00.000Z');
  },
);

test('takes the zone from the header', async () => {
  expect(await getCaughtAt('2024-04-13', '11:42', '', 'Time (UTC)')).toBe(
    '2024-04-13T11:42:00.000Z',
  );
});

test('sets a row without a time to local noon, and flags it', async () => {
  const { additions } = await previewTime('2024-04-13', '');

  expect(additions).toMatchObject([
    { record: { caughtAt: '2024-04-13T17:00:00.000Z' }, hasApproximateTime: true },
  ]);
});

test.each([
  ['', '06:42', '', 'The date is missing.'],
  ['2024-02-30', '06:42', '', 'Date “2024-02-30”: Enter a date like 2024-04-13.'],
  ['Apr 13', '06:42', '', 'Date “Apr 13”: Enter a date like 2024-04-13.'],
  ['2042-04-13', '06:42', '', 'Date “2042-04-13” is in the future.'],
  ['2024-04-13', '25:00', '', 'Time “25:00”: Enter a time like 6:42 AM.'],
  ['2024-04-13', '6', '', 'Time “6”: Enter a time like 6:42 AM.'],
  ['2024-04-13', '6:00-9:00', '', 'Time “6:00-9:00”: Enter a time like 6:42 AM.'],
  ['2024-04-13', '06:00-09:00', '', 'Time “06:00-09:00”: Enter a time like 6:42 AM.'],
  ['2024-04-13', '06:42', 'Lake time', 'Time zone “Lake time”: Enter a zone like America/Chicago.'],
])('reports the row %j %j %j', async (date, time, zone, expectedMessage) => {
  expect((await previewTime(date, time, zone)).errors).toEqual([
    { line: 2, message: expectedMessage },
  ]);
});
