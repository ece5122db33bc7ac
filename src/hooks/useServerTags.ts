import { listAllTags } from '../services/shlink/listAllTags';
import { selectSavedTags } from '../store/linkSelectors';
import type { TagSummary } from '../types/links';
import { useAppSelector } from './useAppStore';
import type { RequestState } from './useRequest';
import { useServerRequest } from './useServerRequest';

export interface ServerTags extends RequestState<TagSummary[]> {
  /** The server's tags, or the saved copy's until the server has answered. */
  tags: TagSummary[];
}

export function useServerTags(): ServerTags {
  const request = useServerRequest(listAllTags, { isSlowQuery: true });
  const tags = useAppSelector(state => request.data ?? selectSavedTags(state));
  return { ...request, tags };
}
