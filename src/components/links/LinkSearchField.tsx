import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '../../constants/timeouts';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLinkQuery } from '../../store/linkSelectors';
import { queryChanged } from '../../store/linksSlice';
import { cleanInput } from '../../utils/cleanInput';
import { SearchField } from '../ui/SearchField';

/** Holds the typed text itself, so that a key press renders nothing else. */
export function LinkSearchField(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { searchTerm } = useAppSelector(selectLinkQuery);
  const [input, setInput] = useState({ text: '', isSubmitted: true });

  const submitText = useDebouncedCallback((text: string) => {
    dispatch(queryChanged({ searchTerm: cleanInput(text) }));
    setInput({ text, isSubmitted: true });
  }, SEARCH_DEBOUNCE_MS);

  function handleChangeText(text: string): void {
    setInput({ text, isSubmitted: false });
    submitText(text);
    if (text === '') {
      submitText.flush();
    }
  }

  const isReplacedElsewhere = input.isSubmitted && cleanInput(input.text) !== searchTerm;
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
