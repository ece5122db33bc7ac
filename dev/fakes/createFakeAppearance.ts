import type { AppearanceService } from '../../src/types/deviceServices';
import type { ColorScheme, ThemePreference } from '../../src/types/settings';
import { createEmitter } from './createEmitter';

export interface FakeAppearance extends AppearanceService {
  getPreference: () => ThemePreference;
  setSystemColorScheme: (colorScheme: ColorScheme) => void;
}

export function createFakeAppearance(initialColorScheme: ColorScheme = 'light'): FakeAppearance {
  const changes = createEmitter();
  let systemColorScheme = initialColorScheme;
  let currentPreference: ThemePreference = 'system';

  return {
    subscribe: changes.subscribe,
    getColorScheme: () => (currentPreference === 'system' ? systemColorScheme : currentPreference),
    getPreference: () => currentPreference,
    setPreference: preference => {
      currentPreference = preference;
      changes.emit();
    },
    setSystemColorScheme: colorScheme => {
      systemColorScheme = colorScheme;
      changes.emit();
    },
  };
}
