import { Linking } from 'react-native';

import type { LinkingService } from '../../types/deviceServices';

export const linking: LinkingService = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: async url => {
    await Linking.openURL(url);
  },
};
