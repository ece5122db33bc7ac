import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '../contexts/AppearanceContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useClipboardDetection } from '../hooks/useClipboardDetection';
import { useServerSync } from '../hooks/useServerSync';
import { AddServerScreen } from '../screens/AddServerScreen';
import { CreateLinkScreen } from '../screens/CreateLinkScreen';
import { EditLinkScreen } from '../screens/EditLinkScreen';
import { EditServerScreen } from '../screens/EditServerScreen';
import { LinkDetailScreen } from '../screens/LinkDetailScreen';
import { ManageTagsScreen } from '../screens/ManageTagsScreen';
import { MissingLinksScreen } from '../screens/MissingLinksScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RedirectRuleFormScreen } from '../screens/RedirectRuleFormScreen';
import { RedirectRulesScreen } from '../screens/RedirectRulesScreen';
import { selectActiveServerId } from '../store/serversSlice';
import { textStyles } from '../styles/textStyles';
import type { RootStackParamList } from '../types/navigation';
import { createNavigationTheme } from './createNavigationTheme';
import { HeaderCancelButton } from './HeaderCancelButton';
import { MainTabs } from './MainTabs';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator(): React.JSX.Element {
  const { t } = useTranslation();
  const { colorScheme, palette } = useAppearance();
  const theme = useMemo(() => createNavigationTheme(colorScheme, palette), [colorScheme, palette]);
  const serverId = useAppSelector(selectActiveServerId);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useServerSync();
  useClipboardDetection();
  useDeepLinks(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: palette.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            color: palette.text,
            fontSize: textStyles.heading.fontSize,
            fontWeight: textStyles.heading.fontWeight,
          },
        }}
      >
        {serverId === null ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ headerShown: false }} />
        ) : (
          // A new key removes every screen of the previous server from the stack.
          <Stack.Group navigationKey={serverId}>
            <Stack.Screen
              name="MainTabs"
              component={MainTabs}
              options={({ route }) => ({
                headerShown: false,
                // iOS names the next screen's back button after this title, or else after the route.
                title: t(getTabTitleKey(getFocusedRouteNameFromRoute(route))),
              })}
            />
            <Stack.Screen
              name="LinkDetail"
              component={LinkDetailScreen}
              // From iOS 26 a swipe anywhere goes back by default, which includes scrubbing the chart.
              options={{ title: '', fullScreenGestureEnabled: false }}
            />
            <Stack.Screen
              name="RedirectRules"
              component={RedirectRulesScreen}
              options={{ title: t('redirectRules.title') }}
            />
            <Stack.Screen
              name="RedirectRuleForm"
              component={RedirectRuleFormScreen}
              options={({ route }) =>
                createFormOptions(
                  t(route.params.ruleIndex === null ? 'redirectRules.addTitle' : 'redirectRules.editTitle'),
                )
              }
            />
            <Stack.Screen
              name="CreateLink"
              component={CreateLinkScreen}
              options={createFormOptions(t('linkForm.createTitle'))}
            />
            <Stack.Screen
              name="EditLink"
              component={EditLinkScreen}
              options={createFormOptions(t('linkForm.editTitle'))}
            />
            <Stack.Screen
              name="ManageTags"
              component={ManageTagsScreen}
              options={{ title: t('tags.title') }}
            />
            <Stack.Screen
              name="MissingLinks"
              component={MissingLinksScreen}
              options={{ title: t('missingLinks.title') }}
            />
            <Stack.Screen
              name="AddServer"
              component={AddServerScreen}
              options={createFormOptions(t('servers.add'))}
            />
            <Stack.Screen
              name="EditServer"
              component={EditServerScreen}
              options={createFormOptions(t('servers.edit'))}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createFormOptions(title: string): NativeStackNavigationOptions {
  return { title, headerLeft: () => <HeaderCancelButton /> };
}

function getTabTitleKey(routeName: string | undefined): `${'links' | 'stats' | 'settings'}.title` {
  switch (routeName) {
    case 'Stats':
      return 'stats.title';
    case 'Settings':
      return 'settings.title';
    default:
      return 'links.title';
  }
}
