import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { getErrorMessage } from '../localization/getErrorMessage';
import { downloadAllLinks } from '../store/linkExportThunks';
import type { LinkQuery, ShortLink } from '../types/links';
import type { Progress } from '../types/progress';
import { formatLinksCsv } from '../utils/links/formatLinksCsv';
import { getLocalDay } from '../utils/visits/localDays';
import { useAbortableTask } from './useAbortableTask';
import { useAppDispatch } from './useAppStore';

type LinkExportState =
  /** `progress` is `null` until the server has reported the total. */
  { phase: 'running'; progress: Progress | null } | { phase: 'failed'; message: string };

interface LinkExport {
  /** `null` before the first export. */
  state: LinkExportState | null;
  startExport: (query: LinkQuery) => void;
  cancelExport: () => void;
}

/** `onShared` is called after the system share sheet has closed, which iOS presents from the app's own sheet. */
export function useLinkExport(onShared: () => void): LinkExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useDeviceServices();
  const { runTask, abortTask } = useAbortableTask();
  const [state, setState] = useState<LinkExportState | null>(null);

  async function shareLinks(links: ShortLink[]): Promise<void> {
    const file = {
      fileName: `links-${getLocalDay(new Date())}.csv`,
      mimeType: 'text/csv',
      content: formatLinksCsv(links),
    };
    await sharing
      .shareFile(file)
      .then(onShared, () => setState({ phase: 'failed', message: t('links.export.shareFailed') }));
  }

  async function exportLinks(query: LinkQuery, signal: AbortSignal): Promise<void> {
    setState({ phase: 'running', progress: null });
    const result = await dispatch(
      downloadAllLinks(query, { signal, onProgress: progress => setState({ phase: 'running', progress }) }),
    );
    if (result.ok && result.value.length > 0) {
      await shareLinks(result.value);
    } else if (result.ok) {
      setState({ phase: 'failed', message: t('links.export.nothing') });
    } else if (result.error.kind !== 'cancelled') {
      setState({ phase: 'failed', message: getErrorMessage(t, result.error) });
    }
  }

  return {
    state,
    startExport: query => void runTask(signal => exportLinks(query, signal)),
    cancelExport: abortTask,
  };
}
