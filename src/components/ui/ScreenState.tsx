import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { cornerRadius } from '../../styles/cornerRadius';
import { getTintColor, type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const DISC_SIZE = 88;

const DEFAULTS_BY_KIND = {
  loading: { tone: 'accent', icon: undefined },
  empty: { tone: 'accent', icon: 'file-tray-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

export interface ScreenStateAction {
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
  const { palette } = useAppearance();
  useAnnouncement(title);

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View aria-hidden style={[styles.disc, { backgroundColor: getTintColor(palette, tone) }]}>
        {icon ? (
          <Icon name={icon} size={40} color={tone} />
        ) : (
          <ActivityIndicator size="large" color={palette[tone]} />
        )}
      </View>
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
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacingScale.md,
    borderRadius: cornerRadius.full,
  },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: spacingScale.lg },
});
