import { getAxisMaximum } from './chartAxis';

it.each([
  [0, 4],
  [4, 4],
  [5, 8],
  [99, 120],
  [172, 200],
  [430, 800],
  [12_345_678, 20_000_000],
])('ends the axis for a peak of %d at %d', (peak, expectedMaximum) => {
  expect(getAxisMaximum(peak)).toBe(expectedMaximum);
});
