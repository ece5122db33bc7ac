import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Names a sheet that has no title. */
  accessibilityLabel?: string;
}

export function Sheet({ isOpen, accessibilityLabel, ...panelProps }: SheetProps): React.JSX.Element {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={accessibilityLabel ?? panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <ToastHost>
        <SheetPanel {...panelProps} />
      </ToastHost>
    </Modal>
  );
}
