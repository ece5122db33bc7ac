import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useFormatters } from '../../hooks/useFormatters';
import { spacingScale } from '../../styles/spacingScale';
import type { VisitTotals } from '../../types/visits';
import { AppText } from '../ui/AppText';
import { LegendDot } from './LegendDot';
import { StackedBar } from './StackedBar';

interface VisitTotalsSummaryProps {
  totals: VisitTotals;
}

export function VisitTotalsSummary({ totals }: VisitTotalsSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { palette } = useAppearance();
  const segments = [
    { label: t('stats.totals.human'), count: totals.human, color: palette.accent },
    { label: t('stats.totals.bot'), count: totals.bot, color: palette.botSeries },
  ];
  const summary = t('stats.totals.summary', {
    total: formatCount(totals.total),
    human: formatCount(totals.human),
    bot: formatCount(totals.bot),
  });

  return (
    <View accessible role="group" aria-label={summary} style={styles.container}>
      <View style={styles.metrics}>
        <View>
          <AppText variant="caption" color="textMuted">
            {t('stats.totals.total')}
          </AppText>
          <AppText variant="metricValue" isTabular maxFontSizeMultiplier={1.3}>
            {formatCount(totals.total)}
          </AppText>
        </View>
        <View style={styles.split}>
          {segments.map(({ label, count, color }) => (
            <View key={label} style={styles.splitMetric}>
              <View style={styles.legend}>
                <LegendDot color={color} />
                <AppText variant="caption" color="textMuted">
                  {label}
                </AppText>
              </View>
              <AppText variant="title" isTabular>
                {formatCount(count)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <StackedBar segments={segments} height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacingScale.lg,
    rowGap: spacingScale.xs,
  },
  split: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xl,
    paddingBottom: 2,
  },
  splitMetric: { alignItems: 'flex-start' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
