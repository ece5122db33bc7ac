import { useEffect, useState } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { readServerCredentials } from '../store/serverCredentials';
import { selectServers } from '../store/serversSlice';
import type { SavedServer } from '../utils/servers/parseServerForm';
import { useAppSelector } from './useAppStore';

/**
 * Returns a server with its credentials as they were on mount, or `null` while the keychain is read.
 * The result outlasts a save, which replaces the profile with one of another id.
 */
export function useSavedServer(serverId: string): SavedServer | null {
  const { secureStorage } = useDeviceServices();
  const servers = useAppSelector(selectServers);
  const [profile] = useState(servers.find(({ id }) => id === serverId));
  const [savedServer, setSavedServer] = useState<SavedServer | null>(null);

  useEffect(() => {
    if (profile) {
      void readServerCredentials(secureStorage, profile).then(credentials =>
        setSavedServer({ profile, credentials }),
      );
    }
  }, [profile, secureStorage]);

  return savedServer;
}
