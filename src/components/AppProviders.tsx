import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppearanceProvider } from '../contexts/AppearanceContext';
import { DeviceServicesContext, useDeviceServices } from '../contexts/DeviceServicesContext';
import { useAppSelector } from '../hooks/useAppStore';
import { createI18n } from '../localization/createI18n';
import { resolveLanguageTag } from '../localization/resolveLanguage';
import type { AppStore } from '../store/createAppStore';
import { selectSettings } from '../store/settingsSlice';
import type { DeviceServices } from '../types/deviceServices';

/** Without initial metrics, `SafeAreaProvider` renders nothing until its first layout. */
const UNMEASURED_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export interface AppDependencies {
  services: DeviceServices;
  store: AppStore;
}

interface AppProvidersProps extends AppDependencies {
  children: ReactNode;
}

/** The providers that both roots, the app and the share sheet, need. */
export function AppProviders({ services, store, children }: AppProvidersProps): React.JSX.Element {
  return (
    <DeviceServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED_METRICS}>
          <PreferenceProviders>{children}</PreferenceProviders>
        </SafeAreaProvider>
      </Provider>
    </DeviceServicesContext>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }): React.JSX.Element {
  const { locale } = useDeviceServices();
  const theme = useAppSelector(state => selectSettings(state).theme);
  const languagePreference = useAppSelector(state => selectSettings(state).language);
  const languageTag = resolveLanguageTag(languagePreference, locale.getLanguageTags());
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);

  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceProvider preference={theme}>{children}</AppearanceProvider>
    </I18nextProvider>
  );
}
