import { useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { createLink } from '../../store/linkWriteThunks';
import type { Result, ShlinkError } from '../../types/errors';
import type { ShortLink } from '../../types/links';
import { parseTags, type TagEntry, type TagsErrorCode } from '../../utils/tags/parseTags';

export interface ShareFormState {
  tagEntry: TagEntry;
  changeTags: (entry: TagEntry) => void;
  tagsError: TagsErrorCode | null;
  hasUnsavedInput: boolean;
  submitForm: (longUrl: string) => Promise<void>;
  isBusy: boolean;
  requestError: ShlinkError | null;
  createdLink: ShortLink | null;
}

export function useShareForm(): ShareFormState {
  const dispatch = useAppDispatch();
  const formId = useId();
  const [tagEntry, setTagEntry] = useState<TagEntry>({ tags: [], text: '' });
  const [tagsError, setTagsError] = useState<TagsErrorCode | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<Result<ShortLink> | null>(null);
  // A ref, because the second tap of a double tap can arrive before the button renders as busy.
  const isLockedRef = useRef(false);

  function changeTags(entry: TagEntry): void {
    // The running request would not include the change.
    if (isLockedRef.current) return;
    setTagEntry(entry);
    setTagsError(null);
  }

  async function submitForm(longUrl: string): Promise<void> {
    if (isLockedRef.current) return;
    const tags = parseTags(tagEntry);
    if (!tags.ok) {
      setTagsError(tags.error);
      return;
    }
    isLockedRef.current = true;
    Keyboard.dismiss();
    setResult(null);
    setIsBusy(true);
    const createResult = await dispatch(createLink({ longUrl, tags: tags.value }, formId));
    isLockedRef.current = createResult.ok;
    setResult(createResult);
    setIsBusy(false);
  }

  return {
    tagEntry,
    changeTags,
    tagsError,
    hasUnsavedInput: !result?.ok && !isBusy && (tagEntry.tags.length > 0 || tagEntry.text !== ''),
    submitForm,
    isBusy,
    requestError: result?.ok === false ? result.error : null,
    createdLink: result?.ok ? result.value : null,
  };
}
