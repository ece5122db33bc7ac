import { findFirstInteger, type StoredVisit, type VisitRun } from './visitRuns';

interface VisitSelection {
  length: number;
  /** Returns the visits from `startRank` up to `endRank`, where rank 0 is the newest. */
  slice: (startRank: number, endRank: number) => StoredVisit[];
}

/** The indexes of `run` from `startIndex` up to `endIndex`. */
interface Segment {
  run: VisitRun;
  startIndex: number;
  endIndex: number;
}

type GetSortKey = (run: VisitRun, index: number) => number;

const MAX_SORT_KEY = 2 ** 33;

const getSecond: GetSortKey = (run, index) => run.getSecond(index);
const getBatchId: GetSortKey = (run, index) => run.getVisit(index).batch.id;

/** Keeps the visits whose key is from `minimum` to `maximum`, both inclusive. */
function narrowSegments(
  segments: Segment[],
  getKey: GetSortKey,
  minimum: number,
  maximum: number,
): Segment[] {
  return segments.map(({ run, startIndex, endIndex }) => ({
    run,
    startIndex: findFirstInteger(startIndex, endIndex, index => getKey(run, index) >= minimum),
    endIndex: findFirstInteger(startIndex, endIndex, index => getKey(run, index) > maximum),
  }));
}

function countVisits(segments: Segment[]): number {
  return segments.reduce((sum, { startIndex, endIndex }) => sum + endIndex - startIndex, 0);
}

/** Returns, for each segment, the index at which the newest `count` visits of all segments start. */
function findSplitIndexes(
  segments: Segment[],
  count: number,
  keyGetters = [getSecond, getBatchId],
): number[] {
  const [getKey, ...tieBreakers] = keyGetters;
  if (!getKey) {
    // The remaining visits belong to one batch, so at most one segment is not empty.
    return segments.map(({ startIndex, endIndex }) => Math.max(startIndex, endIndex - count));
  }
  const countVisitsAbove = (key: number): number =>
    countVisits(narrowSegments(segments, getKey, key + 1, Infinity));
  const splitKey = findFirstInteger(0, MAX_SORT_KEY, key => countVisitsAbove(key) <= count);
  const tiedSegments = narrowSegments(segments, getKey, splitKey, splitKey);
  return findSplitIndexes(tiedSegments, count - countVisitsAbove(splitKey), tieBreakers);
}

function readVisits(segments: Segment[], startRank: number, endRank: number): StoredVisit[] {
  const startIndexes = findSplitIndexes(segments, endRank);
  const endIndexes = findSplitIndexes(segments, startRank);
  return segments
    .flatMap(({ run }, segmentIndex) => {
      const endIndex = endIndexes[segmentIndex] ?? 0;
      const length = endIndex - (startIndexes[segmentIndex] ?? 0);
      return Array.from({ length }, (_, offset) => run.getVisit(endIndex - 1 - offset));
    })
    .sort((visit, other) => other.second - visit.second || other.batch.id - visit.batch.id);
}

/**
 * Orders by date, and within a second by insertion, both descending. The bounds are inclusive.
 * Counting and seeking are binary searches, so only the visits of the requested slice are built.
 */
export function selectVisits(runs: VisitRun[], startSecond: number, endSecond: number): VisitSelection {
  const wholeRuns = runs.map(run => ({ run, startIndex: 0, endIndex: run.length }));
  const segments = narrowSegments(wholeRuns, getSecond, startSecond, endSecond).filter(
    ({ startIndex, endIndex }) => endIndex > startIndex,
  );
  return {
    length: countVisits(segments),
    slice: (startRank, endRank) => readVisits(segments, startRank, endRank),
  };
}
