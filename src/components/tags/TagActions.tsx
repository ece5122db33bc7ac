import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOffline } from '../../store/serversSlice';
import { AppText } from '../ui/AppText';
import { GroupRow } from '../ui/GroupRow';
import { InlineError } from '../ui/InlineError';
import { RowGroup } from '../ui/RowGroup';
import type { TagEditor } from './useTagEditor';

interface TagActionsProps {
  editor: TagEditor;
  onShowLinks: () => void;
  onRename: () => void;
}

export function TagActions({ editor, onShowLinks, onRename }: TagActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const isOffline = useAppSelector(selectIsOffline);
  const { isBusy, errorMessage } = editor;

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="link-outline"
          label={t('tags.showLinks')}
          hasChevron
          isDisabled={isBusy}
          onPress={onShowLinks}
        />
        <GroupRow
          icon="create-outline"
          label={t('tags.rename.action')}
          isDisabled={isOffline || isBusy}
          onPress={onRename}
        />
        <GroupRow
          icon="trash-outline"
          label={t('tags.delete.action')}
          tone="danger"
          trailing={isBusy && <ActivityIndicator aria-hidden color={palette.danger} />}
          isDisabled={isOffline || isBusy}
          onPress={editor.requestDeletion}
        />
      </RowGroup>
      {errorMessage ? <InlineError message={errorMessage} /> : null}
      {isOffline && (
        <AppText variant="caption" color="textMuted">
          {t('tags.readOnly')}
        </AppText>
      )}
    </>
  );
}
