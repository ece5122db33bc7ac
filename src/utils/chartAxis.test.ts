import { getAxisMaximum } from './chartAxis';

it.each([
  [0, 3],
  [1, 3],
  [5, 5],
  [7, 8],
  [172, 200],
  [430, 500],
  [12_345_678, 15_000_000],
])('ends the axis for a peak of %d at %d', (peak, expectedMaximum) => {
  expect(getAxisMaximum(peak)).toBe(expectedMaximum);
});
