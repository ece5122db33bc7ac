import { View } from 'react-native';

export function LinkDetailScreen(): React.JSX.Element {
  return <View />;
}
