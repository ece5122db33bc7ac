import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits, VisitSample } from '../../../types/statistics';
import {
  getLatestConsecutiveDays,
  getVisitDay,
  groupVisitsByDay,
  sortByDay,
  sumDailyVisits,
} from '../../../utils/dailyVisits';
import { getLocalDay, getLocalDayRange, getRecentRange, listLocalDays } from '../../../utils/localDays';
import { completeDailyVisits, countDailyVisits } from './countDailyVisits';
import { countVisits, type VisitSource } from './countVisits';
import { shouldDownloadRest } from './downloadCost';
import { downloadRemainingVisits, downloadVisitSample, isSampleComplete } from './downloadVisits';

export interface DailyVisitsRequest {
  dayCount: number;
  now: Date;
  /** Days that had ended when an earlier load counted them, in the current time zone. */
  cachedDays?: DailyVisits[];
  onProgress?: (fraction: number) => void;
  /** Receives the visits that the load has downloaded, unless the cache made a download unnecessary. */
  onSample?: (sample: VisitSample) => void;
}

/** Returns the exact visits on each of the `dayCount` local days that end today, oldest first. */
export async function loadDailyVisits(
  source: VisitSource,
  { dayCount, now, cachedDays = [], onProgress = () => undefined, onSample }: DailyVisitsRequest,
): Promise<DailyVisits[]> {
  const today = getLocalDay(now);
  const days = listLocalDays(today, dayCount);
  const cachedRun = getLatestConsecutiveDays(
    cachedDays.filter(({ day }) => day !== today && days.includes(day)),
  );
  const validDays = (await shouldUseCachedRun(source, cachedRun)) ? cachedRun : [];
  const pendingDays = days.filter(day => !validDays.some(entry => entry.day === day));

  if (validDays.length > 0 && pendingDays.length <= VISIT_REQUEST_CONCURRENCY) {
    return sortByDay([...validDays, ...(await countDailyVisits(source, pendingDays, now))]);
  }

  const pageStartMs = Date.now();
  const firstPage = await downloadVisitSample(source, getRecentRange(now, dayCount));
  const pageMs = Date.now() - pageStartMs;
  const finishedDays = pendingDays.filter(day => day !== today);
  const { olderDays, newerDays } = splitAtOldestVisit(finishedDays, firstPage);
  const shouldDownload = await shouldDownloadRest(source, firstPage, { dayCount: olderDays.length, pageMs });
  const sample = shouldDownload ? await downloadRemainingVisits(source, firstPage, onProgress) : firstPage;
  onSample?.(sample);
  if (isSampleComplete(sample)) {
    return groupVisitsByDay(sample.visits, days);
  }

  // The unseen visits are most likely just before the first page, so the days after it come last.
  const lowerBounds = groupVisitsByDay(sample.visits, [today, ...olderDays.reverse(), ...newerDays]);
  const { totalCount } = sample;
  return completeDailyVisits(source, { now, exactDays: validDays, lowerBounds, totalCount, onProgress });
}

/** Visits can be deleted or imported, so cached days are used only if the server still has their sum. */
async function shouldUseCachedRun(source: VisitSource, cachedRun: DailyVisits[]): Promise<boolean> {
  const firstEntry = cachedRun[0];
  const cachedTotal = sumDailyVisits(cachedRun);
  // Up to one page of visits is reloaded in a single request, which no validation can undercut.
  if (!firstEntry || cachedTotal <= VISIT_PAGE_SIZE) {
    return false;
  }
  const range = getLocalDayRange(firstEntry.day, cachedRun.at(-1)?.day);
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
