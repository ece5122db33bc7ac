import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../styles/cornerRadius';

interface LegendDotProps {
  color: string;
}

export function LegendDot({ color }: LegendDotProps): React.JSX.Element {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: cornerRadius.full },
});
