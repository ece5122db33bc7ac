import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useAppearance } from '../../contexts/AppearanceContext';
import type { ColorName } from '../../styles/palette';

export type IconName = React.ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): React.JSX.Element {
  const { palette } = useAppearance();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
