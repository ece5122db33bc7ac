import type { Result, ShlinkError } from '../types/errors';
import type { ShortLink } from '../types/links';
import type { TaskOptions } from '../types/progress';
import { parseTags, type TagsErrorCode } from '../utils/tags/parseTags';
import { bulkOperationFinished, bulkOperationStarted } from './activityActions';
import { loadLink } from './linkReadThunks';
import { deleteLink, updateLink } from './linkWriteThunks';
import type { AppThunk } from './types';

export type BulkOperation = { kind: 'delete' } | { kind: 'tag'; tags: string[] };

export type BulkError = ShlinkError | { kind: 'invalidTags'; code: TagsErrorCode };

export interface BulkOutcome {
  succeededLinks: ShortLink[];
  failures: { link: ShortLink; error: BulkError }[];
}

/** Every later request would fail in the same way, each possibly after a full timeout. */
const FATAL_ERROR_KINDS: BulkError['kind'][] = [
  'unreachable',
  'keyRejected',
  'credentialsMissing',
  'rateLimited',
];

/**
 * Writes one link at a time, since concurrent requests would race to create the same new tag. After
 * `signal` aborts, the write in flight finishes, and the remaining links are in neither list of the outcome.
 */
export function runBulkOperation(
  operation: BulkOperation,
  links: ShortLink[],
  { signal, onProgress }: TaskOptions,
): AppThunk<Promise<BulkOutcome>> {
  return async dispatch => {
    const outcome: BulkOutcome = { succeededLinks: [], failures: [] };
    dispatch(bulkOperationStarted());
    for (const [index, link] of links.entries()) {
      if (signal.aborted) {
        break;
      }
      const result: Result<unknown, BulkError> =
        operation.kind === 'delete'
          ? await dispatch(deleteLink(link))
          : await dispatch(addTags(link, operation.tags, signal));

      if (result.ok) {
        outcome.succeededLinks.push(link);
      } else if (result.error.kind === 'cancelled') {
        break;
      } else if (FATAL_ERROR_KINDS.includes(result.error.kind)) {
        outcome.failures.push(
          ...links.slice(index).map(failedLink => ({ link: failedLink, error: result.error })),
        );
        break;
      } else {
        outcome.failures.push({ link, error: result.error });
      }
      onProgress({ processedCount: index + 1, totalCount: links.length });
    }
    dispatch(bulkOperationFinished());
    return outcome;
  };
}

/** An edit replaces all of a link's tags, so the current ones are read from the server first. */
function addTags(
  link: ShortLink,
  tags: string[],
  signal: AbortSignal,
): AppThunk<Promise<Result<ShortLink, BulkError>>> {
  return async dispatch => {
    const current = await dispatch(loadLink(link, signal));
    if (!current.ok) {
      return current;
    }
    const savedTags = current.value.tags;
    const merged = parseTags({ tags: savedTags, text: tags.join(',') }, savedTags);
    if (!merged.ok) {
      return { ok: false, error: { kind: 'invalidTags', code: merged.error } };
    }
    return merged.value.length === savedTags.length
      ? current
      : dispatch(updateLink(current.value, { tags: merged.value }));
  };
}
