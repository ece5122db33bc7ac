import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ManagedTags } from '../../hooks/useManagedTags';
import { useMatchingTags } from '../../hooks/useMatchingTags';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectIsOffline } from '../../store/serversSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { LinkListSkeleton } from '../links/LinkListSkeleton';
import { ConnectionNotice } from '../servers/ConnectionNotice';
import { RequestErrorState } from '../servers/RequestErrorState';
import { ScreenState } from '../ui/ScreenState';
import { SearchField } from '../ui/SearchField';
import { Separator } from '../ui/Separator';
import { TagRow } from './TagRow';

interface TagListProps {
  managedTags: ManagedTags;
  onSelect: (tag: string) => void;
}

export function TagList({ managedTags, onSelect }: TagListProps): React.JSX.Element {
  const { t } = useTranslation();
  const { tags, isSavedCopy, isLoading, error } = managedTags;
  const isOffline = useAppSelector(selectIsOffline);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(isLoading);
  const [searchText, setSearchText] = useState('');
  const matchingTags = useMatchingTags(tags, searchText);

  // The saved copy's counts are partial, so they are shown only below the offline notice.
  const areCountsLoading = isSavedCopy && !isOffline;
  if (error && isSavedCopy && (!isOffline || tags.length === 0)) {
    return <RequestErrorState error={error} />;
  }

  function renderPlaceholder(): React.JSX.Element {
    if (isSavedCopy && isLoading) {
      return <LinkListSkeleton lineCount={2} />;
    }
    return tags.length === 0 ? (
      <ScreenState
        kind="empty"
        icon="pricetags-outline"
        title={t('tags.empty.title')}
        message={t('tags.empty.message')}
      />
    ) : (
      <ScreenState
        kind="empty"
        icon="search-outline"
        title={t('tags.noMatch.title')}
        message={t('tags.noMatch.message')}
        action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <View style={styles.container}>
      {(isSavedCopy || tags.length > 0) && (
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('tags.search')}
            style={styles.searchField}
          />
          <Separator />
        </>
      )}
      <ConnectionNotice error={error} offlineMessage={t('tags.offline')} />
      <FlatList
        testID="tag-list"
        data={matchingTags}
        keyExtractor={({ tag }) => tag}
        renderItem={({ item }) => (
          <TagRow summary={item} areCountsLoading={areCountsLoading} onPress={onSelect} />
        )}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<View style={styles.container}>{renderPlaceholder()}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  searchField: { marginHorizontal: metrics.screenMargin, marginVertical: spacingScale.md },
  content: { flexGrow: 1 },
});
