import { useCallback, useEffect, useReducer, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import RootSiblingsManager, { RootSiblingParent } from 'react-native-root-siblings';

import { TOAST_DURATIONS_MS } from '../../constants/timeouts';
import { ToastContext, type ShowToast } from '../../contexts/ToastContext';
import { Toast, type ToastProps } from './Toast';
import { ToastHostCountContext } from './ToastHost';

interface ToastProviderProps {
  children: React.ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): React.JSX.Element {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [hostCount, changeHostCount] = useReducer((count: number, change: number) => count + change, 0);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // A sibling is drawn in the host mounted last, so it is created again when `hostCount` changes.
  useEffect(() => {
    if (!toast) {
      return;
    }
    const sibling = new RootSiblingsManager(<Toast {...toast} />);
    return () => sibling.destroy();
  }, [toast, hostCount]);

  return (
    <ToastContext value={showToast}>
      <ToastHostCountContext value={changeHostCount}>
        <RootSiblingParent>{children}</RootSiblingParent>
      </ToastHostCountContext>
    </ToastContext>
  );
}
