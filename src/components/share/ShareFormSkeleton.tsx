import { StyleSheet } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function ShareFormSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={metrics.monogramSize + 2 * spacingScale.md} radius={cornerRadius.group} />
      <Skeleton width={88} height={spacingScale.md} />
      <Skeleton height={metrics.inputHeight} radius={cornerRadius.input} />
      <Skeleton height={metrics.buttonHeight} radius={cornerRadius.full} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.lg },
});
