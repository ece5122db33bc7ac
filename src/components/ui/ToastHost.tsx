import { createContext, useContext, useEffect } from 'react';
import { RootSiblingParent } from 'react-native-root-siblings';

/** Receives 1 when a `ToastHost` mounts and -1 when it unmounts. */
export const ToastHostCountContext = createContext<((change: number) => void) | null>(null);

interface ToastHostProps {
  children: React.ReactNode;
}

/** Shows toasts above `children` while it is mounted. A modal needs one, because it covers the app's root. */
export function ToastHost({ children }: ToastHostProps): React.JSX.Element {
  const changeHostCount = useContext(ToastHostCountContext);

  useEffect(() => {
    changeHostCount?.(1);
    return () => changeHostCount?.(-1);
  }, [changeHostCount]);

  return <RootSiblingParent>{children}</RootSiblingParent>;
}
