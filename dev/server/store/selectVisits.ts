import { findFirstInteger, type StoredVisit, type VisitRun } from './visitRuns';

export interface VisitSelection {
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

function findIndexSince({ run, startIndex, endIndex }: Segment, second: number): number {
  return findFirstInteger(startIndex, endIndex, index => run.getSecond(index) >= second);
}

function countVisitsSince(segments: Segment[], second: number): number {
  return segments.reduce((sum, segment) => sum + segment.endIndex - findIndexSince(segment, second), 0);
}

/** Removes the newest `count` visits. Among visits of the same second, an earlier segment's are newer. */
function dropNewestVisits(segments: Segment[], count: number): Segment[] {
  const boundarySecond = findFirstInteger(
    0,
    2 ** 33,
    second => countVisitsSince(segments, second + 1) <= count,
  );
  let remainingTieCount = count - countVisitsSince(segments, boundarySecond + 1);

  return segments.map(segment => {
    const tieEndIndex = findIndexSince(segment, boundarySecond + 1);
    const tieCount = Math.min(remainingTieCount, tieEndIndex - findIndexSince(segment, boundarySecond));
    remainingTieCount -= tieCount;
    return { ...segment, endIndex: tieEndIndex - tieCount };
  });
}

function readVisits(segments: Segment[], startRank: number, endRank: number): StoredVisit[] {
  const olderSegments = dropNewestVisits(segments, endRank);
  const visits: StoredVisit[] = [];
  dropNewestVisits(segments, startRank).forEach(({ run, endIndex }, segmentIndex) => {
    const startIndex = olderSegments[segmentIndex]?.endIndex ?? endIndex;
    for (let index = endIndex - 1; index >= startIndex; index--) {
      visits.push(run.getVisit(index));
    }
  });
  return visits.sort((first, second) => second.second - first.second);
}

/** Both bounds are inclusive. Counting and seeking are binary searches, so neither reads the visits. */
export function selectVisits(runs: VisitRun[], startSecond: number, endSecond: number): VisitSelection {
  const segments = runs
    .map(run => {
      const wholeRun = { run, startIndex: 0, endIndex: run.length };
      return {
        run,
        startIndex: findIndexSince(wholeRun, startSecond),
        endIndex: findIndexSince(wholeRun, endSecond + 1),
      };
    })
    .filter(segment => segment.endIndex > segment.startIndex);

  return {
    length: countVisitsSince(segments, startSecond),
    slice: (startRank, endRank) => readVisits(segments, startRank, endRank),
  };
}
