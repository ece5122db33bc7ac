import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { metrics } from '../../styles/metrics';

interface PressableOpacityProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless `role` is given, that dims while pressed. */
export function PressableOpacity({ style, ...pressableProps }: PressableOpacityProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: metrics.pressedOpacity },
});
