import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ScreenState } from '../components/ui/ScreenState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenState
      kind="error"
      icon="bandage-outline"
      title={t('app.crash.title')}
      message={t('app.crash.message')}
      action={{ label: t('app.crash.restart'), onPress: () => resetErrorBoundary() }}
    />
  );
}
