import { useState } from 'react';

import type { ShlinkError } from '../types/errors';
import type { TagSummary } from '../types/links';
import { useServerTags } from './useServerTags';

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
  const { tags: loadedTags, data, error, isLoading } = useServerTags();
  const [list, setList] = useState({ response: data, tags: data });
  if (list.response !== data) {
    setList({ response: data, tags: data });
  }

  function replaceTag(oldName: string, newName: string | null): void {
    setList(previous => ({
      ...previous,
      tags:
        newName === null
          ? previous.tags?.filter(({ tag }) => tag !== oldName)
          : previous.tags?.map(summary => (summary.tag === oldName ? { ...summary, tag: newName } : summary)),
    }));
  }

  return { tags: list.tags ?? loadedTags, isSavedCopy: data === undefined, isLoading, error, replaceTag };
}
