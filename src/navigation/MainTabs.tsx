import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/ui/Icon';
import { useAppearance } from '../contexts/AppearanceContext';
import { LinksScreen } from '../screens/LinksScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import type { MainTabParamList } from '../types/navigation';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs(): React.JSX.Element {
  const { t } = useTranslation();
  const { palette } = useAppearance();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, which would cut an enlarged label.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
      }}
    >
      <Tabs.Screen
        name="Links"
        component={LinksScreen}
        options={createTabOptions(t('links.title'), 'link-outline', 'link')}
      />
      <Tabs.Screen
        name="Stats"
        component={StatsScreen}
        options={createTabOptions(t('stats.title'), 'stats-chart-outline', 'stats-chart')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings-outline', 'settings')}
      />
    </Tabs.Navigator>
  );
}

function createTabOptions(title: string, icon: IconName, selectedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends "tab, 1 of 3" in English, whatever the language.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? selectedIcon : icon} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}
