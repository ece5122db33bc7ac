import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';

interface ServerIntroductionProps {
  /** Adds the logo and a title, for a screen without a header. */
  hasTitle: boolean;
}

export function ServerIntroduction({ hasTitle }: ServerIntroductionProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      {hasTitle && (
        <View style={styles.titleBlock}>
          <AppLogo size={64} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            {t('servers.onboarding.title')}
          </AppText>
        </View>
      )}
      <AppText color="textMuted">{t('servers.onboarding.explanation')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm, marginBottom: spacingScale.xs },
  titleBlock: { gap: 20, paddingTop: spacingScale.md },
});
