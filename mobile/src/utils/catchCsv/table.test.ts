import { assertImportableSize, readTable } from './table';

describe('columns', () => {
  test.each([
    ['Weight (lb)', 'weight', 'lb'],
    ['WEIGHT [KG]', 'weight', 'kg'],
    ['weight_lbs', 'weight', 'lb'],
    ['weightKg', 'weight', 'kg'],
    ['Wt. (lbs.)', 'weight', 'lb'],
    ['Lbs', 'weight', 'lb'],
    ['Length in inches', 'length', 'in'],
    ['Length in cm', 'length', 'cm'],
    ['Length（cm）', 'length', 'cm'],
    ['Water Temp °F', 'waterTemp', '°F'],
    ['Body of Water', 'lake', undefined],
  ])('matches %s to %s in %s', (header, field, expectedUnit) => {
    const { index, unit } = readTable(`Date,${header}\n2024-04-13,4`).columns[field];

    expect({ index, unit }).toEqual({ index: 1, unit: expectedUnit });
  });

  test('does not take a numbering column for the species', () => {
    expect(readTable('Fish #,Date,Lure\n1,2024-04-13,Jig').columns.species).toBeUndefined();
  });

  test('takes units from a row under the header', () => {
    const { columns, rows } = readTable('Date,Weight,Length\n,kg,(cm)\n2024-04-13,2,40');

    expect(columns).toMatchObject({ weight: { unit: 'kg' }, length: { unit: 'cm' } });
    expect(rows).toHaveLength(1);
  });
});

describe('rows', () => {
  test('numbers rows by their line, past titles, blank lines and multiline cells', () => {
    const { rows } = readTable('My log\n\nDate,Notes\n2024-04-13,"a\nb"\n\n2024-04-14,c');

    expect(rows.map(({ line }) => line)).toEqual([4, 7]);
  });

  test.each([
    ['a totals row', 'Total,4,'],
    ['a repeated header', 'Date,Weight,Checked'],
    ['a row that fills only an unknown column', ',,yes'],
  ])('skips %s', (_name, rowText) => {
    expect(readTable(`Date,Weight,Checked\n2024-04-13,4,\n${rowText}`).rows).toHaveLength(1);
  });

  test('honors a quote after a delimiter and a space', () => {
    const { rows } = readTable('Date, Notes\n2024-04-13, "Dock light, north side"');

    expect(rows[0].cells).toEqual(['2024-04-13', 'Dock light, north side']);
  });

  test('accepts 100,000 rows', () => {
    expect(readTable(`Date,Weight\n${'2024-04-13,4\n'.repeat(100_000)}`).rows).toHaveLength(
      100_000,
    );
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', ' \n', 'empty'],
    ['a header without rows', 'Date,Weight\n', 'no catches'],
    ['a file without a date column', 'Species,Weight\nSpotted,2', 'Add one with Date'],
    ['UTF-16', Buffer.from('\uFEFFDate,Weight\n2024-04-13,4', 'utf16le').toString(), 'CSV UTF-8'],
    ['a workbook', 'PK\x03\x04\x14\0\0\0', 'CSV UTF-8'],
    ['100,001 rows', `Date,Weight\n${'2024-04-13,4\n'.repeat(100_001)}`, 'more than 100,000 rows'],
  ])('refuses %s', (_name, text, expectedMessage) => {
    expect(() => readTable(text)).toThrow(expectedMessage);
  });

  test('refuses a file over 20 MB', () => {
    expect(() => assertImportableSize(20_000_001)).toThrow('20.1 MB, and the limit is 20 MB');
  });
});
