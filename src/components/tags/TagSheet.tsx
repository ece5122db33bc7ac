import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { parseTagName } from '../../utils/tags/parseTagName';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { TagActions } from './TagActions';
import { useTagEditor } from './useTagEditor';

interface TagSheetProps {
  tag: string;
  onShowLinks: () => void;
  /** Receives the tag's new name, or `null` after its deletion. */
  onReplaced: (newName: string | null) => void;
  onClose: () => void;
}

export function TagSheet({ tag, onShowLinks, onReplaced, onClose }: TagSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardDialog();
  const editor = useTagEditor(tag, onReplaced);
  const [isRenaming, setIsRenaming] = useState(false);
  const [nameText, setNameText] = useState(tag);
  const parsedName = parseTagName(nameText);

  async function requestClose(): Promise<void> {
    // The sheet stays open during a write, because it shows the write's error.
    if (!editor.isBusy && (nameText === tag || (await confirmDiscard()))) {
      onClose();
    }
  }

  function startRenaming(): void {
    editor.clearError();
    setIsRenaming(true);
  }

  function handleChangeText(text: string): void {
    editor.clearError();
    setNameText(text);
  }

  return (
    <Sheet
      isOpen
      title={tag}
      onClose={() => void requestClose()}
      headerAction={
        isRenaming && (
          <TextButton
            label={t('common.cancel')}
            isDisabled={editor.isBusy}
            onPress={() => void requestClose()}
          />
        )
      }
      footer={
        isRenaming && (
          <Button
            label={t('common.save')}
            isBusy={editor.isBusy}
            onPress={() => editor.submitName(nameText)}
          />
        )
      }
    >
      {isRenaming ? (
        <TextField
          label={t('tags.rename.label')}
          value={nameText}
          onChangeText={handleChangeText}
          onSubmitEditing={() => editor.submitName(nameText)}
          hint={
            parsedName.ok && parsedName.value !== nameText
              ? t('tags.rename.normalizedHint', { tag: parsedName.value })
              : t('tags.rename.hint')
          }
          error={editor.errorMessage}
          isClearable
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      ) : (
        <TagActions editor={editor} onShowLinks={onShowLinks} onRename={startRenaming} />
      )}
    </Sheet>
  );
}
