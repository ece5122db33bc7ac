import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacingScale } from '../../styles/spacingScale';
import type { TopLink } from '../../types/statistics';
import { getVisitDistribution, getWholePercent } from '../../utils/visits/visitShares';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { LegendDot } from './LegendDot';
import { StackedBar } from './StackedBar';

interface DistributionSectionProps {
  topLinks: TopLink[];
  serverTotal: number;
}

export function DistributionSection({
  topLinks,
  serverTotal,
}: DistributionSectionProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatPercent } = useFormatters();
  const { palette } = useAppearance();
  const distribution = getVisitDistribution(topLinks, serverTotal);
  if (!distribution) {
    return null;
  }

  const segments = [
    ...distribution.items.map((link, index) => ({
      name: `${link.domain ?? ''}/${link.shortCode}`,
      count: link.totalVisits,
      color: palette.seriesColors[index] ?? palette.neutral,
    })),
    { name: t('stats.distribution.otherLinks'), count: distribution.otherCount, color: palette.neutral },
  ].filter(({ count }) => count > 0);
  const entryWidth = segments.length > 1 && !isLargeText ? '46%' : '100%';

  return (
    <Section title={t('stats.distribution.title')}>
      <StackedBar segments={segments} height={16} />
      <View style={styles.legend}>
        {segments.map(({ name, count, color }) => {
          const percent = formatPercent(getWholePercent(count, distribution.total) / 100);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={t('stats.distribution.entry', { name, percent })}
              style={[styles.entry, { width: entryWidth }]}
            >
              <LegendDot color={color} />
              <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" color="textMuted" isTabular>
                {percent}
              </AppText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacingScale.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  name: { flex: 1 },
});
