import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { VisitChartSkeleton } from '../stats/VisitChartSkeleton';
import { VisitTotalsSkeleton } from '../stats/VisitTotalsSkeleton';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { QR_THUMBNAIL_SIZE } from './LinkOverview';

/** About the widths of Copy, Share and Save image, so that the row wraps on the same phones as theirs. */
const BUTTON_WIDTHS = [86, 90, 130];

export function LinkDetailSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup style={styles.container}>
      <Section hasSeparator={false}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <Skeleton width={68} height={22} />
            <Skeleton width="90%" height={24} />
            <Skeleton width="70%" height={16} />
          </View>
          <Skeleton width={QR_THUMBNAIL_SIZE} height={QR_THUMBNAIL_SIZE} radius={cornerRadius.input} />
        </View>
        <ButtonRow>
          {BUTTON_WIDTHS.map(width => (
            <View key={width} style={[buttonRowStyles.button, { width }]}>
              <Skeleton height={metrics.touchTarget} />
            </View>
          ))}
        </ButtonRow>
      </Section>
      <Section>
        <VisitTotalsSkeleton />
      </Section>
      <Section>
        <Skeleton height={metrics.touchTarget} />
        <VisitChartSkeleton />
      </Section>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { flexDirection: 'row', gap: spacingScale.md, marginBottom: spacingScale.xs },
  texts: { flex: 1, gap: spacingScale.md },
});
