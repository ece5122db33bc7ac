import { useEffect } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { selectActiveServerId } from '../store/serversSlice';
import { refreshServerDetails } from '../store/serverThunks';
import { selectSyncCount, syncRequested } from '../store/sessionSlice';
import { retryFailedWrites } from '../store/storageThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Requests a sync when the app comes to the foreground, and checks the active server and the storage on every sync. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useDeviceServices();
  const serverId = useAppSelector(selectActiveServerId);
  const syncCount = useAppSelector(selectSyncCount);

  useEffect(() => lifecycle.subscribeToForeground(() => dispatch(syncRequested())), [dispatch, lifecycle]);

  useEffect(() => {
    const abortController = new AbortController();
    void dispatch(refreshServerDetails(abortController.signal));
    return () => abortController.abort();
  }, [dispatch, serverId, syncCount]);

  useEffect(() => {
    void dispatch(retryFailedWrites());
  }, [dispatch, syncCount]);
}
