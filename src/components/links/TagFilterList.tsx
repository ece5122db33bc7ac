import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useMatchingTags } from '../../hooks/useMatchingTags';
import { useServerTags } from '../../hooks/useServerTags';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectIsOffline } from '../../store/serversSlice';
import { spacingScale } from '../../styles/spacingScale';
import type { TagSummary } from '../../types/links';
import { normalizeTag } from '../../utils/tags/normalizeTags';
import { AppText } from '../ui/AppText';
import { SearchField } from '../ui/SearchField';
import { SectionError } from '../ui/SectionError';
import { SelectableRow } from '../ui/SelectableRow';
import { Separator } from '../ui/Separator';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

interface TagFilterListProps {
  selectedTags: string[];
  onChange: (tags: string[]) => void;
  /** A fixed height keeps the sheet still while the tags load or a search narrows them. */
  height: number;
  /** Scrolls with the tags, and is hidden during a search. */
  header: React.ReactNode;
}

export function TagFilterList({
  selectedTags,
  onChange,
  height,
  header,
}: TagFilterListProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { tags, isLoading, error, reload } = useServerTags();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeTag(searchText);
  const matchingTags = useMatchingTags(tags, searchText);

  function renderTag({ tag, linkCount }: TagSummary): React.JSX.Element {
    const isSelected = selectedTags.includes(tag);
    return (
      <SelectableRow
        role="checkbox"
        label={tag}
        trailingText={t('common.linkCount', { count: linkCount })}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? selectedTags.filter(otherTag => otherTag !== tag) : [...selectedTags, tag])
        }
      />
    );
  }

  function renderPlaceholder(): React.JSX.Element | null {
    if (isLoading && !isOffline) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="45%" />
          <Skeleton width="60%" />
          <Skeleton width="35%" />
        </SkeletonGroup>
      );
    }
    return error && !isOffline ? null : (
      <AppText color="textMuted" style={styles.message}>
        {searchTerm === '' ? t('links.filter.noTags') : t('links.filter.noMatchingTags')}
      </AppText>
    );
  }

  return (
    <View style={styles.container}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('tags.search')} />
      <FlatList
        data={matchingTags}
        keyExtractor={({ tag }) => tag}
        renderItem={({ item }) => renderTag(item)}
        extraData={selectedTags}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        style={{ height }}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            {searchTerm === '' && header}
            {error && !isOffline && <SectionError message={getErrorMessage(t, error)} onRetry={reload} />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacingScale.xs },
  skeleton: { gap: spacingScale.xxl, paddingVertical: spacingScale.lg },
  message: { paddingVertical: spacingScale.xl, textAlign: 'center' },
});
