import type { VisitsSummary } from '../types';
import type { VisitBatch } from './visitRuns';

export function summarizeVisits(batches: VisitBatch[]): VisitsSummary {
  const summary = { total: 0, nonBots: 0, bots: 0 };
  for (const { count, isBot } of batches) {
    summary.total += count;
    summary[isBot ? 'bots' : 'nonBots'] += count;
  }
  return summary;
}
