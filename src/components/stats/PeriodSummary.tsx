import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacingScale } from '../../styles/spacingScale';
import type { VisitSeries } from '../../types/statistics';
import { sumDailyVisits } from '../../utils/visits/dailyVisits';
import { getChangePercent } from '../../utils/visits/visitShares';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

interface PeriodSummaryProps {
  series: VisitSeries;
}

const TRENDS = {
  increase: { tone: 'success', icon: 'trending-up' },
  decrease: { tone: 'danger', icon: 'trending-down' },
  change: { tone: 'neutral', icon: 'remove' },
} as const;

function getTrend(changePercent: number): keyof typeof TRENDS {
  if (changePercent === 0) {
    return 'change';
  }
  return changePercent > 0 ? 'increase' : 'decrease';
}

export function PeriodSummary({ series }: PeriodSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const total = sumDailyVisits(series.days);
  const changePercent = getChangePercent(total, series.previousTotal);

  function renderChange(percent: number): React.JSX.Element {
    const trend = getTrend(percent);
    const values = { percent: formatPercent(Math.abs(percent) / 100), dayCount: series.days.length };
    return (
      <View accessible role="group" aria-label={t(`stats.chart.${trend}`, values)} style={styles.change}>
        <Badge label={t('stats.chart.change', values)} {...TRENDS[trend]} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="heading" isTabular>
        {t('common.visitCount', { count: total })}
      </AppText>
      {changePercent !== null && renderChange(changePercent)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
    rowGap: spacingScale.xs,
  },
  change: { maxWidth: '100%' },
});
