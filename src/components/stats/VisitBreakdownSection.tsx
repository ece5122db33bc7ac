import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import type { VisitStatistics } from '../../hooks/useVisitStatistics';
import { selectIsOffline } from '../../store/serversSlice';
import type { BreakdownDimension } from '../../types/statistics';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { BreakdownCoverage } from './BreakdownCoverage';
import { BreakdownList } from './BreakdownList';
import { BREAKDOWN_ROW_HEIGHT, BREAKDOWN_ROW_RADIUS } from './BreakdownRow';
import { SectionStatus } from './SectionStatus';

const DIMENSIONS: BreakdownDimension[] = ['referrer', 'country', 'device', 'browser'];
const SKELETON_WIDTHS = ['70%', '50%', '35%', '20%'] as const;

interface VisitBreakdownSectionProps {
  statistics: VisitStatistics;
}

export function VisitBreakdownSection({ statistics }: VisitBreakdownSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [dimension, setDimension] = useState<BreakdownDimension>('referrer');
  const { breakdown, error, progress, loadMore, cancelLoadMore, retry } = statistics.sources;

  return (
    <Section title={t('stats.breakdown.title')}>
      {breakdown?.totalCount === 0 && (
        <AppText color="textMuted">{t('stats.breakdown.empty', { dayCount: statistics.dayCount })}</AppText>
      )}
      {(breakdown ? breakdown.totalCount > 0 : !error) && (
        <SegmentedControl
          label={t('stats.breakdown.title')}
          options={DIMENSIONS.map(value => ({ value, label: t(`stats.breakdown.dimension.${value}`) }))}
          value={dimension}
          onChange={setDimension}
        />
      )}
      {!breakdown && !error && (
        <SkeletonGroup style={styles.skeleton}>
          {SKELETON_WIDTHS.map(width => (
            <Skeleton key={width} width={width} height={BREAKDOWN_ROW_HEIGHT} radius={BREAKDOWN_ROW_RADIUS} />
          ))}
        </SkeletonGroup>
      )}
      {breakdown && breakdown.totalCount > 0 && (
        <BreakdownList dimension={dimension} counts={breakdown.counts[dimension]} />
      )}
      {breakdown && breakdown.sampledCount < breakdown.totalCount && (
        <BreakdownCoverage
          breakdown={breakdown}
          progress={progress}
          isDisabled={isOffline}
          onLoadMore={loadMore}
          onCancel={cancelLoadMore}
        />
      )}
      <SectionStatus error={error} fetchedAt={breakdown?.fetchedAt} onRetry={retry} />
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 6 },
});
