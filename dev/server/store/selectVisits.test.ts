import fc from 'fast-check';
import { selectVisits } from './selectVisits';
import { createVisitRuns, type StoredVisit, type VisitBatch } from './visitRuns';

function createBatch(id: number, count: number, startSecond: number, endSecond: number): VisitBatch {
  return { id, count, startSecond, endSecond, isBot: false, details: {}, link: null, orphanType: null };
}

function getVisitKey({ second, batch, ordinal }: StoredVisit) {
  return [second, batch.id, ordinal].join('/');
}

it('pages through the visits of an inclusive range once each, newest first', () => {
  const secondArbitrary = fc.nat(30);
  const batchArbitrary = fc.tuple(fc.constantFrom(1, 2, 40, 5001), secondArbitrary, secondArbitrary);
  const property = fc.property(
    fc.array(batchArbitrary, { maxLength: 4 }),
    secondArbitrary,
    secondArbitrary,
    (batchValues, startSecond, durationSeconds) => {
      const endSecond = startSecond + durationSeconds;
      const runs = createVisitRuns(
        batchValues.map(([count, start, duration], id) => createBatch(id, count, start, start + duration)),
      );
      const expectedVisits = runs
        .flatMap(run => Array.from({ length: run.length }, (_, index) => run.getVisit(index)).reverse())
        .filter(({ second }) => second >= startSecond && second <= endSecond)
        .sort((visit, other) => other.second - visit.second || other.batch.id - visit.batch.id);

      const selection = selectVisits(runs, startSecond, endSecond);
      const pageSize = Math.ceil(selection.length / 7);
      const pages = Array.from({ length: 7 }, (_, index) =>
        selection.slice(index * pageSize, (index + 1) * pageSize),
      );

      expect(pages.flat().map(getVisitKey).join()).toBe(expectedVisits.map(getVisitKey).join());
    },
  );

  fc.assert(property, { seed: 1, numRuns: 40 });
});

it('counts part of a batch that is too large to store', () => {
  const runs = createVisitRuns([createBatch(1, 1_000_000_001, 0, 1_000_000_000)]);

  expect(selectVisits(runs, 1, 12_345_678)).toHaveLength(12_345_678);
});
