import { getChartAxis } from './chartAxis';

it.each([
  [0, 4],
  [1, 4],
  [5, 5],
  [7, 8],
  [172, 200],
  [430, 500],
  [12_345_678, 20_000_000],
])('ends the axis for a peak of %d at %d', (peak, expectedMaximum) => {
  expect(getChartAxis(peak).maximum).toBe(expectedMaximum);
});

it.each([
  [0, [0, 2, 4]],
  [172, [0, 100, 200]],
  [430, [0, 200, 400]],
])('draws the grid for a peak of %d at %j', (peak, expectedValues) => {
  expect(getChartAxis(peak).gridValues).toEqual(expectedValues);
});
