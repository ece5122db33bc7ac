import { useState } from 'react';

import { TagList } from '../components/tags/TagList';
import { TagSheet } from '../components/tags/TagSheet';
import { DEFAULT_LINK_QUERY } from '../constants/defaultLinkQuery';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useManagedTags } from '../hooks/useManagedTags';
import { selectLinkQuery } from '../store/linkSelectors';
import { queryChanged } from '../store/linksSlice';
import type { RootScreenProps } from '../types/navigation';

export function ManageTagsScreen({ navigation }: RootScreenProps<'ManageTags'>): React.JSX.Element {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => selectLinkQuery(state).sort);
  const managedTags = useManagedTags();
  const [selectedTag, setSelectedTag] = useState<string | null>(null);

  function showLinks(tag: string): void {
    setSelectedTag(null);
    dispatch(queryChanged({ ...DEFAULT_LINK_QUERY, sort, tags: [tag] }));
    navigation.popTo('MainTabs', { screen: 'Links' });
  }

  function handleReplaced(oldName: string, newName: string | null): void {
    setSelectedTag(null);
    managedTags.replaceTag(oldName, newName);
  }

  return (
    <>
      <TagList managedTags={managedTags} onSelect={setSelectedTag} />
      {selectedTag !== null && (
        <TagSheet
          tag={selectedTag}
          onShowLinks={() => showLinks(selectedTag)}
          onReplaced={newName => handleReplaced(selectedTag, newName)}
          onClose={() => setSelectedTag(null)}
        />
      )}
    </>
  );
}
