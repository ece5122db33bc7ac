import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { syncRequested } from '../store/sessionSlice';
import { useAppDispatch } from './useAppStore';

/** Pulling requests a sync and shows the spinner until `isLoading` ends. Other loads show no spinner. */
export function useRefreshControl(isLoading: boolean): React.ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { palette } = useAppearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !isLoading) {
    setIsRefreshing(false);
  }

  function requestSync(): void {
    dispatch(syncRequested());
    setIsRefreshing(true);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={requestSync}
      tintColor={palette.textMuted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
