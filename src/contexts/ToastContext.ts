import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'error' | 'info';

/** Replaces the visible toast. `tone` defaults to `success`. */
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast must be called within ToastProvider');
  }
  return showToast;
}
