import { View, type DimensionValue } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 13,
  radius = cornerRadius.full,
}: SkeletonProps): React.JSX.Element {
  const { palette } = useAppearance();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: palette.separator }} />;
}
