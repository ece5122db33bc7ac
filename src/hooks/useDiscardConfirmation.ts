import { usePreventRemove } from '@react-navigation/native';

import { useDiscardDialog } from './useDiscardDialog';
import { useRootNavigation } from './useRootNavigation';

/** While `hasChanges` is true, asks before a button, a gesture or a deep link removes the screen. */
export function useDiscardConfirmation(hasChanges: boolean, { isSaving = false } = {}): void {
  const confirmDiscard = useDiscardDialog({ isSaving });
  const navigation = useRootNavigation();

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
