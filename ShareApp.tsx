import { AppProviders, type AppDependencies } from './src/components/AppProviders';
import { AppText } from './src/components/ui/AppText';

interface ShareAppProps extends AppDependencies {
  sharedText: string;
}

export function ShareApp({ services, store, sharedText }: ShareAppProps): React.JSX.Element {
  return (
    <AppProviders services={services} store={store}>
      <AppText>{sharedText}</AppText>
    </AppProviders>
  );
}
