import { View } from 'react-native';

export function OnboardingScreen(): React.JSX.Element {
  return <View />;
}
