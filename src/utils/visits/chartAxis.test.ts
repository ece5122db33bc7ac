import fc from 'fast-check';

import { getAxisTicks } from './chartAxis';

it.each([
  [0, [0, 2, 4]],
  [4, [0, 2, 4]],
  [5, [0, 2, 4, 6]],
  [99, [0, 60, 120]],
  [172, [0, 100, 200]],
  [430, [0, 200, 400, 600]],
  [12_345_678, [0, 5_000_000, 10_000_000, 15_000_000]],
])('gives a peak of %d the ticks %j', (peak, expectedTicks) => {
  expect(getAxisTicks(peak)).toEqual(expectedTicks);
});

it('lets a peak of 3 or more reach at least two thirds of the axis', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 1_000_000_000 }), peak => {
      expect(peak / Math.max(...getAxisTicks(peak))).toBeGreaterThanOrEqual(2 / 3);
    }),
    { seed: 1 },
  );
});
