import { chipLabel, recentMatches } from './recent';

const customers = (...rows) =>
  rows.map(([name, phone, hasNamesake], id) => ({ id, name, phone, hasNamesake }));

test('recent customers match by the starts of words and by digits, and a name’s own start comes first', () => {
  const recent = customers(
    ['Dana Ruiz', '5552013344'],
    ['Rosa O’Neil', '5550100'],
    ['Mary-Jane Cole', '5550133'],
  );
  const namesFor = (typed) => recentMatches(recent, typed).map(({ name }) => name);
  expect(namesFor('r')).toEqual(['Rosa O’Neil', 'Dana Ruiz']);
  expect(namesFor('33')).toEqual(['Dana Ruiz', 'Mary-Jane Cole']);
  expect(namesFor('cole maryj 33')).toEqual(['Mary-Jane Cole']);
  expect(namesFor('oneil')).toEqual(['Rosa O’Neil']);
  expect(namesFor('ana ruiz')).toEqual([]);
});

test('a chip shows as much of the phone as tells its customer apart', () => {
  const recent = customers(
    ['Ana Soto', '5550100'],
    ['Leo Vega', '5550101', true],
    ['María Cruz', '5550102'],
    ['Maria Cruz', '5550103'],
    ['Dana Ruiz', '5552013344'],
    ['Dana Ruiz', '6462013344'],
  );
  expect(recent.map((customer) => chipLabel(customer, recent))).toEqual([
    'Ana Soto',
    'Leo Vega · 0101',
    'María Cruz · 0102',
    'Maria Cruz · 0103',
    'Dana Ruiz · 555 201 3344',
    'Dana Ruiz · 646 201 3344',
  ]);
});
