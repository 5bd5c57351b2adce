import { inspectFormat } from './questions';
import { readTable } from './table';

function inspectRows(header, ...rows) {
  return inspectFormat(readTable([header, ...rows].join('\n')));
}

test('asks for the order when every date reads both ways', () => {
  const { questions } = inspectRows('Date,Lure', '03/03/2024,Jig', '04/05/2024,Jig');

  expect(questions).toMatchObject([{ field: 'dateOrder', line: 3, text: '04/05/2024' }]);
});

test.each([
  ['13/04/2024', 'day_first'],
  ['4/13/2024', 'month_first'],
])('infers the order from %s', (date, dateOrder) => {
  const inspection = inspectRows('Date,Lure', '04/05/2024,Jig', `${date},Jig`);

  expect(inspection).toEqual({ answers: { dateOrder }, questions: [] });
});

test('asks for the order when the file mixes both', () => {
  const { questions } = inspectRows('Date,Lure', '13/04/2024,', '4/13/2024,', '04/05/2024,');

  expect(questions).toMatchObject([{ field: 'dateOrder', line: 4 }]);
});

test('asks for a unit that neither the header nor the cell gives', () => {
  const { questions } = inspectRows('Date,Weight', '2024-04-13,2 kg', '2024-04-13,4.5');

  expect(questions).toEqual([{ field: 'weight', line: 3, text: '4.5' }]);
});

test('asks nothing when every cell has its unit', () => {
  expect(inspectRows('Date,Weight', '2024-04-13,2 kg', '2024-04-13,').questions).toEqual([]);
});
