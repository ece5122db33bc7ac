import { StyleSheet } from 'react-native';

import { ServerForm } from '../components/serverForm/ServerForm';
import { Skeleton } from '../components/ui/Skeleton';
import { SkeletonGroup } from '../components/ui/SkeletonGroup';
import { useSavedServer } from '../hooks/useSavedServer';
import { cornerRadius } from '../styles/cornerRadius';
import { metrics } from '../styles/metrics';
import type { RootScreenProps } from '../types/navigation';

export function EditServerScreen({ route }: RootScreenProps<'EditServer'>): React.JSX.Element {
  const savedServer = useSavedServer(route.params.serverId);

  return savedServer ? (
    <ServerForm savedServer={savedServer} />
  ) : (
    <SkeletonGroup style={styles.skeleton}>
      {['baseUrl', 'apiKey', 'name'].map(fieldName => (
        <Skeleton key={fieldName} width="100%" height={metrics.inputHeight} radius={cornerRadius.input} />
      ))}
    </SkeletonGroup>
  );
}

const LABEL_SPACE = 40;

const styles = StyleSheet.create({
  skeleton: { gap: LABEL_SPACE, paddingTop: LABEL_SPACE, paddingHorizontal: metrics.screenMargin },
});
