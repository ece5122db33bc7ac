import { recoverCreatedLink } from '../services/shlink/recoverCreatedLink';
import type { Result, ShlinkError } from '../types/errors';
import type { LinkChanges, LinkDraft, LinkIdentifier, ShortLink } from '../types/links';
import { getLinkKey } from '../utils/getLinkKey';
import {
  createConfirmed,
  createLeftUnconfirmed,
  linkRemoved,
  linkSaved,
  type LinksState,
  type UnconfirmedCreate,
} from './linksSlice';
import { runServerRequest } from './runServerRequest';
import type { AppThunk } from './types';

/** After these errors the server may have committed the write. */
export const INCONCLUSIVE_ERROR_KINDS: ShlinkError['kind'][] = [
  'unreachable',
  'serverError',
  'invalidResponse',
];

/** Repeating a draft whose first attempt was inconclusive returns that attempt's link, if it exists. */
export function createLink(draft: LinkDraft): AppThunk<Promise<Result<ShortLink>>> {
  return async (dispatch, getState) => {
    const draftKey = JSON.stringify([draft.longUrl, draft.domain ?? null, draft.customSlug ?? null]);
    const earlierAttempt = getState().links.unconfirmedCreates[draftKey];
    const attempt = earlierAttempt ?? describeAttempt(getState().links, draft);

    const result = await dispatch(
      runServerRequest(async client => {
        const recoveredLink = earlierAttempt && (await recoverCreatedLink(client, draft, earlierAttempt));
        return recoveredLink ?? client.createLink(draft);
      }),
    );

    if (result.ok) {
      dispatch(createConfirmed(draftKey));
      dispatch(linkSaved({ link: result.value, nowMs: Date.now() }));
    } else if (INCONCLUSIVE_ERROR_KINDS.includes(result.error.kind)) {
      dispatch(createLeftUnconfirmed({ draftKey, attempt }));
    }
    return result;
  };
}

export function updateLink(link: ShortLink, changes: LinkChanges): AppThunk<Promise<Result<ShortLink>>> {
  return async dispatch => {
    const result = await dispatch(runServerRequest(client => client.updateLink(link, changes)));
    if (result.ok) {
      dispatch(linkSaved({ link: result.value, nowMs: Date.now() }));
    }
    return result;
  };
}

/** Removes the cached link once the server confirms. A link that is already gone counts as deleted. */
export function deleteLink({ domain, shortCode }: LinkIdentifier): AppThunk<Promise<Result<void>>> {
  return async dispatch => {
    const result = await dispatch(runServerRequest(client => client.deleteLink({ domain, shortCode })));
    if (!result.ok && result.error.kind !== 'linkNotFound') {
      return result;
    }
    dispatch(linkRemoved({ domain, shortCode }));
    return { ok: true, value: undefined };
  };
}

function describeAttempt({ entities }: LinksState, { longUrl }: LinkDraft): UnconfirmedCreate {
  return {
    attemptedAt: new Date().toISOString(),
    existingKeys: Object.values(entities)
      .filter(link => link.longUrl === longUrl)
      .map(getLinkKey),
  };
}
