import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_LINK_QUERY } from '../../constants/defaultLinkQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useLinkExport } from '../../hooks/useLinkExport';
import { selectLinkQuery } from '../../store/linkSelectors';
import { queryChanged } from '../../store/linksSlice';
import { selectIsOffline } from '../../store/serversSlice';
import type { LinkQuery } from '../../types/links';
import { isQueryFiltered } from '../../utils/links/linkQuery';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Disclosure } from '../ui/Disclosure';
import { InlineError } from '../ui/InlineError';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { LinkFilterOptions } from './LinkFilterOptions';
import { TagFilterList } from './TagFilterList';
import { TaskProgress } from './TaskProgress';

const LIST_HEIGHT = 312;
const EXPANDED_LIST_HEIGHT = 640;

interface LinkFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelectLinks: () => void;
}

/** Edits a draft of the filters, so give it a new key each time it opens. An export runs in the same sheet. */
export function LinkFilterSheet({ isOpen, onClose, onSelectLinks }: LinkFilterSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectLinkQuery);
  const isOffline = useAppSelector(selectIsOffline);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [changes, setChanges] = useState<Partial<LinkQuery>>({});
  const [isExpanded, setIsExpanded] = useState(() => isQueryFiltered({ ...query, searchTerm: '', tags: [] }));
  const { state: exportState, startExport, cancelExport } = useLinkExport(onClose);
  const draft = { ...query, ...changes };

  function updateDraft(newChanges: Partial<LinkQuery>): void {
    setChanges({ ...changes, ...newChanges });
  }

  function clearDraft(): void {
    setChanges({ ...DEFAULT_LINK_QUERY, searchTerm: query.searchTerm, sort: query.sort });
  }

  function showLinks(): void {
    dispatch(queryChanged(changes));
    onClose();
  }

  function selectLinks(): void {
    showLinks();
    onSelectLinks();
  }

  function exportLinks(): void {
    dispatch(queryChanged(changes));
    startExport(draft);
  }

  function closeExport(): void {
    cancelExport();
    onClose();
  }

  // Both branches render the same `Sheet`, because iOS cannot present one modal while it dismisses another.
  if (exportState) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={closeExport}
        title={t('links.export.title')}
        footer={
          <>
            {exportState.phase === 'failed' && <Button label={t('common.retry')} onPress={exportLinks} />}
            <Button variant="secondary" label={t('common.cancel')} onPress={closeExport} />
          </>
        }
      >
        {exportState.phase === 'failed' ? (
          <InlineError message={exportState.message} />
        ) : (
          <TaskProgress label={t('links.export.title')} progress={exportState.progress} />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('links.filter.title')}
      headerAction={<TextButton label={t('common.clear')} onPress={clearDraft} />}
      footer={
        <>
          {/* Above the keyboard of a small phone, the matching tags need this space. */}
          {isExpanded && !isKeyboardOpen && (
            <ButtonRow>
              <Button
                variant="secondary"
                size="compact"
                style={buttonRowStyles.halfButton}
                label={t('links.selection.start')}
                isDisabled={isOffline}
                onPress={selectLinks}
              />
              <Button
                variant="secondary"
                size="compact"
                style={buttonRowStyles.halfButton}
                label={t('links.export.start')}
                isDisabled={isOffline}
                onPress={exportLinks}
              />
            </ButtonRow>
          )}
          <Button label={t('links.filter.apply')} onPress={showLinks} />
        </>
      }
      isScrollable={false}
    >
      <TagFilterList
        selectedTags={draft.tags}
        onChange={tags => updateDraft({ tags })}
        height={isExpanded ? EXPANDED_LIST_HEIGHT : LIST_HEIGHT}
        header={
          <Disclosure
            label={t('common.moreOptions')}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          >
            <LinkFilterOptions query={draft} onChange={updateDraft} />
          </Disclosure>
        }
      />
    </Sheet>
  );
}
