import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenState } from '../components/ui/ScreenState';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useAppDispatch } from '../hooks/useAppStore';
import type { StorageFailure } from '../store/persistence/readStoredState';
import { discardDamagedServers, restoreStoredState } from '../store/startupThunks';

interface StartupFailureScreenProps {
  failure: StorageFailure;
}

export function StartupFailureScreen({ failure }: StartupFailureScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('app.startup.startOverTitle'),
      message: t('app.startup.startOverMessage'),
      confirmLabel: t('app.startup.startOver'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardDamagedServers());
    }
  }

  const startOverAction = { label: t('app.startup.startOver'), onPress: () => void confirmStartOver() };
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenState
        kind="error"
        icon="file-tray-outline"
        title={t(`app.startup.${failure}.title`)}
        message={t(`app.startup.${failure}.message`)}
        action={{ label: t('common.retry'), onPress: () => void dispatch(restoreStoredState()) }}
        secondaryAction={failure === 'damaged' ? startOverAction : undefined}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
