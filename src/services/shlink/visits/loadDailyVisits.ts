import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits, VisitBreakdown, VisitSample } from '../../../types/statistics';
import {
  getLatestConsecutiveDays,
  getVisitDay,
  sortByDay,
  sumDailyVisits,
} from '../../../utils/visits/dailyVisits';
import {
  getLocalDay,
  getLocalDayRange,
  getRecentRange,
  listLocalDays,
} from '../../../utils/visits/localDays';
import { aggregateRemainingPages, aggregateSample, isAggregateComplete } from './aggregateVisits';
import { completeDailyVisits } from './completeDailyVisits';
import { countDailyVisits } from './countDailyVisits';
import { countVisits, type VisitSource } from './countVisits';
import { planRemainingLoad } from './downloadCost';
import { downloadVisitSample } from './downloadVisits';

export interface DailyVisitsRequest {
  dayCount: number;
  now: Date;
  /** Days that had ended when an earlier load counted them, in the current time zone. */
  cachedDays?: DailyVisits[];
  onProgress?: (fraction: number) => void;
  /** Receives the breakdown of the downloaded visits, unless the cache made a download unnecessary. */
  onBreakdown?: (breakdown: VisitBreakdown) => void;
}

/** Returns the exact visits on each of the `dayCount` local days that end today, oldest first. */
export async function loadDailyVisits(
  source: VisitSource,
  { dayCount, now, cachedDays = [], onProgress = () => undefined, onBreakdown }: DailyVisitsRequest,
): Promise<DailyVisits[]> {
  const today = getLocalDay(now);
  const days = listLocalDays(today, dayCount);
  const consecutiveDays = getLatestConsecutiveDays(
    cachedDays.filter(({ day }) => day !== today && days.includes(day)),
  );
  const validDays = (await shouldUseCachedDays(source, consecutiveDays)) ? consecutiveDays : [];
  const pendingDays = days.filter(day => !validDays.some(entry => entry.day === day));

  if (validDays.length > 0 && pendingDays.length <= VISIT_REQUEST_CONCURRENCY) {
    return sortByDay([...validDays, ...(await countDailyVisits(source, pendingDays, now))]);
  }

  const pageStartMs = Date.now();
  const sample = await downloadVisitSample(source, getRecentRange(now, dayCount));
  const firstPage = aggregateSample(sample, days);
  // Includes the aggregation, which every further page would cost too.
  const pageMs = Date.now() - pageStartMs;
  const { totalCount } = sample;
  const finishedDays = pendingDays.filter(day => day !== today).reverse();
  const { olderDays, newerDays } = splitAtOldestVisit(finishedDays, sample);

  const remainingCount = totalCount - sample.visits.length;
  const { shouldDownload, totalsByDay } = await planRemainingLoad(source, {
    remainingCount,
    days: olderDays,
    pageMs,
  });
  const aggregate = shouldDownload ? await aggregateRemainingPages(source, firstPage, onProgress) : firstPage;
  onBreakdown?.(aggregate.breakdown);
  if (isAggregateComplete(aggregate)) {
    return aggregate.days;
  }

  // The unseen visits are most likely just before the first page, so the days after it come last.
  const lowerBounds = [today, ...olderDays, ...newerDays].flatMap(day =>
    firstPage.days.filter(entry => entry.day === day),
  );
  return completeDailyVisits(source, {
    now,
    exactDays: validDays,
    lowerBounds,
    totalsByDay,
    totalCount,
    onProgress,
  });
}

/** Visits can be deleted or imported, so cached days are used only if the server still has their sum. */
async function shouldUseCachedDays(source: VisitSource, consecutiveDays: DailyVisits[]): Promise<boolean> {
  const firstEntry = consecutiveDays[0];
  const cachedTotal = sumDailyVisits(consecutiveDays);
  // Up to one page of visits is reloaded in one request, which is no more than the validation takes.
  if (!firstEntry || cachedTotal <= VISIT_PAGE_SIZE) {
    return false;
  }
  const range = getLocalDayRange(firstEntry.day, consecutiveDays.at(-1)?.day);
  return (await countVisits(source, range)) === cachedTotal;
}

/** The sample holds all visits of `newerDays`, unless an import has put visits out of date order. */
function splitAtOldestVisit(
  days: string[],
  { visits }: VisitSample,
): { olderDays: string[]; newerDays: string[] } {
  const oldestVisit = visits.at(-1);
  const oldestDay = oldestVisit ? getVisitDay(oldestVisit) : '';
  return { olderDays: days.filter(day => day <= oldestDay), newerDays: days.filter(day => day > oldestDay) };
}
