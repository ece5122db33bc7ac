import { AppProviders, type AppDependencies } from './src/components/AppProviders';
import { AppText } from './src/components/ui/AppText';
import { useShareSheetPresence } from './src/hooks/useShareSheetPresence';

interface ShareAppProps extends AppDependencies {
  sharedText: string;
}

export function ShareApp({ services, store, sharedText }: ShareAppProps): React.JSX.Element {
  return (
    <AppProviders services={services} store={store}>
      <ShareContent sharedText={sharedText} />
    </AppProviders>
  );
}

function ShareContent({ sharedText }: Pick<ShareAppProps, 'sharedText'>): React.JSX.Element {
  useShareSheetPresence();
  return <AppText>{sharedText}</AppText>;
}
