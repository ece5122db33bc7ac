import { useEffect } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { readClipboardUrl } from '../store/clipboardOffer';
import { useAppDispatch } from './useAppStore';

/** Reads the clipboard at launch and on every return to the foreground. Mount it once per launch. */
export function useClipboardDetection(): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useDeviceServices();

  useEffect(() => {
    void dispatch(readClipboardUrl());
    return lifecycle.subscribeToForeground(() => void dispatch(readClipboardUrl()));
  }, [dispatch, lifecycle]);
}
