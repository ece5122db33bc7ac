import { useState } from 'react';

import { selectSavedTags } from '../store/linkSelectors';
import { loadTags } from '../store/tagThunks';
import type { ShlinkError } from '../types/errors';
import type { TagSummary } from '../types/links';
import { useAppSelector } from './useAppStore';
import { useRequest } from './useRequest';

export interface ManagedTags {
  /** The server's tags, or the saved copy's until the server has answered. */
  tags: TagSummary[];
  isSavedCopy: boolean;
  isLoading: boolean;
  error: ShlinkError | null;
  /** Applies a confirmed rename, or with `null` a deletion, without downloading every tag again. */
  replaceTag: (oldName: string, newName: string | null) => void;
}

export function useManagedTags(): ManagedTags {
  const { data, error, isLoading } = useRequest(loadTags);
  const [list, setList] = useState({ response: data, tags: data });
  if (list.response !== data) {
    setList({ response: data, tags: data });
  }
  const tags = useAppSelector(state => list.tags ?? selectSavedTags(state));

  function replaceTag(oldName: string, newName: string | null): void {
    setList(previous => ({
      ...previous,
      tags:
        newName === null
          ? previous.tags?.filter(({ tag }) => tag !== oldName)
          : previous.tags?.map(summary => (summary.tag === oldName ? { ...summary, tag: newName } : summary)),
    }));
  }

  return { tags, isSavedCopy: data === undefined, isLoading, error, replaceTag };
}
