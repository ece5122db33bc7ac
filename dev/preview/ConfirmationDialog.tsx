import { useSyncExternalStore } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { SYSTEM_COLORS } from '../fakes/systemColors';
import { SystemDialog } from '../fakes/SystemDialog';

interface ConfirmationDialogProps {
  services: FakeDeviceServices;
}

export function ConfirmationDialog({ services }: ConfirmationDialogProps): React.JSX.Element | null {
  const { appearance, dialogs } = services;
  const request = useSyncExternalStore(dialogs.subscribe, () => dialogs.pendingRequest);
  const colorScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  if (!request) return null;

  return (
    <SystemDialog
      {...request}
      colorScheme={colorScheme}
      onConfirm={() => dialogs.answer(true)}
      onCancel={() => dialogs.answer(false)}
    >
      <Text style={[styles.message, { color: SYSTEM_COLORS[colorScheme].text }]}>{request.message}</Text>
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  message: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
});
