import { parseCsv } from '../../../test/catchCsv';

function parseRow(header, row, answers) {
  return parseCsv(`Date;${header}\n2024-04-13;${row}`, answers);
}

describe('values', () => {
  test.each([
    ['Weight (lb)', '4 1/2', { weightLb: 4.5 }],
    ['Weight (lb)', '4,5', { weightLb: 4.5 }],
    ['Weight (lb)', '4.5E+00', { weightLb: 4.5 }],
    ['Weight (kg)', '4 lb 8 oz', { weightLb: 4.5 }],
    ['Lbs;Oz', '4;8', { weightLb: 4.5 }],
    ['Lbs;Oz', ';14', { weightLb: 0.875 }],
    ['Weight (lb)', 'n/a', { weightLb: undefined }],
    ['Weight (lb)', '0', { weightLb: undefined }],
    ['Length', '18⅜"', { lengthIn: 18.375 }],
    ['Water Temperature;Water Depth', '68°F;10 ft 6 in', { waterTempC: 20, depthFt: 10.5 }],
    ['Species', 'SMALLMOUTH BASS.', { species: 'smallmouth' }],
    ['Species', '', { species: 'largemouth' }],
    ['Species', 'walleye', { species: 'Walleye' }],
    ['Species', 'Striped Bass', { species: 'Striped Bass' }],
    ['Lure', 'Z-Man ChatterBait 1/2 oz', { lureId: 'bladed_jig', notes: undefined }],
    ['Bait', 'Topwater - Frog (Black, 1/2 oz)', { lureId: 'hollow_frog', color: 'Black' }],
    ['Bait', 'Buzzbait (3/8 oz)', { color: '' }],
    ['Lure;Notes', 'Live shiner;Big one', { lureId: '', notes: 'Big one\nLure: Live shiner' }],
    ['Bait', 'Live frog', { lureId: '', notes: 'Lure: Live frog' }],
    ['Cover', 'dock', { structureTag: 'docks' }],
    ['Cover', 'Sunken barge', { structureTag: undefined, notes: 'Structure: Sunken barge' }],
    ['Color;Method', 'GREEN PUMPKIN;flipping', { color: 'Green pumpkin', technique: 'Flipping' }],
    ['Fishing Spot', 'East Point (Pine Lake)', { lakeName: 'Pine Lake' }],
    ['Lake', 'Pine Lake (north)', { lakeName: 'Pine Lake (north)' }],
    ['Lat;Lon', '0;0', { position: undefined }],
    ['Location', '34.42, -86.2', { position: { lat: 34.42, lng: -86.2 }, lakeName: '' }],
    ['Notes', 'First\u00A0cast\0', { notes: 'First cast' }],
  ])('reads %s = %j', async (header, row, expected) => {
    expect(await parseRow(header, row)).toMatchObject({ catches: [expected], errors: [] });
  });

  test('applies the answered unit to cells without one', async () => {
    const { catches } = await parseRow('Weight', '72', { weight: 'oz' });

    expect(catches).toMatchObject([{ weightLb: 4.5 }]);
  });

  test('makes one catch per fish of a quantity, and weighs only the first', async () => {
    const { catches } = await parseRow('Weight;Quantity', '4 lb;3');

    expect(catches.map(({ weightLb }) => weightLb)).toEqual([4, undefined, undefined]);
  });
});

describe('bad rows', () => {
  test.each([
    ['Weight (lb)', '31.5', 'Weight “31.5”: Enter a weight up to 25 lb.'],
    ['Weight (lb)', '#DIV/0!', 'Weight “#DIV/0!”: Enter a weight like'],
    ['Weight (cm)', '4', 'Weight “4”: Enter a weight like'],
    ['Lat;Lon', '34.42;', 'Longitude is missing.'],
    ['Lat;Lon', '344201;-86.2', 'Latitude “344201”'],
    ['Quantity', '0', 'Quantity “0”'],
    ['Quantity', '1.000', 'Quantity “1.000”'],
    ['Notes', 'x'.repeat(4001), 'Notes: Shorten it to 4,000 characters.'],
    ['Notes', 'Dock light; north side', 'more values than columns'],
    ['Notes', '"Dock light', 'quotation mark'],
    ['Length', '18 \uFFFD in', 'isn’t UTF-8 text. In your spreadsheet, choose Save As'],
  ])('reports a bad %s (case %#)', async (header, row, expectedMessage) => {
    expect(await parseRow(header, row)).toEqual({
      catches: [],
      errors: [{ line: 2, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test('reports an unquoted decimal comma that shifts a row into an empty last column', async () => {
    const { errors } = await parseCsv('Date,Weight (kg),Notes\n2024-04-13,2,\n2024-04-13,2,5,');

    expect(errors).toEqual([{ line: 3, message: expect.stringContaining('more values') }]);
  });

  test('keeps the rows around a bad one', async () => {
    const { catches } = await parseCsv('Date,Lbs\n2024-04-13,4\nyesterday,4\n2024-04-14,3');

    expect(catches.map(({ line }) => line)).toEqual([2, 4]);
  });

  test('refuses quantities that add up to over 100,000 catches', async () => {
    const text = `Date,Quantity\n${'2024-04-13,200\n'.repeat(501)}`;

    await expect(parseCsv(text)).rejects.toThrow('more than 100,000');
  });
});
