import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareForm } from '../components/share/ShareForm';
import { ShareFormSkeleton } from '../components/share/ShareFormSkeleton';
import { ShareNotice } from '../components/share/ShareNotice';
import { SharePanel } from '../components/share/SharePanel';
import { ShareResult } from '../components/share/ShareResult';
import { useShareForm } from '../components/share/useShareForm';
import { Button } from '../components/ui/Button';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectActiveServer } from '../store/serversSlice';
import { selectStartupStatus } from '../store/sessionSlice';
import { restoreStoredState } from '../store/startupThunks';
import { extractUrl } from '../utils/urls/extractUrl';

interface ShareScreenProps {
  sharedText: string;
}

export function ShareScreen({ sharedText }: ShareScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lifecycle } = useDeviceServices();
  const startupStatus = useAppSelector(selectStartupStatus);
  const serverName = useAppSelector(state => selectActiveServer(state)?.name);
  const longUrl = useMemo(() => extractUrl(sharedText), [sharedText]);
  const form = useShareForm();

  const closeButton = (
    <Button label={t('common.close')} variant="secondary" onPress={lifecycle.closeShareSheet} />
  );

  // One panel holds every state, so that it slides in only once.
  function getLayout(): { content: React.ReactNode; footer?: React.ReactNode } {
    if (startupStatus === 'loading') {
      return { content: <ShareFormSkeleton /> };
    }
    if (startupStatus !== 'ready') {
      const isDamaged = startupStatus === 'damaged';
      return {
        content: (
          <ShareNotice
            icon="file-tray-outline"
            tone="danger"
            title={t(`app.startup.${startupStatus}.title`)}
            message={t(isDamaged ? 'share.damagedMessage' : 'app.startup.unreadable.message')}
          />
        ),
        footer: isDamaged ? (
          closeButton
        ) : (
          <Button label={t('common.retry')} onPress={() => void dispatch(restoreStoredState())} />
        ),
      };
    }
    if (form.createdLink) {
      return { content: <ShareResult link={form.createdLink} onDone={lifecycle.closeShareSheet} /> };
    }
    if (serverName === undefined) {
      return {
        content: <ShareNotice icon="server-outline" title={t('share.noServer')} />,
        footer: closeButton,
      };
    }
    if (!longUrl.ok) {
      return {
        content: (
          <ShareNotice
            icon="unlink-outline"
            title={t(`share.noLink.${longUrl.error}.title`)}
            message={t(`share.noLink.${longUrl.error}.message`)}
          />
        ),
        footer: closeButton,
      };
    }
    return {
      content: <ShareForm longUrl={longUrl.value} form={form} />,
      footer: (
        <Button
          label={t(form.requestError ? 'common.retry' : 'common.shorten')}
          isBusy={form.isBusy}
          onPress={() => void form.submitForm(longUrl.value)}
        />
      ),
    };
  }

  const { content, footer } = getLayout();
  return (
    <SharePanel serverName={serverName} hasUnsavedInput={form.hasUnsavedInput} footer={footer}>
      {content}
    </SharePanel>
  );
}
