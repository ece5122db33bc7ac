import { useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItem, type ViewToken } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCopyLink } from '../../hooks/useCopyLink';
import { useDeleteLink } from '../../hooks/useDeleteLink';
import type { LinkListState } from '../../hooks/useLinkList';
import type { LinkSelection } from '../../hooks/useLinkSelection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { reportViewedRowCount } from '../../store/linkReadThunks';
import { selectLinkQuery } from '../../store/linkSelectors';
import { selectIsOffline } from '../../store/serversSlice';
import type { ShortLink } from '../../types/links';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { LinkListFooter } from './LinkListFooter';
import { LinkListPlaceholder } from './LinkListPlaceholder';
import { LinkRow, type LinkRowHandlers } from './LinkRow';

/** In screen heights: the visible one and three on either side. */
const WINDOW_SIZE = 7;

interface LinkListProps {
  list: LinkListState;
  selection: LinkSelection;
}

export function LinkList({
  list,
  selection: { selectedKeys, toggleLink },
}: LinkListProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const copyLink = useCopyLink();
  const deleteLink = useDeleteLink();
  const query = useAppSelector(selectLinkQuery);
  const isOffline = useAppSelector(selectIsOffline);
  const refreshControl = useRefreshControl(list.isLoading);
  const listRef = useRef<FlatList<ShortLink>>(null);
  const swipedRowRef = useRef<SwipeableMethods>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const reportViewedRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const lastIndex = viewableItems.at(-1)?.index;
      if (typeof lastIndex === 'number') {
        dispatch(reportViewedRowCount(lastIndex + 1));
      }
    },
    [dispatch],
  );

  const replaceSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) {
      swipedRowRef.current?.close();
      swipedRowRef.current = row;
    }
  }, []);

  const handlers = useMemo<LinkRowHandlers>(
    () => ({
      onOpen: ({ domain, shortCode }) => {
        replaceSwipedRow(null);
        navigation.navigate('LinkDetail', { domain, shortCode });
      },
      onCopy: link => copyLink(link),
      onDelete: link => void deleteLink(link),
      onToggle: toggleLink,
      onSwipe: replaceSwipedRow,
    }),
    [copyLink, deleteLink, navigation, replaceSwipedRow, toggleLink],
  );

  const renderRow = useCallback<ListRenderItem<ShortLink>>(
    ({ item: link }) => (
      <LinkRow
        link={link}
        handlers={handlers}
        isSelecting={selectedKeys !== null}
        isSelected={selectedKeys?.has(getLinkKey(link)) ?? false}
        canDelete={!isOffline}
      />
    ),
    [handlers, isOffline, selectedKeys],
  );

  return (
    <FlatList
      ref={listRef}
      testID="link-list"
      data={list.links}
      keyExtractor={getLinkKey}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      onEndReached={list.nextPage.load}
      onEndReachedThreshold={1}
      onViewableItemsChanged={reportViewedRows}
      onScrollBeginDrag={() => replaceSwipedRow(null)}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={<LinkListPlaceholder status={list.status} error={list.error} />}
      ListFooterComponent={list.status === 'ready' ? <LinkListFooter nextPage={list.nextPage} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
