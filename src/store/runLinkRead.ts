import type { Result } from '../types/errors';
import { runServerRequest, type ServerRequest, type ServerRequestOptions } from './runServerRequest';
import type { AppThunk } from './types';

/** Repeats `request` if a write was confirmed meanwhile, so that its response cannot undo that write. */
export function runLinkRead<Value>(
  request: ServerRequest<Value>,
  options: ServerRequestOptions,
): AppThunk<Promise<Result<Value>>> {
  return async (dispatch, getState) => {
    const { writeCount } = getState().links;
    const result = await dispatch(runServerRequest(request, options));
    const hasLinkData = result.ok || result.error.kind === 'linkNotFound';
    const isStale = hasLinkData && writeCount !== getState().links.writeCount;
    return isStale ? dispatch(runLinkRead(request, options)) : result;
  };
}
