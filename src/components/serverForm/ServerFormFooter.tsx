import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';

interface ServerFormFooterProps {
  needsTest: boolean;
  /** A failure that concerns no single field. */
  error?: string;
  isBusy: boolean;
  onSubmit: () => void;
}

export function ServerFormFooter({
  needsTest,
  error,
  isBusy,
  onSubmit,
}: ServerFormFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <>
      {error ? <InlineError message={error} /> : null}
      <Button
        label={needsTest ? t('servers.form.testAndSave') : t('common.save')}
        isBusy={isBusy}
        onPress={onSubmit}
      />
      {/* Above the keyboard of a small phone, the fields need this space. */}
      {!isKeyboardOpen && (
        <View style={styles.note}>
          <Icon name="lock-closed" size={13} color="textMuted" />
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.noteText}>
            {t('servers.form.keychainNote')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});
