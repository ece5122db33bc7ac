import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';

interface StackedBarProps {
  /** Each color must be unique. */
  segments: { count: number; color: string }[];
  height: number;
}

/** Decorative: its caller shows the same values as text. */
export function StackedBar({ segments, height }: StackedBarProps): React.JSX.Element {
  const { palette } = useAppearance();
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const backgroundColor = visibleSegments.length === 0 ? palette.surface : undefined;

  return (
    <View aria-hidden style={[styles.bar, { height, backgroundColor }]}>
      {visibleSegments.map(({ count, color }) => (
        <View key={color} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: 5 },
  segment: { flexBasis: 0, minWidth: 2 },
});
