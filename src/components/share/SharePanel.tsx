import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { spacingScale } from '../../styles/spacingScale';
import { SheetPanel } from '../ui/SheetPanel';
import { ShareHeader } from './ShareHeader';

interface SharePanelProps {
  serverName?: string;
  /** While it is true, closing asks for confirmation. */
  hasUnsavedInput?: boolean;
  footer?: React.ReactNode;
  children: React.ReactNode;
}

export function SharePanel({
  serverName,
  hasUnsavedInput = false,
  footer,
  children,
}: SharePanelProps): React.JSX.Element {
  const { lifecycle } = useDeviceServices();
  const confirmDiscard = useDiscardDialog();
  const { width, height } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  // In landscape, a fixed footer and the keyboard would leave no room for the focused field.
  const isFooterFixed = height >= width || !isKeyboardOpen;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      lifecycle.closeShareSheet();
    }
  }

  // Back presses reach both roots, the latest listener first. Without this one, the hidden app would navigate.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <SheetPanel onClose={() => void requestClose()} footer={isFooterFixed && footer}>
      <View style={styles.content}>
        <ShareHeader serverName={serverName} onClose={() => void requestClose()} />
        {children}
        {!isFooterFixed && footer}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg },
});
