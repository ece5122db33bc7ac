import { ServerForm } from '../components/serverForm/ServerForm';

export function AddServerScreen(): React.JSX.Element {
  return <ServerForm savedServer={null} />;
}
