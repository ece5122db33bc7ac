import { ServerForm } from '../components/serverForm/ServerForm';

export function OnboardingScreen(): React.JSX.Element {
  return <ServerForm savedServer={null} isOnboarding />;
}
