import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useAppDispatch } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { deleteTag, renameTag } from '../../store/tagThunks';
import type { AppThunk } from '../../store/types';
import type { Result } from '../../types/errors';
import { isInconclusiveError } from '../../utils/isInconclusiveError';
import { parseTagName, type TagNameErrorCode } from '../../utils/tags/parseTagName';

export interface TagEditor {
  isBusy: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
  submitName: (text: string) => void;
  requestDeletion: () => void;
}

/** `onReplaced` receives the tag's new name, or `null` after its deletion. */
export function useTagEditor(tag: string, onReplaced: (newName: string | null) => void): TagEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();
  const showToast = useToast();
  const { runTask } = useAbortableTask();
  const unconfirmedNames = useRef(new Set<string>());
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function getNameErrorMessage(code: TagNameErrorCode): string {
    return code === 'required' || code === 'containsSeparator'
      ? t(`tags.rename.${code}`)
      : t(`linkForm.errors.tags.${code}`);
  }

  async function runWrite(thunk: AppThunk<Promise<Result<void>>>): Promise<Result<void>> {
    setErrorMessage(undefined);
    setIsBusy(true);
    const result = await dispatch(thunk);
    setIsBusy(false);
    if (!result.ok) {
      setErrorMessage(getErrorMessage(t, result.error));
    }
    return result;
  }

  async function saveName(text: string): Promise<void> {
    const parsedName = parseTagName(text);
    if (!parsedName.ok) {
      setErrorMessage(getNameErrorMessage(parsedName.error));
      return;
    }
    const newName = parsedName.value;
    if (newName === tag) {
      onReplaced(tag);
      return;
    }
    const isUnconfirmed = unconfirmedNames.current.has(newName);
    const result = await runWrite(renameTag({ oldName: tag, newName, isUnconfirmed }));
    if (result.ok) {
      onReplaced(newName);
      showToast(t('tags.rename.done', { tag: newName }));
    } else if (isInconclusiveError(result.error)) {
      unconfirmedNames.current.add(newName);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('tags.delete.title'),
      message: t('tags.delete.message', { tag }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteTag(tag))).ok) {
      onReplaced(null);
      showToast(t('tags.delete.done'));
    }
  }

  return {
    isBusy,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    submitName: text => void runTask(() => saveName(text)),
    requestDeletion: () => void runTask(confirmAndDelete),
  };
}
