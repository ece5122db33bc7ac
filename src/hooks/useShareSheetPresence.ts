import { useLayoutEffect } from 'react';

import { shareSheetToggled } from '../store/sessionSlice';
import { useAppDispatch } from './useAppStore';

/** Marks the share sheet as open while mounted. A passive effect could run after the foreground event. */
export function useShareSheetPresence(): void {
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    dispatch(shareSheetToggled(true));
    return () => void dispatch(shareSheetToggled(false));
  }, [dispatch]);
}
