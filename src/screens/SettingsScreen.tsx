import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StorageWriteNotice } from '../components/servers/StorageWriteNotice';
import { AboutSection } from '../components/settings/AboutSection';
import { LanguageSetting } from '../components/settings/LanguageSetting';
import { LinkSettings } from '../components/settings/LinkSettings';
import { ServerSettings } from '../components/settings/ServerSettings';
import { ThemeSetting } from '../components/settings/ThemeSetting';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { metrics } from '../styles/metrics';
import { spacingScale } from '../styles/spacingScale';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('settings.title')} />
      <StorageWriteNotice />
      <ScrollView contentContainerStyle={styles.content}>
        <ServerSettings />
        <LinkSettings />
        <ThemeSetting />
        <LanguageSetting />
        <AboutSection />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacingScale.lg, padding: metrics.screenMargin, paddingTop: spacingScale.sm },
});
