import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): React.JSX.Element {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.container}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
