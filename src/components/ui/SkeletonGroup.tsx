import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.4 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** Presents its `Skeleton` children to the screen reader as one progress indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): React.JSX.Element {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}
