import { generateVariedVisitor } from './generateVariedVisitor';

const generateVisitors = () => Array.from({ length: 1_000 }, (_, seed) => generateVariedVisitor(seed, false));
const visitors = generateVisitors();

it('generates the same visitors from the same seeds', () => {
  expect(generateVisitors()).toEqual(visitors);
});

it.each([
  ['cities', visitors.map(({ location }) => location?.cityName)],
  ['user agents', visitors.map(({ userAgent }) => userAgent)],
  ['referrers', visitors.map(({ referer }) => referer)],
  ['queries', visitors.map(({ query }) => query)],
])('has a long tail of %s', (_description, values) => {
  expect(new Set(values).size).toBeGreaterThan(50);
});

it('gives a city the same region and coordinates on every visit', () => {
  const locations = visitors.map(({ location }) => location).filter(location => location?.cityName);

  const distinctLocations = new Set(locations.map(location => JSON.stringify(location)));

  expect(distinctLocations.size).toBe(new Set(locations.map(location => location?.cityName)).size);
});
