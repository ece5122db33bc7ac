import { countFittingItems } from './countFittingItems';

it.each([
  ['all items when they fit exactly', 170, 3],
  ['fewer items to leave room for the counter', 169, 2],
  ['no item that would displace the counter', 149, 1],
  ['none when only the counter fits', 89, 0],
])('counts %s', (_description, availableWidth, expectedCount) => {
  expect(countFittingItems([50, 50, 50], { availableWidth, gap: 10, counterWidth: 30 })).toBe(expectedCount);
});
