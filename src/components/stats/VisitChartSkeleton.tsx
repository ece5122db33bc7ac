import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';
import { spacingScale } from '../../styles/spacingScale';
import { Skeleton } from '../ui/Skeleton';
import { CHART_HEIGHT } from './VisitChart';

export function VisitChartSkeleton(): React.JSX.Element {
  return (
    <View style={styles.container}>
      <Skeleton width={120} height={22} />
      <Skeleton height={CHART_HEIGHT - spacingScale.lg} radius={cornerRadius.group} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.md },
});
