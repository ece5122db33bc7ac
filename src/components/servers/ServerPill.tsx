import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServer } from '../../store/serversSlice';
import { AppText } from '../ui/AppText';

export function ServerPill(): React.JSX.Element {
  const server = useAppSelector(selectActiveServer);
  return <AppText variant="captionStrong">{server?.name}</AppText>;
}
