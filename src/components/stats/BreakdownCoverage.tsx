import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacingScale } from '../../styles/spacingScale';
import type { VisitBreakdown } from '../../types/statistics';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { TextButton } from '../ui/TextButton';

interface BreakdownCoverageProps {
  breakdown: VisitBreakdown;
  /** `null` unless more visits are loading. */
  progress: number | null;
  isDisabled: boolean;
  onLoadMore: () => void;
  onCancel: () => void;
}

export function BreakdownCoverage({
  breakdown,
  progress,
  isDisabled,
  onLoadMore,
  onCancel,
}: BreakdownCoverageProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {t('stats.breakdown.partial', {
            sampledCount: formatCount(breakdown.sampledCount),
            totalCount: formatCount(breakdown.totalCount),
          })}
        </AppText>
        {progress === null ? (
          <TextButton
            variant="captionStrong"
            label={t('stats.breakdown.loadMore')}
            isDisabled={isDisabled}
            onPress={onLoadMore}
          />
        ) : (
          <TextButton variant="captionStrong" label={t('common.cancel')} onPress={onCancel} />
        )}
      </View>
      {progress !== null && (
        <ProgressBar ratio={progress} label={t('stats.breakdown.progress')} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height of the button's touch target.
  container: { marginVertical: -spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  text: { flexShrink: 1 },
  progress: { marginBottom: spacingScale.md },
});
