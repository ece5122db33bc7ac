import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation';

export const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    MainTabs: { screens: { Links: 'links', Stats: 'stats' } },
    LinkDetail: 'links/:shortCode',
    CreateLink: 'create',
  },
};
