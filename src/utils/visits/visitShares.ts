import { DISTRIBUTION_LINK_COUNT } from '../../constants/statistics';
import type { VisitCounts } from '../../types/statistics';

interface Ranking<Item> {
  items: Item[];
  /** The visits that belong to none of `items`. */
  otherCount: number;
  total: number;
}

interface ValueCount {
  value: string | null;
  count: number;
}

export function getWholePercent(count: number, total: number): number {
  return total === 0 ? 0 : Math.round((count * 100) / total);
}

/** Returns `null` if there is no previous period to compare with. */
export function getChangePercent(total: number, previousTotal: number | null): number | null {
  if (previousTotal === null || previousTotal === 0) {
    return null;
  }
  const percent = getWholePercent(Math.abs(total - previousTotal), previousTotal);
  return total < previousTotal && percent > 0 ? -percent : percent;
}

/** `topLinks` must be sorted by visits. Returns `null` if there is nothing to distribute. */
export function getVisitDistribution<Link extends { totalVisits: number }>(
  topLinks: Link[],
  serverTotal: number,
): Ranking<Link> | null {
  const items = topLinks.filter(link => link.totalVisits > 0).slice(0, DISTRIBUTION_LINK_COUNT);
  if (serverTotal === 0 || items.length === 0) {
    return null;
  }
  const linkTotal = items.reduce((sum, link) => sum + link.totalVisits, 0);
  // The links and the total come from separate requests, so the links can be ahead of the total.
  const total = Math.max(serverTotal, linkTotal);
  return { items, otherCount: total - linkTotal, total };
}

/** Returns the most frequent values in at most `rowCount` rows, one of which is the remainder. */
export function rankVisitCounts(counts: VisitCounts, rowCount: number): Ranking<ValueCount> {
  const allItems = [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
  const items = allItems.length > rowCount ? allItems.slice(0, rowCount - 1) : allItems;
  const total = sumCounts(allItems);
  return { items, otherCount: total - sumCounts(items), total };
}

function sumCounts(items: ValueCount[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}
