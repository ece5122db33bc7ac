import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHasUnsavedChanges } from '../../store/sessionSlice';
import { retryFailedWrites } from '../../store/storageThunks';
import { NoticeBar } from '../ui/NoticeBar';

/** Renders nothing unless the latest write of the servers or the settings failed. */
export function StorageWriteNotice(): React.JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);

  return hasUnsavedChanges ? (
    <NoticeBar
      tone="danger"
      icon="save-outline"
      message={t('app.storageWriteFailed')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(retryFailedWrites()) }}
    />
  ) : null;
}
