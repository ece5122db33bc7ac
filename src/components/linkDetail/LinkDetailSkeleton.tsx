import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { QR_THUMBNAIL_SIZE } from './LinkOverview';

export function LinkDetailSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup style={styles.container}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Skeleton width={68} height={22} />
          <Skeleton width="90%" height={24} />
          <Skeleton width="70%" height={16} />
        </View>
        <Skeleton width={QR_THUMBNAIL_SIZE} height={QR_THUMBNAIL_SIZE} radius={cornerRadius.input} />
      </View>
      <Skeleton width="100%" height={metrics.touchTarget} radius={cornerRadius.full} />
      <Skeleton width="100%" height={88} radius={cornerRadius.group} />
      <Skeleton width="100%" height={220} radius={cornerRadius.group} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xl, padding: metrics.screenMargin },
  header: { flexDirection: 'row', gap: spacingScale.md, marginBottom: -spacingScale.sm },
  texts: { flex: 1, gap: spacingScale.md },
});
