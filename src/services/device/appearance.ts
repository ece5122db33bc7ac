import { Appearance } from 'react-native';

import type { AppearanceService } from '../../types/deviceServices';

export const appearance: AppearanceService = {
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe: listener => {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  setPreference: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
