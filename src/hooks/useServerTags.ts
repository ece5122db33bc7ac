import { selectSavedTags } from '../store/linkSelectors';
import { loadTags } from '../store/tagThunks';
import type { TagSummary } from '../types/links';
import { useAppSelector } from './useAppStore';
import { useRequest, type RequestState } from './useRequest';

interface ServerTags extends RequestState<TagSummary[]> {
  /** The server's tags, or the saved copy's until the server has answered. */
  tags: TagSummary[];
}

export function useServerTags(): ServerTags {
  const request = useRequest(loadTags);
  const tags = useAppSelector(state => request.data ?? selectSavedTags(state));
  return { ...request, tags };
}
