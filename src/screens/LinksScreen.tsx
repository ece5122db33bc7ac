import { View } from 'react-native';

export function LinksScreen(): React.JSX.Element {
  return <View />;
}
