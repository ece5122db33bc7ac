import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenState } from '../components/ui/ScreenState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenState
        kind="error"
        icon="bandage-outline"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
