import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { Skeleton } from '../ui/Skeleton';

export function VisitTotalsSkeleton(): React.JSX.Element {
  return (
    <View style={styles.container}>
      <Skeleton width={72} height={14} />
      <Skeleton width={128} height={36} radius={spacingScale.sm} />
      <Skeleton height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
});
