import { STATUS_CODES } from 'node:http';
import { SIGN_IN_PATH } from '../constants';
import type { Failure, LoggedRequest } from '../types';
import { createHtmlReply, createJsonReply, createRedirectReply, ProblemError, type Reply } from './replies';

const PARTIAL_REPLY = createJsonReply({ data: [], pagination: { currentPage: 1, pagesCount: 1 } });

function getDefaultProblemType(status: number, { path }: LoggedRequest): string | undefined {
  const isTagRequest = path.startsWith('/tags');
  const typesByStatus: Partial<Record<number, string>> = {
    400: 'invalid-data',
    401: 'invalid-api-key',
    404: path.startsWith('/short-urls/') ? 'short-url-not-found' : 'not-found',
    422: 'invalid-short-url-deletion',
    500: 'internal-server-error',
    ...(isTagRequest && { 404: 'tag-not-found', 409: 'tag-conflict' }),
  };
  return typesByStatus[status];
}

/** A status for which Shlink has no problem type is answered as a proxy would, in plain text. */
function createStatusReply({ status = 500, type, extras }: Failure, request: LoggedRequest): Reply {
  const statusText = STATUS_CODES[status] ?? 'Error';
  const problemType = type ?? getDefaultProblemType(status, request);
  return problemType === undefined
    ? { status, headers: { 'Content-Type': 'text/plain' }, body: statusText }
    : new ProblemError(status, problemType, statusText, extras).reply;
}

/** `committedReply` is the real reply, which exists only for a failure with `afterCommit`. */
export function createFailureReply(
  failure: Failure,
  request: LoggedRequest,
  origin: string,
  committedReply: Reply | undefined,
): Reply {
  const jsonReply = committedReply?.body ? committedReply : PARTIAL_REPLY;
  switch (failure.mode) {
    case undefined:
      return createStatusReply(failure, request);
    case 'htmlPage':
      return createHtmlReply(failure.status ?? 200);
    case 'redirect':
      return createRedirectReply(origin + SIGN_IN_PATH, failure.status);
    case 'truncatedJson':
      return { ...jsonReply, body: jsonReply.body.slice(0, jsonReply.body.length / 2) };
    case 'noResponse':
    case 'connectionReset':
    case 'connectionResetMidBody':
      return jsonReply;
  }
}
