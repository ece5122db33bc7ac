import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '../../constants/timeouts';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLinkQuery } from '../../store/linkSelectors';
import { queryChanged } from '../../store/linksSlice';
import { selectActiveServer } from '../../store/serversSlice';
import { parseSearchText } from '../../utils/links/parseSearchText';
import { SearchField } from '../ui/SearchField';

interface SearchInput {
  text: string;
  /** The search term that `text` was submitted as, or `null` until the debounce has passed. */
  submittedTerm: string | null;
}

/** Holds the typed text itself, so that a key press renders nothing else. */
export function LinkSearchField(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { searchTerm } = useAppSelector(selectLinkQuery);
  const server = useAppSelector(selectActiveServer);
  const [input, setInput] = useState<SearchInput>({ text: '', submittedTerm: '' });

  const submitText = useDebouncedCallback((text: string) => {
    const submittedTerm = parseSearchText(text, server);
    dispatch(queryChanged({ searchTerm: submittedTerm }));
    setInput({ text, submittedTerm });
  }, SEARCH_DEBOUNCE_MS);

  function handleChangeText(text: string): void {
    setInput({ text, submittedTerm: null });
    submitText(text);
    if (text === '') {
      submitText.flush();
    }
  }

  const isReplacedElsewhere = input.submittedTerm !== null && input.submittedTerm !== searchTerm;
  return (
    <SearchField
      value={isReplacedElsewhere ? searchTerm : input.text}
      onChangeText={handleChangeText}
      placeholder={t('links.search')}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
