import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHART_DAY_COUNTS } from '../../constants/statistics';
import type { VisitStatistics } from '../../hooks/useVisitStatistics';
import { spacingScale } from '../../styles/spacingScale';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { PeriodSummary } from './PeriodSummary';
import { SectionStatus } from './SectionStatus';
import { VisitChart } from './VisitChart';
import { VisitChartSkeleton } from './VisitChartSkeleton';

interface VisitChartSectionProps {
  statistics: VisitStatistics;
}

export function VisitChartSection({ statistics }: VisitChartSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const { series, error, progress, retry } = statistics.chart;

  return (
    <Section>
      <SegmentedControl
        label={t('stats.chart.range')}
        options={CHART_DAY_COUNTS.map(count => ({
          value: count,
          label: t('stats.chart.dayCount', { count }),
        }))}
        value={statistics.dayCount}
        onChange={statistics.setDayCount}
      />
      {(series || !error) && (
        <View style={styles.content}>
          {series ? (
            <>
              <PeriodSummary series={series} />
              <VisitChart days={series.days} />
            </>
          ) : (
            <SkeletonGroup>
              <VisitChartSkeleton />
            </SkeletonGroup>
          )}
          {progress !== null && (
            <ProgressBar ratio={progress} label={t('stats.chart.progress')} style={styles.progress} />
          )}
        </View>
      )}
      <SectionStatus error={error} fetchedAt={series?.fetchedAt} onRetry={retry} />
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md },
  // It overlays the section's padding, so that the content does not move when a load starts or ends.
  progress: { position: 'absolute', left: 0, right: 0, bottom: -10, height: 3 },
});
