import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import { runBulkOperation, type BulkOperation, type BulkOutcome } from '../store/linkBulkThunks';
import type { Progress } from '../types/progress';
import { useAbortableTask } from './useAbortableTask';
import { useAppDispatch } from './useAppStore';
import type { LinkSelection } from './useLinkSelection';

export type BulkActionState =
  | { phase: 'enteringTags' }
  | { phase: 'running'; kind: BulkOperation['kind']; progress: Progress }
  | { phase: 'failed'; kind: BulkOperation['kind']; outcome: BulkOutcome };

export interface BulkActions {
  state: BulkActionState | null;
  deleteLinks: () => void;
  enterTags: () => void;
  addTags: (tags: string[]) => void;
  /** Closes the sheet. A running operation stops after its current link first. */
  dismiss: () => void;
}

/** Acts on the selected links. Those that fail or are not reached stay selected. */
export function useBulkActions({ selectedLinks, selectLinks, endSelection }: LinkSelection): BulkActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();
  const showToast = useToast();
  const { runTask, abortTask } = useAbortableTask();
  const [state, setState] = useState<BulkActionState | null>(null);

  async function runOperation(operation: BulkOperation, signal: AbortSignal): Promise<void> {
    const { kind } = operation;
    const onProgress = (progress: Progress): void => setState({ phase: 'running', kind, progress });
    onProgress({ processedCount: 0, totalCount: selectedLinks.length });
    const outcome = await dispatch(runBulkOperation(operation, selectedLinks, { signal, onProgress }));

    const succeededLinks = new Set(outcome.succeededLinks);
    const remainingLinks = selectedLinks.filter(link => !succeededLinks.has(link));
    const hasFailures = outcome.failures.length > 0;
    setState(hasFailures ? { phase: 'failed', kind, outcome } : null);
    if (!hasFailures && succeededLinks.size > 0) {
      showToast(t(`links.selection.${kind}.done`, { count: succeededLinks.size }));
    }
    if (remainingLinks.length > 0) {
      selectLinks(remainingLinks);
    } else {
      endSelection();
    }
  }

  async function confirmAndDelete(signal: AbortSignal): Promise<void> {
    const count = selectedLinks.length;
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('links.selection.confirmDelete.title', { count }),
      message: t('links.selection.confirmDelete.message', { count }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runOperation({ kind: 'delete' }, signal);
    }
  }

  return {
    state,
    deleteLinks: () => void runTask(confirmAndDelete),
    enterTags: () => setState({ phase: 'enteringTags' }),
    addTags: tags => void runTask(signal => runOperation({ kind: 'tag', tags }, signal)),
    dismiss: () => (state?.phase === 'running' ? abortTask() : setState(null)),
  };
}
