import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ClipboardBanner } from '../components/links/ClipboardBanner';
import { LinkFilterSheet } from '../components/links/LinkFilterSheet';
import { LinkList } from '../components/links/LinkList';
import { LinkListControls } from '../components/links/LinkListControls';
import { SelectionBar } from '../components/links/SelectionBar';
import { ConnectionNotice } from '../components/servers/ConnectionNotice';
import { ServerPill } from '../components/servers/ServerPill';
import { FloatingButton } from '../components/ui/FloatingButton';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { TextButton } from '../components/ui/TextButton';
import { useAppSelector } from '../hooks/useAppStore';
import { useLinkList } from '../hooks/useLinkList';
import { useLinkSelection } from '../hooks/useLinkSelection';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { selectClipboardOffer } from '../store/clipboardOffer';
import { selectLinkQuery } from '../store/linkSelectors';
import { selectIsOffline } from '../store/serversSlice';
import { isQueryFiltered } from '../utils/links/linkQuery';

export function LinksScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const isFiltered = useAppSelector(state => isQueryFiltered(selectLinkQuery(state)));
  const clipboardUrl = useAppSelector(selectClipboardOffer);
  const list = useLinkList();
  const selection = useLinkSelection(list.links);
  const [filterSheet, setFilterSheet] = useState({ isOpen: false, openCount: 0 });

  const isSelecting = selection.selectedKeys !== null;
  // A filter that made the request fail must stay removable.
  const hasControls = isFiltered || (list.status !== 'empty' && list.status !== 'failed');

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setFilterSheet({ isOpen: true, openCount: filterSheet.openCount + 1 });
  }

  return (
    <View style={styles.screen}>
      {isSelecting ? (
        <ScreenHeader
          title={t('links.selection.count', { count: selection.selectedLinks.length })}
          trailing={<TextButton label={t('common.done')} onPress={selection.endSelection} />}
        />
      ) : (
        <ScreenHeader title={t('links.title')} trailing={<ServerPill />} />
      )}
      {hasControls && <LinkListControls onOpenFilters={openFilterSheet} />}
      {list.status !== 'failed' && <ConnectionNotice error={list.error} />}
      {clipboardUrl !== null && <ClipboardBanner url={clipboardUrl} />}
      <LinkList list={list} selection={selection} />
      {isSelecting && <SelectionBar selection={selection} />}
      {!isSelecting && list.status === 'ready' && (
        <FloatingButton
          icon="add"
          label={t('links.create')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('CreateLink')}
        />
      )}
      <LinkFilterSheet
        key={filterSheet.openCount}
        isOpen={filterSheet.isOpen}
        onClose={() => setFilterSheet(sheet => ({ ...sheet, isOpen: false }))}
        onSelectLinks={() => selection.selectLinks([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
