import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ShareNotice } from './ShareNotice';
import { SharePanel } from './SharePanel';

export function ShareCrashNotice({ resetErrorBoundary }: FallbackProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <SharePanel footer={<Button label={t('app.crash.restart')} onPress={() => resetErrorBoundary()} />}>
      <ShareNotice
        icon="bandage-outline"
        tone="danger"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
      />
    </SharePanel>
  );
}
