import { SUCCEEDED } from '../constants/results';
import { recoverCreatedLink } from '../services/shlink/recoverCreatedLink';
import type { Result, ShlinkError } from '../types/errors';
import type { LinkChanges, LinkDraft, LinkIdentifier, ShortLink } from '../types/links';
import { isInconclusiveError } from '../utils/isInconclusiveError';
import { getLinkKey } from '../utils/links/getLinkKey';
import { loadLink } from './linkReadThunks';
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

/**
 * Repeating a draft whose first attempt was inconclusive returns that attempt's link, if it exists.
 * Only the same `formId` may change that link: another form's different fields mean a second link.
 */
export function createLink(draft: LinkDraft, formId?: string): AppThunk<Promise<Result<ShortLink>>> {
  return async (dispatch, getState) => {
    const draftKey = JSON.stringify([draft.longUrl, draft.domain ?? null, draft.customSlug ?? null]);
    const earlierAttempt = getState().links.unconfirmedCreates[draftKey];
    const attempt = earlierAttempt ?? { ...createAttemptRecord(getState().links, draft), formId };
    const recovery = { ...attempt, canUpdateLink: attempt.formId === formId };

    const result = await dispatch(
      runServerRequest(async client => {
        const recoveredLink = earlierAttempt && (await recoverCreatedLink(client, draft, recovery));
        return recoveredLink ?? client.createLink(draft);
      }),
    );

    if (result.ok) {
      dispatch(createConfirmed(draftKey));
      dispatch(linkSaved({ link: result.value, nowMs: Date.now() }));
    } else if (isInconclusiveError(result.error)) {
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
    } else if (result.error.kind === 'linkNotFound') {
      dispatch(linkRemoved({ domain: link.domain, shortCode: link.shortCode }));
    } else if (isVerifiable(result.error)) {
      await dispatch(loadLink(link));
    }
    return result;
  };
}

/** Removes the cached link once the server confirms. A link that is already gone counts as deleted. */
export function deleteLink({ domain, shortCode }: LinkIdentifier): AppThunk<Promise<Result<void>>> {
  return async dispatch => {
    const link = { domain, shortCode };
    const result = await dispatch(runServerRequest(client => client.deleteLink(link)));
    if (result.ok || result.error.kind === 'linkNotFound') {
      dispatch(linkRemoved(link));
      return SUCCEEDED;
    }
    if (!isVerifiable(result.error)) {
      return result;
    }
    const lookup = await dispatch(loadLink(link));
    return !lookup.ok && lookup.error.kind === 'linkNotFound' ? SUCCEEDED : result;
  };
}

/** Whether a read can tell at once if the write was committed. After a timeout it would double the wait. */
function isVerifiable(error: ShlinkError): boolean {
  return isInconclusiveError(error) && error.kind !== 'unreachable';
}

function createAttemptRecord({ entities }: LinksState, { longUrl }: LinkDraft): UnconfirmedCreate {
  return {
    attemptedAt: new Date().toISOString(),
    existingKeys: Object.values(entities)
      .filter(link => link.longUrl === longUrl)
      .map(getLinkKey),
  };
}
