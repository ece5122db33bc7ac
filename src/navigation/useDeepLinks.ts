import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useAppSelector } from '../hooks/useAppStore';
import { selectActiveServer } from '../store/serversSlice';
import type { RootStackParamList } from '../types/navigation';
import type { ServerProfile } from '../types/servers';
import { parseDeepLink, type DeepLinkTarget } from './parseDeepLink';

/**
 * Opens the launch URL and every later deep link. NavigationContainer's `linking` property would drop
 * a link that arrives during onboarding; this hook keeps it until a server is saved.
 */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParamList>): void {
  const { linking } = useDeviceServices();
  const server = useAppSelector(selectActiveServer);
  const [target, setTarget] = useState<DeepLinkTarget | null>(null);
  const openedTargetRef = useRef<DeepLinkTarget | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const receivedTarget = url === null ? null : parseDeepLink(url);
      if (receivedTarget) {
        setTarget(receivedTarget);
      }
    }
    void linking.getInitialUrl().then(receiveUrl);
    return linking.subscribeToUrls(receiveUrl);
  }, [linking]);

  useEffect(() => {
    if (server && target && target !== openedTargetRef.current) {
      openedTargetRef.current = target;
      navigation.dispatch(createResetAction(target, server));
    }
  }, [navigation, server, target]);
}

/** The list stays below a detail or a form, so that Back leads to it. */
function createResetAction(target: DeepLinkTarget, server: ServerProfile): CommonActions.Action {
  const linksTab = { name: 'MainTabs', params: { screen: 'Links' } };
  switch (target.name) {
    case 'Links':
    case 'Stats':
      return CommonActions.reset({ routes: [{ name: 'MainTabs', params: { screen: target.name } }] });
    case 'CreateLink':
      return CommonActions.reset({ routes: [linksTab, target] });
    case 'LinkDetail': {
      const { shortCode, domain } = target.params;
      const isDefaultDomain = server.domains.some(item => item.isDefault && item.authority === domain);
      const params = { shortCode, domain: isDefaultDomain ? null : domain };
      return CommonActions.reset({ routes: [linksTab, { name: target.name, params }] });
    }
  }
}
