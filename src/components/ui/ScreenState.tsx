import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Button } from './Button';
import { type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { TextButton } from './TextButton';

const DISC_SIZE = 88;

const DEFAULTS_BY_KIND = {
  empty: { tone: 'accent', icon: 'file-tray-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface ScreenStateAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
}

interface ScreenStateProps {
  kind: keyof typeof DEFAULTS_BY_KIND;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ScreenStateAction;
  secondaryAction?: Omit<ScreenStateAction, 'icon'>;
}

export function ScreenState({
  kind,
  title,
  message,
  icon = DEFAULTS_BY_KIND[kind].icon,
  tone = DEFAULTS_BY_KIND[kind].tone,
  action,
  secondaryAction,
}: ScreenStateProps): React.JSX.Element {
  useAnnouncement(title);

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    padding: spacingScale.xxl,
  },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  action: { minWidth: 120, maxWidth: '100%', marginTop: spacingScale.lg },
});
