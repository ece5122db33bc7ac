import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders, type AppDependencies } from './src/components/AppProviders';
import { ShareCrashNotice } from './src/components/share/ShareCrashNotice';
import { useShareSheetPresence } from './src/hooks/useShareSheetPresence';
import { ShareScreen } from './src/screens/ShareScreen';

interface ShareAppProps extends AppDependencies {
  sharedText: string;
}

/** The root of Android's share sheet. It has no background, so the sharing app shows through the backdrop. */
export function ShareApp({ services, store, sharedText }: ShareAppProps): React.JSX.Element {
  return (
    <AppProviders services={services} store={store}>
      <ShareContent sharedText={sharedText} />
    </AppProviders>
  );
}

function ShareContent({ sharedText }: Pick<ShareAppProps, 'sharedText'>): React.JSX.Element {
  useShareSheetPresence();

  return (
    <ErrorBoundary FallbackComponent={ShareCrashNotice}>
      <ShareScreen sharedText={sharedText} />
    </ErrorBoundary>
  );
}
