import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Separator } from '../ui/Separator';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const TITLE_WIDTHS = ['72%', '84%', '62%', '78%', '68%', '82%', '74%', '66%'] as const;

interface LinkListSkeletonProps {
  /** A link's row has three lines of text, and a tag's row has two. */
  lineCount?: 2 | 3;
}

export function LinkListSkeleton({ lineCount = 3 }: LinkListSkeletonProps): React.JSX.Element {
  return (
    <SkeletonGroup style={styles.group}>
      {TITLE_WIDTHS.map(titleWidth => (
        <View key={titleWidth}>
          <View style={styles.row}>
            <Skeleton width={metrics.monogramSize} height={metrics.monogramSize} />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} />
              <Skeleton width="54%" />
              {lineCount === 3 && <Skeleton width="35%" />}
            </View>
          </View>
          <Separator />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Clipped to the list, so that it does not scroll.
  group: { position: 'absolute', inset: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: spacingScale.md,
    paddingHorizontal: metrics.screenMargin,
    paddingVertical: spacingScale.md,
  },
  lines: { flex: 1, gap: spacingScale.md, paddingVertical: 3 },
});
