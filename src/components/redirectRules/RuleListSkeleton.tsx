import { StyleSheet } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const CARD_HEIGHT = 118;

export function RuleListSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton width="80%" height={18} />
      <Skeleton width="100%" height={CARD_HEIGHT} radius={cornerRadius.group} />
      <Skeleton width="100%" height={CARD_HEIGHT} radius={cornerRadius.group} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.md, padding: metrics.screenMargin },
});
