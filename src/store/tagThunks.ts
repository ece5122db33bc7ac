import { listAllTags } from '../services/shlink/listAllTags';
import type { Result } from '../types/errors';
import type { TagSummary } from '../types/links';
import type { ShlinkClient } from '../types/shlinkClient';
import { tagReplaced } from './linksSlice';
import { runLinkRead } from './runLinkRead';
import { runServerRequest } from './runServerRequest';
import type { AppThunk } from './types';

interface TagRename {
  oldName: string;
  newName: string;
  /** Whether an earlier attempt at this rename failed in a way that leaves its outcome unknown. */
  isUnconfirmed: boolean;
}

export function loadTags(signal: AbortSignal): AppThunk<Promise<Result<TagSummary[]>>> {
  return runLinkRead(listAllTags, { signal, verifiesOutage: true });
}

export function renameTag({ oldName, newName, isUnconfirmed }: TagRename): AppThunk<Promise<Result<void>>> {
  return async dispatch => {
    const result = await dispatch(
      runServerRequest(async client => {
        const isCommitted = isUnconfirmed && (await isRenameCommitted(client, oldName, newName));
        if (!isCommitted) {
          await client.renameTag(oldName, newName);
        }
      }),
    );
    if (result.ok) {
      dispatch(tagReplaced({ oldName, newName }));
    }
    return result;
  };
}

export function deleteTag(tag: string): AppThunk<Promise<Result<void>>> {
  return async dispatch => {
    const result = await dispatch(runServerRequest(client => client.deleteTag(tag)));
    if (result.ok) {
      dispatch(tagReplaced({ oldName: tag, newName: null }));
    }
    return result;
  };
}

async function isRenameCommitted(client: ShlinkClient, oldName: string, newName: string): Promise<boolean> {
  const names = (await listAllTags(client)).map(({ tag }) => tag);
  return names.includes(newName) && !names.includes(oldName);
}
