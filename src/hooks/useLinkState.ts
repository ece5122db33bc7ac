import type { LinkState, ShortLink } from '../types/links';
import { getLinkState } from '../utils/links/getLinkState';
import { useAppSelector } from './useAppStore';

/** Reads the clock on every store update, so a refresh changes the state although `link` is unchanged. */
export function useLinkState(link: ShortLink): LinkState {
  return useAppSelector(() => getLinkState(link, Date.now()));
}
