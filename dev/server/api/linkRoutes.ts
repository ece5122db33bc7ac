import { createJsonReply, NO_CONTENT_REPLY, ProblemError, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import { getRequestedLink, type ApiRequest, type ApiRoute } from './apiRequest';
import { createLink, editLink } from './linkWrites';
import { listLinks } from './listLinks';
import { serializeLink } from './serializeLink';

/** Shlink's legacy creation route hides a link with the code `shorten` and ignores the key header. */
function rejectLegacyCreation(): Reply {
  throw new ProblemError(401, 'missing-authentication', 'Expected authentication in "apiKey" query param', {
    param: 'apiKey',
  });
}

function getLink(request: ApiRequest, context: ServerContext): Reply {
  return createJsonReply(serializeLink(getRequestedLink(request, context), context));
}

function deleteLink(request: ApiRequest, context: ServerContext): Reply {
  const link = getRequestedLink(request, context);
  const threshold = context.settings.deletionThreshold;
  if (threshold !== null && link.visitsSummary.total >= threshold) {
    const detail = `Impossible to delete short URL with short code "${link.shortCode}", since it has more than "${String(threshold)}" visits.`;
    throw new ProblemError(422, 'invalid-short-url-deletion', detail, {
      shortCode: link.shortCode,
      domain: link.domain ?? undefined,
      threshold,
    });
  }
  context.store.removeLink(link);
  return NO_CONTENT_REPLY;
}

export const LINK_ROUTES: ApiRoute[] = [
  { method: 'get', path: '/short-urls', handle: listLinks },
  { method: 'post', path: '/short-urls', handle: createLink },
  { method: 'get', path: '/short-urls/shorten', handle: rejectLegacyCreation, isPublic: true },
  { method: 'get', path: '/short-urls/*shortCode', handle: getLink },
  { method: 'patch', path: '/short-urls/*shortCode', handle: editLink },
  { method: 'delete', path: '/short-urls/*shortCode', handle: deleteLink },
];
