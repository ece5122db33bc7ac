import { z } from 'zod/v3';

import type { ShlinkError } from '../../types/errors';
import type { ShlinkResponse } from './sendRequest';

const PROBLEM_TYPE_PREFIX = 'https://shlink.io/api/error/';

const problemSchema = z
  .object({
    type: z.string().catch(''),
    invalidElements: z.array(z.string()).catch([]),
    threshold: z.number().catch(0),
  })
  .catch({ type: '', invalidElements: [], threshold: 0 });

function classifyProblem(body: unknown): ShlinkError | null {
  const { type, invalidElements, threshold } = problemSchema.parse(body);

  // The uppercase types are those of Shlink 3 under its older API versions.
  switch (type.replace(PROBLEM_TYPE_PREFIX, '')) {
    case 'invalid-data':
    case 'INVALID_ARGUMENT':
      return { kind: 'invalidData', fields: invalidElements };
    case 'invalid-url':
    case 'INVALID_URL':
      return { kind: 'invalidData', fields: ['longUrl'] };
    case 'non-unique-slug':
    case 'INVALID_SLUG':
      return { kind: 'slugTaken' };
    case 'short-url-not-found':
    case 'INVALID_SHORTCODE':
      return { kind: 'linkNotFound' };
    case 'invalid-short-url-deletion':
    case 'INVALID_SHORT_URL_DELETION':
      return { kind: 'deletionRefused', threshold };
    case 'tag-not-found':
    case 'TAG_NOT_FOUND':
      return { kind: 'tagNotFound' };
    case 'tag-conflict':
    case 'TAG_CONFLICT':
      return { kind: 'tagConflict' };
    case 'forbidden-tag-operation':
    case 'FORBIDDEN_OPERATION':
      return { kind: 'tagOperationForbidden' };
    default:
      return null;
  }
}

function classifyStatus(status: number): ShlinkError {
  if (status >= 500) return { kind: 'serverError' };
  if (status >= 300 && status < 400) return { kind: 'redirected' };

  switch (status) {
    case 400:
    case 413:
    case 414:
    case 422:
      return { kind: 'invalidData', fields: [] };
    case 401:
    case 403:
      return { kind: 'keyRejected' };
    case 404:
      return { kind: 'routeNotFound' };
    case 429:
      return { kind: 'rateLimited' };
    default:
      return { kind: 'invalidResponse' };
  }
}

/** The problem type comes first, because Shlink uses one status for unrelated errors. */
export function classifyErrorResponse({ status, body }: ShlinkResponse): ShlinkError {
  return classifyProblem(body) ?? classifyStatus(status);
}
