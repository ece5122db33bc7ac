import { CANCELLED } from '../constants/results';
import { listAllLinks } from '../services/shlink/listAllLinks';
import { planLinkSearch } from '../services/shlink/planLinkSearch';
import type { Result } from '../types/errors';
import type { LinkQuery, ShortLink } from '../types/links';
import type { TaskOptions } from '../types/progress';
import { runServerRequest } from './runServerRequest';
import { selectActiveServer } from './serversSlice';
import type { AppThunk } from './types';

/** Downloads every link of `query` without adding it to the saved copy. */
export function downloadAllLinks(
  query: LinkQuery,
  { signal, onProgress }: TaskOptions,
): AppThunk<Promise<Result<ShortLink[]>>> {
  return async (dispatch, getState) => {
    const server = selectActiveServer(getState());
    if (!server) {
      return CANCELLED;
    }
    const search = planLinkSearch(query, server);
    return dispatch(
      runServerRequest(client => listAllLinks(client, search, onProgress), { signal, verifiesOutage: true }),
    );
  };
}
