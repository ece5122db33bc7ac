import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { palettes } from '../../styles/palette';

const PERCH_COLOR = '#8FCBFF';

interface AppLogoProps {
  size: number;
}

/** The launcher icon, which has the same colors in both themes. */
export function AppLogo({ size }: AppLogoProps): React.JSX.Element {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={230} fill={palettes.light.accent} />
        <G
          fill="none"
          stroke={palettes.light.onAccent}
          strokeWidth={76}
          strokeLinecap="round"
          transform="translate(512 440) rotate(-45)"
        >
          <Path d="M-76 -128H-170a128 128 0 0 0 0 256H-76" />
          <Path d="M76 -128H170a128 128 0 0 1 0 256H76" />
          <Path d="M-124 0H124" />
        </G>
        <Path d="M272 800H752" stroke={PERCH_COLOR} strokeWidth={64} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
