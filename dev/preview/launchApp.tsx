import type { Root } from 'react-dom/client';

import { App } from '../../App';
import { ShareApp } from '../../ShareApp';
import { createAppStore } from '../../src/store/createAppStore';
import { settingsChanged } from '../../src/store/settingsSlice';
import { addBrowserEffects } from './addBrowserEffects';
import { ConfirmationDialog } from './ConfirmationDialog';
import { connectSampleServer } from './connectSampleServer';
import { createPreviewServices } from './createPreviewServices';
import { getServerUrl } from './getServerUrl';
import type { LaunchParameters } from './launchParameters';

export async function launchApp(root: Root, parameters: LaunchParameters): Promise<void> {
  const { scenario, sharedText } = parameters;
  document.body.classList.add('app');
  document.body.classList.toggle('framed', window !== window.parent);
  // React Navigation would copy each screen's header title, which can be empty, to the page.
  Object.defineProperty(document, 'title', { get: () => 'Linkperch preview', set: () => undefined });
  if (scenario) localStorage.clear();

  // The benchmark times a launch from this mark.
  performance.mark('start');
  const fakeServices = createPreviewServices(parameters);
  const services = addBrowserEffects(fakeServices);
  const store = createAppStore(services);
  if (scenario === 'connected') await connectSampleServer(store, getServerUrl(parameters));

  root.render(
    <>
      {sharedText === undefined ? (
        <App services={services} store={store} />
      ) : (
        <ShareApp services={services} store={store} sharedText={sharedText} />
      )}
      <ConfirmationDialog services={fakeServices} />
    </>,
  );
  window.setAppLanguage = language => store.dispatch(settingsChanged({ language }));
  window.deviceServices = fakeServices;
}
