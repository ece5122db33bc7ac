import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagSummary } from '../types/links';
import { filterTags } from '../utils/tags/filterTags';

/** Sorts in the app's language, because the server's order depends on its database's collation. */
export function useMatchingTags(tags: TagSummary[], searchText: string): TagSummary[] {
  const { language } = useTranslation().i18n;
  const sortedTags = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...tags].sort((first, second) => collator.compare(first.tag, second.tag));
  }, [language, tags]);

  return useMemo(() => filterTags(sortedTags, searchText), [searchText, sortedTags]);
}
