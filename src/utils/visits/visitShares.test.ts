import { getChangePercent, getVisitDistribution, getWholePercent, rankVisitCounts } from './visitShares';

const createLinks = (...counts: number[]) => counts.map(totalVisits => ({ totalVisits }));

it.each([
  [1, 3, 33],
  [2, 3, 67],
  [29, 200, 15],
  [1, 12_345_678, 0],
  [0, 0, 0],
])('rounds %d of %d to %d percent', (count, total, expectedPercent) => {
  expect(getWholePercent(count, total)).toBe(expectedPercent);
});

it.each([
  [118, 100, 18],
  [50, 100, -50],
  [0, 4, -100],
  [9_999, 10_000, 0],
  [5, 0, null],
  [5, null, null],
])('reports %d visits after %s as a change of %s', (total, previousTotal, expectedPercent) => {
  expect(getChangePercent(total, previousTotal)).toBe(expectedPercent);
});

describe('getVisitDistribution', () => {
  it('keeps five links and counts the rest as other', () => {
    expect(getVisitDistribution(createLinks(30, 20, 10, 8, 7, 6), 100)).toEqual({
      items: createLinks(30, 20, 10, 8, 7),
      otherCount: 25,
      total: 100,
    });
  });

  it('has no distribution for a server total of 0', () => {
    expect(getVisitDistribution(createLinks(3), 0)).toBeNull();
  });

  it('stays within 100 percent when the links are newer than the total', () => {
    expect(getVisitDistribution(createLinks(12), 10)).toMatchObject({ otherCount: 0, total: 12 });
  });
});

describe('rankVisitCounts', () => {
  const counts = new Map(Object.entries({ a: 1, b: 5, c: 3 }));

  it('uses the last row for the remainder', () => {
    expect(rankVisitCounts(counts, 2)).toEqual({
      items: [{ value: 'b', count: 5 }],
      otherCount: 4,
      total: 9,
    });
  });

  it('has no remainder if every value fits', () => {
    expect(rankVisitCounts(counts, 3).otherCount).toBe(0);
  });
});
