import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';

import { palettes, type Palette } from '../styles/palette';
import type { ColorScheme, ThemePreference } from '../types/settings';
import { useDeviceServices } from './DeviceServicesContext';

interface Appearance {
  colorScheme: ColorScheme;
  palette: Palette;
}

const APPEARANCES: Record<ColorScheme, Appearance> = {
  light: { colorScheme: 'light', palette: palettes.light },
  dark: { colorScheme: 'dark', palette: palettes.dark },
};

const AppearanceContext = createContext(APPEARANCES.light);

interface AppearanceProviderProps {
  preference: ThemePreference;
  children: React.ReactNode;
}

export function AppearanceProvider({ preference, children }: AppearanceProviderProps): React.JSX.Element {
  const { appearance } = useDeviceServices();
  const nativeScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const colorScheme = preference === 'system' ? nativeScheme : preference;

  useEffect(() => {
    appearance.setPreference(preference);
  }, [appearance, preference]);

  return (
    <AppearanceContext value={APPEARANCES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}
