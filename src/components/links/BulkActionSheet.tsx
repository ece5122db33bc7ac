import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkActions, BulkActionState } from '../../hooks/useBulkActions';
import { parseTags, type TagEntry } from '../../utils/tags/parseTags';
import { TagInput } from '../tags/TagInput';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { BulkFailureList } from './BulkFailureList';
import { TaskProgress } from './TaskProgress';

interface BulkActionSheetProps {
  state: BulkActionState;
  selectedCount: number;
  onAddTags: BulkActions['addTags'];
  onDismiss: () => void;
}

/** Every phase renders the same `Sheet`, because iOS cannot present one modal while it dismisses another. */
export function BulkActionSheet({
  state,
  selectedCount,
  onAddTags,
  onDismiss,
}: BulkActionSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<TagEntry>({ tags: [], text: '' });
  const [entryError, setEntryError] = useState<string>();

  function changeEntry(newEntry: TagEntry): void {
    setEntry(newEntry);
    setEntryError(undefined);
  }

  function submitEntry(): void {
    const result = parseTags(entry);
    if (!result.ok) {
      setEntryError(t(`linkForm.errors.tags.${result.error}`));
    } else if (result.value.length === 0) {
      setEntryError(t('links.selection.tagRequired'));
    } else {
      onAddTags(result.value);
    }
  }

  switch (state.phase) {
    case 'enteringTags':
      return (
        <Sheet
          isOpen
          onClose={onDismiss}
          title={t('links.selection.tagTitle', { count: selectedCount })}
          footer={<Button label={t('common.add')} onPress={submitEntry} />}
        >
          <TagInput value={entry} onChange={changeEntry} error={entryError} autoFocus />
        </Sheet>
      );
    case 'running': {
      const title = t(`links.selection.${state.kind}.running`);
      return (
        <Sheet
          isOpen
          onClose={onDismiss}
          title={title}
          footer={<Button variant="secondary" label={t('links.selection.stop')} onPress={onDismiss} />}
        >
          <TaskProgress label={title} progress={state.progress} />
        </Sheet>
      );
    }
    case 'failed': {
      const { failures, succeededLinks } = state.outcome;
      return (
        <Sheet
          isOpen
          onClose={onDismiss}
          title={t(`links.selection.${state.kind}.failed`, { count: failures.length })}
          footer={<Button label={t('common.close')} onPress={onDismiss} />}
          isScrollable={false}
        >
          {succeededLinks.length > 0 && (
            <AppText color="textMuted">
              {t(`links.selection.${state.kind}.done`, { count: succeededLinks.length })}
            </AppText>
          )}
          <BulkFailureList failures={failures} />
        </Sheet>
      );
    }
  }
}
