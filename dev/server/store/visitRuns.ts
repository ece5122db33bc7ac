import type { FakeLink, OrphanVisitType, VisitDetails } from '../types';

/** `count` visits with the same details, spread evenly from `startSecond` to `endSecond` (Unix time). */
export interface VisitBatch {
  id: number;
  count: number;
  startSecond: number;
  endSecond: number;
  isBot: boolean;
  details: VisitDetails;
  link: FakeLink | null;
  orphanType: OrphanVisitType | null;
}

export interface StoredVisit {
  batch: VisitBatch;
  second: number;
  /** Distinguishes the batch's visits that have the same `second`. */
  ordinal: number;
}

/** A sequence of visits in ascending order of date, then of batch id, with random access. */
export interface VisitRun {
  length: number;
  getSecond: (index: number) => number;
  getVisit: (index: number) => StoredVisit;
}

/** A larger batch is computed on demand and takes no memory per visit. */
const MAX_STORED_BATCH_SIZE = 5000;

/** A sort key is `relativeSecond * BATCH_INDEX_LIMIT + batchIndex`, exact in a double for a span of 68 years. */
const BATCH_INDEX_LIMIT = 2 ** 22;

/** Binary search for the first integer in [low, high) that satisfies the monotonic `predicate`, else `high`. */
export function findFirstInteger(low: number, high: number, predicate: (value: number) => boolean): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function getBatchSecond({ startSecond, endSecond, count }: VisitBatch, index: number): number {
  return startSecond + Math.floor((index * (endSecond - startSecond)) / Math.max(count - 1, 1));
}

function createComputedRun(batch: VisitBatch): VisitRun {
  return {
    length: batch.count,
    getSecond: index => getBatchSecond(batch, index),
    getVisit: index => ({ batch, second: getBatchSecond(batch, index), ordinal: index }),
  };
}

function createStoredRun(batches: VisitBatch[]): VisitRun {
  const firstSecond = batches.reduce((minimum, batch) => Math.min(minimum, batch.startSecond), Infinity);
  const sortKeys = new Float64Array(batches.reduce((sum, batch) => sum + batch.count, 0));
  let keyCount = 0;
  batches.forEach((batch, batchIndex) => {
    for (let index = 0; index < batch.count; index++) {
      sortKeys[keyCount++] = (getBatchSecond(batch, index) - firstSecond) * BATCH_INDEX_LIMIT + batchIndex;
    }
  });
  sortKeys.sort();

  const getSortKey = (index: number): number => sortKeys[index] ?? NaN;
  const getSecond = (index: number): number =>
    firstSecond + Math.floor(getSortKey(index) / BATCH_INDEX_LIMIT);

  function getVisit(index: number): StoredVisit {
    const sortKey = getSortKey(index);
    const batch = batches[sortKey % BATCH_INDEX_LIMIT];
    if (!batch) {
      throw new RangeError(`index must be < ${String(keyCount)}, received ${String(index)}`);
    }
    const firstEqualIndex = findFirstInteger(0, index, candidate => getSortKey(candidate) >= sortKey);
    return { batch, second: getSecond(index), ordinal: index - firstEqualIndex };
  }

  return { length: keyCount, getSecond, getVisit };
}

export function createVisitRuns(batches: VisitBatch[]): VisitRun[] {
  return [
    createStoredRun(
      batches
        .filter(batch => batch.count <= MAX_STORED_BATCH_SIZE)
        .sort((batch, other) => batch.id - other.id),
    ),
    ...batches.filter(batch => batch.count > MAX_STORED_BATCH_SIZE).map(createComputedRun),
  ].filter(run => run.length > 0);
}
