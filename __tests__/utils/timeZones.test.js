import { createTimeZoneSearch, getTimeZoneCity } from '../../utils/timeZones';

const searchTimeZones = createTimeZoneSearch();

test.each([
  ['munich', 'Europe/Berlin'],
  ['GERMANY', 'Europe/Berlin'],
  ['İzmir', 'Europe/Istanbul'],
  ['são paulo', 'America/Sao_Paulo'],
  ['America/New_York', 'America/New_York'],
  [' calcutta ', 'Asia/Kolkata'],
])('finds %j as %s', (search, expectedName) => {
  expect(searchTimeZones(search).map(({ name }) => name)).toEqual([expectedName]);
});

test('lists the zones by city when the search is empty', () => {
  const cities = searchTimeZones('').map(({ city }) => city);

  expect(cities.length).toBeGreaterThan(300);
  expect(cities).toEqual([...cities].sort());
});

test('reads the city from a name with three parts', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
