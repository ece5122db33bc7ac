import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import type { ThemePreference } from '../../types/settings';
import { GroupTitle } from '../ui/GroupTitle';
import { SegmentedControl } from '../ui/SegmentedControl';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeSetting(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <View style={styles.group}>
      <GroupTitle title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={THEMES.map(theme => ({ value: theme, label: t(`settings.appearance.${theme}`) }))}
        value={settings.theme}
        onChange={theme => dispatch(settingsChanged({ theme }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
