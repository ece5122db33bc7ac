import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { ColorScheme } from '../../src/types/settings';
import { SYSTEM_COLORS } from './systemColors';

interface SystemDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: ColorScheme;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: React.ReactNode;
}

/** Resembles the alert that the operating system draws on a phone. */
export function SystemDialog({
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: SystemDialogProps): React.JSX.Element {
  const colors = SYSTEM_COLORS[colorScheme];
  const confirmColor = isDestructive ? colors.destructiveAction : colors.action;

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.dialog }]}>
          <View style={styles.content}>
            <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
            {children}
          </View>
          <View style={[styles.buttons, { borderColor: colors.separator }]}>
            <Pressable role="button" style={styles.button} onPress={onCancel}>
              <Text style={[styles.buttonLabel, { color: colors.action }]}>{cancelLabel}</Text>
            </Pressable>
            <View style={[styles.divider, { backgroundColor: colors.separator }]} />
            <Pressable
              role="button"
              disabled={isConfirmDisabled}
              style={[styles.button, isConfirmDisabled && styles.disabled]}
              onPress={onConfirm}
            >
              <Text style={[styles.buttonLabel, styles.confirmLabel, { color: confirmColor }]}>
                {confirmLabel}
              </Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 270, borderRadius: 14, overflow: 'hidden' },
  content: { gap: 6, paddingHorizontal: 16, paddingVertical: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  buttons: { flexDirection: 'row', borderTopWidth: 1 },
  button: { flex: 1, minHeight: 44, justifyContent: 'center', padding: 6 },
  buttonLabel: { fontSize: 17, textAlign: 'center' },
  confirmLabel: { fontWeight: '600' },
  divider: { width: 1 },
  disabled: { opacity: 0.4 },
});
