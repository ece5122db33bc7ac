import { useRef, useState } from 'react';

import { getServerUrl } from '../getServerUrl';
import { formatLaunchQuery, type LaunchParameters } from '../launchParameters';
import { DeviceControls } from './DeviceControls';
import { ServerControls } from './ServerControls';

interface WorkbenchProps {
  initialParameters: LaunchParameters;
}

/** The app runs in an iframe, so that its modals and window dimensions are those of the phone frame. */
export function Workbench({ initialParameters }: WorkbenchProps): React.JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(initialParameters.connectivity === 'offline');
  const { serverUrl, language } = initialParameters;

  function relaunchApp(parameters: LaunchParameters): void {
    const connectivity = isOffline ? 'offline' : undefined;
    const query = formatLaunchQuery({ serverUrl, language, connectivity, ...parameters });
    frameRef.current?.contentWindow?.location.replace(`/preview${query}`);
  }

  return (
    <main className="workbench">
      <div className="phone">
        <iframe ref={frameRef} title="Linkperch" src={`/preview${formatLaunchQuery(initialParameters)}`} />
      </div>
      <aside className="panel">
        <h1>Linkperch preview</h1>
        <section>
          <h2>App</h2>
          <div className="row">
            <button onClick={() => relaunchApp({ scenario: 'connected' })}>
              Connect to the sample server
            </button>
          </div>
          <div className="row">
            <button onClick={() => relaunchApp({ scenario: 'fresh' })}>Reset to a fresh install</button>
            <button onClick={() => relaunchApp({})}>Relaunch</button>
          </div>
        </section>
        <ServerControls serverUrl={getServerUrl(initialParameters)} isOffline={isOffline} />
        <DeviceControls
          isOffline={isOffline}
          getServices={() => frameRef.current?.contentWindow?.deviceServices}
          onOfflineChange={setIsOffline}
          onShareText={sharedText => relaunchApp({ sharedText })}
        />
      </aside>
    </main>
  );
}
