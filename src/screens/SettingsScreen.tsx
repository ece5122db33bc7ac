import { View } from 'react-native';

export function SettingsScreen(): React.JSX.Element {
  return <View />;
}
