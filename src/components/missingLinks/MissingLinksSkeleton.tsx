import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Separator } from '../ui/Separator';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ADDRESS_WIDTHS = ['62%', '74%', '56%', '68%', '58%', '72%'] as const;

export function MissingLinksSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup>
      <View style={styles.lines}>
        <Skeleton width="30%" height={spacingScale.xl} />
        <Skeleton width="90%" />
        <Skeleton width="50%" />
      </View>
      {ADDRESS_WIDTHS.map(addressWidth => (
        <View key={addressWidth}>
          <Separator />
          <View style={styles.lines}>
            <Skeleton width={addressWidth} />
            <Skeleton width="45%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacingScale.md, padding: metrics.screenMargin },
});
