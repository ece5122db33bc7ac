import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { ShortLink } from '../types/links';
import { getLinkKey } from '../utils/links/getLinkKey';

export interface LinkSelection {
  /** `null` outside selection mode. */
  selectedKeys: ReadonlySet<string> | null;
  /** Only those in the list, so that an action never affects a link that a filter hides. */
  selectedLinks: ShortLink[];
  /** Enters selection mode with exactly these links selected. */
  selectLinks: (links: ShortLink[]) => void;
  toggleLink: (link: ShortLink) => void;
  endSelection: () => void;
}

export function useLinkSelection(links: ShortLink[]): LinkSelection {
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string> | null>(null);
  const selectedLinks = useMemo(
    () => (selectedKeys ? links.filter(link => selectedKeys.has(getLinkKey(link))) : []),
    [links, selectedKeys],
  );

  const toggleLink = useCallback((link: ShortLink) => {
    setSelectedKeys(previousKeys => {
      const keys = new Set(previousKeys);
      const key = getLinkKey(link);
      if (keys.has(key)) {
        keys.delete(key);
      } else {
        keys.add(key);
      }
      return keys;
    });
  }, []);

  const isSelecting = selectedKeys !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedKeys(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedKeys,
    selectedLinks,
    selectLinks: newLinks => setSelectedKeys(new Set(newLinks.map(getLinkKey))),
    toggleLink,
    endSelection: () => setSelectedKeys(null),
  };
}
